import { getYearlySavingPercent } from './offers';

it.each([
  [4.99, 39.99, 33],
  [10, 60.01, 49],
  [5, 60, null],
  [5, 70, null],
  [null, 39.99, null],
])('a monthly price of %s and a yearly price of %s save %s', (monthly, yearly, expected) => {
  const offers = [
    { plan: 'monthly', price: monthly },
    { plan: 'yearly', price: yearly },
  ];

  expect(getYearlySavingPercent(offers)).toBe(expected);
});
