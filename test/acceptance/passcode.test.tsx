import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { requireParent } from '@/modules/passcode/data/gate';
import { deleteParentLock } from '@/modules/passcode/data/parent-lock';
import { enterPasscode, enterWrongPasscodes } from '@test/utils/passcode';
import { pressButton, renderApp, restartApp, setAppState } from '@test/utils/render-app';

const findGate = () => screen.findByRole('heading', { name: 'Grown-ups only' });
const findDashboard = () => screen.findByRole('heading', { name: 'Parent area' });
const advanceSeconds = (seconds) => act(() => jest.advanceTimersByTimeAsync(seconds * 1000));

describe('the parent area', () => {
  it('opens from Home after the correct passcode', async () => {
    await renderApp();
    await pressButton('Parent area');

    await enterPasscode();

    expect(await findDashboard()).toBeOnTheScreen();
  });

  it('shows the remaining attempts after a wrong passcode', async () => {
    await renderApp({ url: '/parent' });

    await enterPasscode('0000');

    expect(await screen.findByText('Wrong passcode. 4 tries left.')).toBeOnTheScreen();
  });

  it('lets a parent delete a digit', async () => {
    await renderApp({ url: '/parent' });

    await enterPasscode('129');
    await pressButton('Delete digit');
    await enterPasscode('34');

    expect(await findDashboard()).toBeOnTheScreen();
  });

  it.each(['', '/history', '/report', '/guide', '/notices', '/theme', '/passcode', '/upgrade'])(
    'renders only the gate for a link to /parent%s',
    async (path) => {
      await renderApp({ url: `/parent${path}` });
      await findGate();

      expect(screen.queryByLabelText('Back', { includeHiddenElements: true })).toBeNull();
    }
  );

  it('opens the linked screen after the gate', async () => {
    await renderApp({ url: '/parent/passcode' });

    await enterPasscode();

    expect(await screen.findByText('New passcode')).toBeOnTheScreen();
  });

  it('returns to Home when the gate of a link is closed', async () => {
    const app = await renderApp({ url: '/parent/history' });

    await pressButton('Close');

    expect(app.getPathname()).toBe('/');
  });

  it('locks on leaving', async () => {
    await renderApp({ url: '/parent' });
    await enterPasscode();

    await pressButton('Back');
    await pressButton('Parent area');

    expect(await findGate()).toBeOnTheScreen();
  });

  it('is locked when back returns to it from a child screen', async () => {
    await renderApp({ url: '/parent' });
    await enterPasscode();
    await findDashboard();

    await act(async () => router.push('/recap'));
    await act(async () => router.back());

    expect(await findGate()).toBeOnTheScreen();
  });

  it('locks and closes its dialogs on backgrounding', async () => {
    await renderApp({ url: '/parent' });
    await enterPasscode();
    await pressButton(/Reset all/);
    await screen.findByText('Erase everything?');

    await setAppState('background');

    expect(await findGate()).toBeOnTheScreen();
    expect(screen.queryByText('Erase everything?', { includeHiddenElements: true })).toBeNull();
  });

  it('resumes on the same screen after backgrounding', async () => {
    await renderApp({ url: '/parent' });
    await enterPasscode();
    await pressButton(/Change passcode/);

    await setAppState('background');
    await setAppState('active');
    await enterPasscode();

    expect(await screen.findByText('New passcode')).toBeOnTheScreen();
  });

  it('has no keypad for a profile without a stored passcode', async () => {
    await renderApp({
      url: '/parent',
      arrange: ({ services }) => deleteParentLock(services.secureStore),
    });

    expect(await screen.findByText('This device has no saved passcode')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: '1' })).toBeNull();
  });

  it('offers a retry when secure storage cannot be read', async () => {
    await renderApp({
      url: '/parent',
      arrange: ({ services }) =>
        jest.spyOn(services.secureStore, 'getItem').mockRejectedValueOnce(new Error('keystore')),
    });

    await pressButton('Try again');

    expect(await findGate()).toBeOnTheScreen();
  });
});

describe('the lockout', () => {
  it('locks the gate for 60 seconds after 5 wrong passcodes (acceptance check 9)', async () => {
    await renderApp({ url: '/parent' });

    await enterWrongPasscodes(5);
    expect(screen.getByText('Try again in 1:00')).toBeOnTheScreen();

    await advanceSeconds(59);
    expect(screen.getByText('Try again in 0:01')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: '1' })).toBeDisabled();

    await advanceSeconds(1);
    await enterPasscode();
    expect(await findDashboard()).toBeOnTheScreen();
  });

  it('lasts through a restart', async () => {
    const app = await renderApp({ url: '/parent' });
    await enterWrongPasscodes(5);

    await restartApp(app, '/parent');

    expect(await screen.findByRole('button', { name: '1' })).toBeDisabled();
  });

  it('counts the wrong passcodes from before a restart', async () => {
    const app = await renderApp({ url: '/parent' });
    await enterWrongPasscodes(3);

    await restartApp(app, '/parent');
    await enterPasscode('0000');

    expect(await screen.findByText('Wrong passcode. 1 try left.')).toBeOnTheScreen();
  });
});

describe('requireParent', () => {
  async function requestAction() {
    const onUnlock = jest.fn();
    await act(async () => requireParent({ reason: 'share', onUnlock }));
    return onUnlock;
  }

  it('says why the gate is shown', async () => {
    await renderApp();

    await requestAction();

    expect(await screen.findByText('Ask a grown-up before you share.')).toBeOnTheScreen();
  });

  it('reads the reason aloud for a child who cannot read', async () => {
    const { services } = await renderApp();
    await requestAction();

    await pressButton('Listen: Ask a grown-up before you share.');

    expect(services.speech.speak).toHaveBeenCalledTimes(1);
  });

  it('returns to the screen and runs the action once', async () => {
    const app = await renderApp({ url: '/words' });
    const onUnlock = await requestAction();

    await enterPasscode();

    await waitFor(() => expect(onUnlock).toHaveBeenCalledTimes(1));
    expect(app.getPathname()).toBe('/words');
  });

  it('does not run the action when the gate is closed', async () => {
    const app = await renderApp();
    const onUnlock = await requestAction();

    await pressButton('Close');

    expect(app.getPathname()).toBe('/');
    expect(onUnlock).not.toHaveBeenCalled();
  });

  it('does not unlock the parent area', async () => {
    await renderApp();
    await requestAction();
    await enterPasscode();

    await pressButton('Parent area');

    expect(await findGate()).toBeOnTheScreen();
  });

  it('runs the action at once inside the unlocked parent area', async () => {
    await renderApp({ url: '/parent' });
    await enterPasscode();

    expect(await requestAction()).toHaveBeenCalledTimes(1);
  });

  it('opens Home for a link to the gate', async () => {
    const app = await renderApp({ url: '/gate' });

    await waitFor(() => expect(app.getPathname()).toBe('/'));
  });
});

describe('Change passcode', () => {
  it('replaces the passcode', async () => {
    const app = await renderApp({ url: '/parent/passcode' });
    await enterPasscode();

    await enterPasscode('2468');
    await enterPasscode('2468');
    await restartApp(app, '/parent');
    await enterPasscode('2468');

    expect(await findDashboard()).toBeOnTheScreen();
  });

  it('starts again when the two entries differ', async () => {
    await renderApp({ url: '/parent/passcode' });
    await enterPasscode();

    await enterPasscode('2468');
    await enterPasscode('2469');

    expect(screen.getByText('Those didn’t match. Start again.')).toBeOnTheScreen();
  });
});
