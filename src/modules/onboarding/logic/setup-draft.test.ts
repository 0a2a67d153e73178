import { createSetupDraft } from './setup-draft';

it.each([
  [0, [0, 4, 8]],
  [0.999, [3, 7, 11]],
])('with the random number %s asks for the words at %j', (randomNumber, expected) => {
  const { confirmations } = createSetupDraft(() => randomNumber);

  expect(confirmations.map(({ index }) => index)).toEqual(expected);
});
