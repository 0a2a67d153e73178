import { act, fireEvent, screen } from '@testing-library/react-native';

import { resources } from '@/i18n/resources';
import { pressRow, renderParentArea } from '@test/utils/parent-area';

it.each(['en', 'es', 'zh'])(
  'opens each article in %s and returns to the list',
  async (language) => {
    const { common, parent } = resources[language].translation;
    await renderParentArea('/parent/guide', { profile: { language } });

    for (const { title, note } of Object.values(parent.guide.articles)) {
      await pressRow(title);
      expect(screen.getByText(note.body)).toBeOnTheScreen();
      await pressRow(common.back);
    }
  }
);

it.each([
  'The question or photo, the age bracket, a short AI-written summary of the chat, and a looked-up word with its sentence.',
  'A random install number with a daily count.',
  'History and the nickname stay on the device and out of cloud backups.',
])('has the exact privacy text: %s', async (text) => {
  await renderParentArea('/parent/guide?article=privacy');

  expect(await screen.findByText(text)).toBeOnTheScreen();
});

it('states the limits that the plans enforce', async () => {
  await renderParentArea('/parent/guide?article=plans');

  expect(await screen.findByText(/^5 messages a day and 3 chats/)).toBeOnTheScreen();
  expect(screen.getByText(/^10 free messages a day/)).toBeOnTheScreen();
  expect(screen.getByText(/^Unlimited messages, 15 chats/)).toBeOnTheScreen();
});

it('shows the helplines of the device’s region', async () => {
  await renderParentArea('/parent/guide?article=support');

  await pressRow('See help numbers');

  expect(await screen.findByRole('button', { name: 'Call 988' })).toBeOnTheScreen();
});

it('opens an article once on a double tap', async () => {
  await renderParentArea('/parent/guide');
  const link = await screen.findByRole('button', { name: /^Using it together/ });
  act(() => {
    fireEvent.press(link);
    fireEvent.press(link);
  });

  await pressRow('Back');

  expect(await screen.findByRole('button', { name: /^Licenses/ })).toBeOnTheScreen();
});

it('shows the whole license of the typeface', async () => {
  await renderParentArea('/parent/guide?article=licenses');
  await pressRow('License texts');

  await pressRow('@expo-google-fonts/nunito');

  expect(screen.getByText(/The Nunito Project Authors.*TERMINATION/s)).toBeOnTheScreen();
});

it('lists the articles for an unknown one in a link', async () => {
  await renderParentArea('/parent/guide?article=unknown');

  expect(await screen.findByRole('button', { name: /^Using it together/ })).toBeOnTheScreen();
});
