import { fireEvent, screen } from '@testing-library/react-native';

import { getButton, renderChat } from '@test/utils/chat';
import { pressButton } from '@test/utils/render-app';

const DIALOG_TITLE = 'Ask with a photo';

async function openDialog() {
  const app = await renderChat();
  await pressButton('Take a photo');
  await screen.findByText(DIALOG_TITLE);
  return app;
}

it('closes when VoiceOver activates the backdrop', async () => {
  await openDialog();

  fireEvent(getButton('Close'), 'accessibilityTap');

  expect(screen.queryByText(DIALOG_TITLE)).not.toBeOnTheScreen();
});

it('keeps the view that handles VoiceOver’s escape gesture in the native hierarchy', async () => {
  await openDialog();

  const view = screen.root.find(
    ({ type, props }) => type === 'View' && props.onAccessibilityEscape
  );

  expect(view).toHaveProp('collapsable', false);
});

it('stops reading aloud when it closes', async () => {
  const { services } = await openDialog();
  await pressButton('Listen');
  services.speech.stop.mockClear();

  await pressButton('Not now');

  expect(services.speech.stop).toHaveBeenCalled();
});
