import { addLocalDays, parseLocalDate, toLocalDate } from './local-date';

// Jest runs in America/New_York.
it('uses the local date when the UTC date is already the next day', () => {
  expect(toLocalDate(new Date('2027-01-11T02:00:00Z'))).toBe('2027-01-10');
});

it('parses a date as local midnight', () => {
  expect(parseLocalDate('2027-01-10').toISOString()).toBe('2027-01-10T05:00:00.000Z');
});

it.each([
  ['23-hour', '2027-03-14', '2027-03-15'],
  ['25-hour', '2027-11-07', '2027-11-08'],
])('counts a %s day as one day', (_, date, expected) => {
  expect(addLocalDays(date, 1)).toBe(expected);
});
