import { getLastWeek, getQotdDate } from './calendar';

// Jest runs in America/New_York, where daylight saving starts on 2027-03-14.
it.each([
  ['2027-03-10T00:00:00', '2027-03-09'],
  ['2027-03-10T05:59:59', '2027-03-09'],
  ['2027-03-10T06:00:00', '2027-03-10'],
  ['2027-03-14T06:00:00', '2027-03-14'],
])('at %s the Question of the Day is that of %s', (time, expected) => {
  expect(getQotdDate(new Date(time))).toBe(expected);
});

it.each([
  ['a Monday', '2027-03-15', { start: '2027-03-08', end: '2027-03-14' }],
  ['a Sunday', '2027-03-14', { start: '2027-03-01', end: '2027-03-07' }],
  ['a new year', '2027-01-04', { start: '2026-12-28', end: '2027-01-03' }],
])('finds the last full week on %s', (_, today, expected) => {
  expect(getLastWeek(today)).toEqual(expected);
});
