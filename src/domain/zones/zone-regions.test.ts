import { REGIONS } from './zone-regions';
import { searchTimeZones } from './zone-search';

it.each(Object.entries(REGIONS))('searchTimeZones finds %s by each of its regions', (id, names) => {
  const missingNames = names
    .split(', ')
    .filter((name) => !searchTimeZones(name).some((option) => option.id === id));

  expect(missingNames).toEqual([]);
});

it('searchTimeZones lists the minor zone of a region after its main zone', () => {
  expect(searchTimeZones('Texas').map(({ id, description }) => [id, description])).toEqual([
    ['America/Chicago', 'Texas, United States'],
    ['America/Denver', 'Part of Texas, United States'],
  ]);
});
