import { getDialUrl, getHelplines, spellDigits } from './helplines';

it.each([
  ['US', ['988', '1-800-422-4453', '911']],
  ['CA', ['1-800-668-6868', '911']],
  ['GB', ['0800 1111', '999']],
  ['AU', ['1800 55 1800', '000']],
  ['ES', ['900 20 20 10', '024', '112']],
  ['MX', ['800 911 2000', '911']],
  ['CN', ['12355', '12356', '110', '120']],
  ['FR', []],
  [null, []],
])('lists the numbers of region %s', (regionCode, expected) => {
  expect(getHelplines(regionCode).map(({ number }) => number)).toEqual(expected);
});

it('keeps leading zeros in the dial URL', () => {
  expect(getDialUrl('0800 1111')).toBe('tel:08001111');
});

it('spells a number digit by digit, with a pause between groups', () => {
  expect(spellDigits('1-800 24')).toBe('1, 8 0 0, 2 4');
});
