import { normalizeDigits } from './digits';
import { normalizeSearchText } from './strings';

it.each(['arab', 'arabext', 'beng', 'deva', 'fullwide', 'mymr', 'thai', 'adlm', 'mathbold'])(
  'normalizeDigits converts the %s numbering system',
  (numberingSystem) => {
    const formatter = new Intl.NumberFormat(`en-u-nu-${numberingSystem}`, { useGrouping: false });

    expect(normalizeDigits(formatter.format(1234567890))).toBe('1234567890');
  },
);

it('normalizeDigits keeps characters that are not decimal digits', () => {
  expect(normalizeDigits('Lab 3½ ² Ⅳ 三 🎓')).toBe('Lab 3½ ² Ⅳ 三 🎓');
});

it('normalizeSearchText folds a Persian digit to ASCII', () => {
  expect(normalizeSearchText('Lab ۳')).toBe('lab 3');
});
