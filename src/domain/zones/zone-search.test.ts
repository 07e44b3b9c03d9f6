import { ZONE_ABBREVIATIONS } from './zone-abbreviations';
import { EXTRA_LOCATIONS } from './zone-aliases';
import { getTimeZoneOption } from './zone-catalog';
import { findExactZones, listSuggestedZones, searchTimeZones } from './zone-search';

const listIds = (options) => options.map(({ id }) => id);

describe('searchTimeZones', () => {
  it.each([
    ['new york', 'America/New_York'],
    ['  BERL ', 'Europe/Berlin'],
    ['sao paulo', 'America/Sao_Paulo'],
    ['Zürich', 'Europe/Zurich'],
    ['St. John’s', 'America/St_Johns'],
    ['melbourne', 'Australia/Melbourne'],
    ['NYC', 'America/New_York'],
    ['Boston', 'America/New_York'],
    ['Washington, D.C.', 'America/New_York'],
    ['Texas', 'America/Chicago'],
    ['Florida', 'America/New_York'],
    ['Tennessee', 'America/Chicago'],
    ['Ontario', 'America/Toronto'],
    ['Queensland', 'Australia/Brisbane'],
    ['germany', 'Europe/Berlin'],
    ['paris, france', 'Europe/Paris'],
    ['UK', 'Europe/London'],
    ['America/Los_Angeles', 'America/Los_Angeles'],
    ['US/Pacific', 'America/Los_Angeles'],
    ['Kiev', 'Europe/Kyiv'],
    ['Bombay', 'Asia/Kolkata'],
    ['PT', 'America/Los_Angeles'],
    ['pst', 'America/Los_Angeles'],
    ['PDT', 'America/Los_Angeles'],
    ['pacific time', 'America/Los_Angeles'],
    ['pacific stand', 'America/Los_Angeles'],
    ['EST', 'America/New_York'],
    ['CEST', 'Europe/Berlin'],
    ['BST', 'Europe/London'],
    ['GMT', 'UTC'],
    ['aoe', 'Etc/GMT+12'],
    ['anywhere', 'Etc/GMT+12'],
    ['UTC-12', 'Etc/GMT+12'],
    ['UTC+0', 'UTC'],
    ['utc +9', 'Etc/GMT-9'],
    ['UTC+10', 'Etc/GMT-10'],
    ['UTC\u22125', 'Etc/GMT+5'],
    ['GMT-05:00', 'Etc/GMT+5'],
    ['Etc/GMT+5', 'Etc/GMT+5'],
    ['UTC+5:30', 'Asia/Kolkata'],
    ['UTC+5:4', 'Asia/Kathmandu'],
    ['+0530', 'Asia/Kolkata'],
  ])('ranks first for "%s" the zone %s', (query, expectedId) => {
    expect(searchTimeZones(query)[0].id).toBe(expectedId);
  });

  it.each([
    ['CST', ['America/Chicago', 'Asia/Shanghai', 'America/Havana']],
    ['IST', ['Asia/Kolkata', 'Asia/Jerusalem', 'Europe/Dublin']],
    ['USA', ['America/New_York', 'America/Los_Angeles', 'America/Chicago']],
  ])('lists each candidate for %s', (query, expectedIds) => {
    expect(listIds(searchTimeZones(query)).slice(0, 3)).toEqual(expectedIds);
  });

  it.each([
    ['los angeles', 'United States'],
    ['seattle', 'Seattle, United States'],
    ['PST', 'Pacific Time'],
  ])('describes the match for "%s" as "%s"', (query, description) => {
    expect(searchTimeZones(query)[0]).toEqual({
      id: 'America/Los_Angeles',
      name: 'Los Angeles',
      description,
    });
  });

  it.each(['xyzzy', 'UTC+15', '[a-z]*', 'constructor', '😀'])('finds nothing for %s', (query) => {
    expect(searchTimeZones(query)).toEqual([]);
  });

  it('lists only the fixed zone for a whole-hour offset', () => {
    expect(listIds(searchTimeZones('UTC+1'))).toEqual(['Etc/GMT-1']);
  });

  it.each([
    ['UTC+9:30', 'Darwin', 'Australia'],
    ['UTC+9:30', 'Adelaide', 'Australia (UTC+9:30 in winter)'],
    ['UTC+10:30', 'Adelaide', 'Australia (UTC+10:30 in summer)'],
  ])('describes the match for %s in %s as "%s"', (query, name, description) => {
    expect(searchTimeZones(query)).toContainEqual(expect.objectContaining({ name, description }));
  });

  it('makes no Intl call', () => {
    const formatterSpy = jest.spyOn(Intl, 'DateTimeFormat');

    jest.isolateModules(() => require('./zone-search').searchTimeZones('UTC+9'));

    expect(formatterSpy).not.toHaveBeenCalled();
    formatterSpy.mockRestore();
  });
});

