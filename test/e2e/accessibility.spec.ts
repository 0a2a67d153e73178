import { AxeBuilder } from '@axe-core/playwright';

import { expect, test } from './fixtures';
import { openParentArea, pressRow } from './parent-area';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

// An element that is fading in would fail the contrast rule.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

/** Each entry opens a screen from Home, and names a text that shows once it has loaded. */
const SCREENS = {
  Home: { open: async () => {}, text: 'Today’s tasks' },
  Chats: { open: (app) => app.openTab('chats'), text: '3 of 3 chats' },
  Words: { open: (app) => app.openTab('words'), text: 'Start quiz' },
  Badges: { open: (app) => app.openTab('badges'), text: 'Curious Cat' },
  Chat: { open: (app) => app.pressButton('Ask Lolo anything'), text: 'blubber' },
  Tutors: { open: (app) => app.pressButton('Tutors'), text: 'Reading' },
  Adventures: { open: (app) => app.pressButton('Adventures'), text: 'My own topic' },
  Recap: { open: (app) => app.pressButton('Recap'), text: 'XP earned' },
  Quiz: {
    async open(app) {
      await app.openTab('words');
      await app.pressButton('Start quiz');
    },
    text: 'Which word means',
  },
  'Passcode gate': { open: (app) => app.pressButton('Parent area'), text: 'Grown-ups only' },
  'Parent dashboard': { open: openParentArea, text: 'Topics explored' },
  History: {
    async open(app, t) {
      await openParentArea(app, t);
      await pressRow(app, 'Question history');
    },
    text: 'Lolo’s answer',
  },
  Upgrade: {
    async open(app, t) {
      await openParentArea(app, t);
      await pressRow(app, 'Premium');
    },
    text: '$39.99',
  },
};

async function findViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .withTags(WCAG_TAGS)
    .exclude('[aria-label="Dev menu"]')
    .analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

test('the welcome screen has no WCAG violation', async ({ app, page, t }) => {
  await app.open();
  await expect(app.getButton(t('onboarding.welcome.start'))).toBeVisible();

  expect(await findViolations(page)).toEqual([]);
});

for (const [name, { open, text }] of Object.entries(SCREENS)) {
  test(`${name} has no WCAG violation`, async ({ app, page, t }) => {
    await app.open('Sample profile');

    await open(app, t);
    await expect(app.getByText(text).first()).toBeVisible();

    expect(await findViolations(page)).toEqual([]);
  });
}
