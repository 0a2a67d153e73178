import { isResetConfirmed } from './reset-confirmation';

it.each(['RESET', 'reset', ' Reset ', 'ＲＥＳＥＴ', 're set', 'Reset.', '“RESET”', 'resét'])(
  'accepts %p',
  (input) => {
    expect(isResetConfirmed(input)).toBe(true);
  }
);

it.each(['', 'RESE', 'preset', 'do not reset', '...'])('rejects %p', (input) => {
  expect(isResetConfirmed(input)).toBe(false);
});