describe('searchTimeZones with an empty query', () => {
  const options = searchTimeZones('');

  it('sorts by name', () => {
    expect(options.slice(0, 3).map(({ name }) => name)).toEqual(['Abidjan', 'Accra', 'Adak']);
  });

  it('lists each zone once', () => {
    expect(new Set(listIds(options)).size).toBe(options.length);
  });

  it('shows no Etc id', () => {
    expect(options.filter(({ name, description }) => /Etc|GMT/.test(name + description))).toEqual(
      [],
    );
  });

  it('includes every zone of the abbreviation and location tables', () => {
    const tableIds = [...ZONE_ABBREVIATIONS.map(([, , id]) => id), ...Object.keys(EXTRA_LOCATIONS)];

    expect(listIds(options)).toEqual(expect.arrayContaining(tableIds));
  });
});

it.each([
  ['Europe/Berlin', 'Berlin', 'Germany'],
  ['Asia/Calcutta', 'Kolkata', 'India'],
  ['America/Detroit', 'Detroit', 'United States'],
  ['Etc/GMT+12', 'Anywhere on Earth', 'AoE'],
  ['Etc/UTC', 'UTC', 'Coordinated Universal Time'],
  ['Etc/GMT-9', 'UTC+9', 'Fixed offset'],
  ['Mars/Olympus_Mons', 'Olympus Mons', 'Other time zone'],
])('getTimeZoneOption shows %s as %s, %s', (id, name, description) => {
  expect(getTimeZoneOption(id)).toEqual({ id, name, description });
});

it.each([
  ['Berlin time', ['Europe/Berlin']],
  ['London', ['Europe/London']],
  ['Sydney', ['Australia/Sydney']],
  ['Eastern Daylight Time', ['America/New_York']],
  ['EST', ['America/New_York']],
  ['UTC+9', ['Etc/GMT-9']],
  ['Cambridge', ['America/New_York', 'Europe/London']],
  ['Berl', []],
  ['time', []],
  ['', []],
])('findExactZones matches "%s" with %j', (query, expectedIds) => {
  expect(findExactZones(query)).toEqual(expectedIds);
});

describe('listSuggestedZones', () => {
  it('lists the device zone, task zones by use, AoE and UTC', () => {
    const options = listSuggestedZones('Europe/Oslo', ['Asia/Tokyo', 'Asia/Seoul', 'Asia/Seoul']);

    expect(listIds(options)).toEqual([
      'Europe/Oslo',
      'Asia/Seoul',
      'Asia/Tokyo',
      'Etc/GMT+12',
      'UTC',
    ]);
  });

  it('lists a zone with several ids once', () => {
    const options = listSuggestedZones('Asia/Calcutta', ['Asia/Kolkata', 'Etc/UTC', 'Etc/GMT+12']);

    expect(listIds(options)).toEqual(['Asia/Calcutta', 'Etc/GMT+12', 'UTC']);
  });

  it('lists at most six zones', () => {
    expect(listSuggestedZones('Europe/Oslo', listIds(searchTimeZones('')))).toHaveLength(6);
  });
});
