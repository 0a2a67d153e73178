import { screen, waitFor } from '@testing-library/react-native';

import { getProfile } from '@/modules/profile/data/profile.queries';
import { bubbleThemes } from '@/theme/tokens';
import { failNextStatement } from '@test/utils/database-faults';
import { pressRow, renderParentArea } from '@test/utils/parent-area';
import { user } from '@test/utils/render-app';

async function chooseOption(name) {
  await user.press(await screen.findByRole('radio', { name }));
}

async function typeNickname(text) {
  await pressRow('Nickname');
  const field = screen.getByLabelText('Nickname (optional)');
  await user.clear(field);
  await user.paste(field, text);
}

it.each([
  ['Pictures in replies', 'picturesEnabled', false],
  ['Read replies aloud', 'autoReadAloud', true],
  ['Share without passcode', 'shareWithoutPasscode', true],
])('saves the switch %s', async (label, column, expected) => {
  const { database } = await renderParentArea('/parent');
  const name = new RegExp(`^${label}`);

  await user.press(await screen.findByRole('switch', { name, checked: !expected }));

  expect(await screen.findByRole('switch', { name, checked: expected })).toBeOnTheScreen();
  expect(await database.read(getProfile)).toMatchObject({ [column]: expected });
});

describe('age', () => {
  it('shows the new bracket and closes the sheet', async () => {
    await renderParentArea('/parent');
    await pressRow('Age');

    await chooseOption(/Ages 11–13/);

    expect(await screen.findByText('11–13')).toBeOnTheScreen();
    await waitFor(() => expect(screen.queryAllByRole('radio')).toHaveLength(0));
  });

  it('shows a failed save inside the sheet', async () => {
    const app = await renderParentArea('/parent');
    await pressRow('Age');
    failNextStatement(app, 'update "threads"');

    await chooseOption(/Ages 11–13/);

    expect(await screen.findByRole('alert')).toHaveTextContent(/That didn’t work/);
    expect(screen.getByRole('radio', { name: /Ages 8–10/ })).toBeChecked();
  });
});

describe('language', () => {
  it('translates the screen at once', async () => {
    await renderParentArea('/parent');
    await pressRow('App language');

    await chooseOption('Español');

    expect(await screen.findByRole('heading', { name: 'Zona de adultos' })).toBeOnTheScreen();
  });

  it('can follow the device again', async () => {
    await renderParentArea('/parent', { profile: { language: 'zh' } });
    await pressRow('应用语言');

    await chooseOption(/跟随系统/);

    expect(await screen.findByRole('heading', { name: 'Parent area' })).toBeOnTheScreen();
  });
});

describe('nickname', () => {
  it('is saved without surrounding spaces', async () => {
    const { database } = await renderParentArea('/parent');
    await typeNickname('  Leo ');

    await user.press(screen.getByRole('button', { name: 'Save' }));

    await screen.findByText('Leo’s last 7 days');
    expect(await database.read(getProfile)).toMatchObject({ nickname: 'Leo' });
  });

  it('can be removed', async () => {
    await renderParentArea('/parent');
    await typeNickname('');

    await user.press(screen.getByRole('button', { name: 'Save' }));

    expect(await screen.findByText('Last 7 days')).toBeOnTheScreen();
  });

  it('is refused beyond 20 characters', async () => {
    await renderParentArea('/parent');

    await typeNickname('x'.repeat(21));

    expect(screen.getByText('That’s 21 characters. Use 20 or fewer.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });
});

describe('theme picker', () => {
  function getPreviewBubble() {
    let element = screen.getByText('Do octopuses have bones?');
    while (element.type !== 'View') {
      element = element.parent;
    }
    return element;
  }

  const expectPreviewTheme = (themeId) =>
    waitFor(() =>
      expect(getPreviewBubble()).toHaveStyle({ backgroundColor: bubbleThemes[themeId].fill })
    );

  it('previews and saves a free theme', async () => {
    const { database } = await renderParentArea('/parent/theme');

    await chooseOption('Violet');

    await expectPreviewTheme('violet');
    expect(await database.read(getProfile)).toMatchObject({ themeId: 'violet' });
  });

  it('locks 6 of the 8 themes on the free plan', async () => {
    await renderParentArea('/parent/theme');

    expect(await screen.findAllByRole('radio')).toHaveLength(8);
    expect(screen.getAllByRole('radio', { name: /locked/ })).toHaveLength(6);
  });

  it('opens Upgrade for a locked theme', async () => {
    const app = await renderParentArea('/parent/theme');

    await chooseOption('Teal, locked');

    expect(app.getPathname()).toBe('/parent/upgrade');
  });

  it('previews any theme with Premium', async () => {
    await renderParentArea('/parent/theme', { isPremium: true });

    await chooseOption('Teal');

    await expectPreviewTheme('teal');
  });
});
