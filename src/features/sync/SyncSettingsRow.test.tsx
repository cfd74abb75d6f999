import { act, screen, waitFor } from '@testing-library/react-native';
import { addSubject, answerQuestion } from '@test/builders';
import { setConnected } from '@test/fakes/net-info';
import { startPracticeFromHome } from '@test/quiz-steps';
import { advanceClock, pressButton, pressControl, renderApp } from '@test/render-app';
import { setTier } from '@test/set-tier';
import {
  addSharedQuestion,
  createDevice,
  createDevicePair,
  createSyncingDevice,
  type Device,
  syncDevices,
} from '@test/sync-devices';

const OTHER_DEVICES_WARNING = /The progress goes from your other devices too/;

async function openSettings(device: Device) {
  renderApp(device);
  await pressButton(/^Settings/);
}

function pressSyncToggle() {
  return pressControl('switch', /Sync progress/);
}

describe('the toggle', () => {
  it('opens the Paywall on Free, and switches sync on after the purchase', async () => {
    await openSettings(createDevice());

    await pressSyncToggle();
    await pressButton('Continue with Yearly');

    expect(await screen.findByText('Last synced just now')).toBeOnTheScreen();
  });

  it('switches sync off', async () => {
    await openSettings(await createSyncingDevice());
    await screen.findByText('Last synced just now');

    await pressSyncToggle();

    expect(await screen.findByText('Through your own iCloud')).toBeOnTheScreen();
  });

  it('is off after a downgrade, and says why', async () => {
    const device = await createSyncingDevice();
    await setTier(device, 'free');

    await openSettings(device);

    expect(await screen.findByRole('switch', { name: /Paused without Pro/ })).not.toBeChecked();
  });
});

describe('the status', () => {
  it.each([
    ['failing', 'Will retry when online.'],
    ['unavailable', /Sign in to iCloud/],
  ] as const)('describes a %s cloud', async (mode, expectedText) => {
    const device = await createSyncingDevice();
    device.fileStore.setMode(mode);

    await openSettings(device);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('shows a run until it ends', async () => {
    const device = await createSyncingDevice();
    device.fileStore.setMode('stalled');
    await openSettings(device);
    expect(await screen.findByText('Syncing…')).toBeOnTheScreen();

    device.fileStore.setMode('working');

    expect(await screen.findByText('Last synced just now')).toBeOnTheScreen();
  });

  it('recovers with Try again', async () => {
    const device = await createSyncingDevice();
    device.fileStore.setMode('failing');
    await openSettings(device);
    await screen.findByText('Will retry when online.');

    device.fileStore.setMode('working');
    await pressButton('Try again');

    expect(await screen.findByText('Last synced just now')).toBeOnTheScreen();
  });

  it('explains progress that has no question here', async () => {
    const { phone, tablet } = await createDevicePair();
    await answerQuestion(phone, await addSharedQuestion(phone), { correct: false });
    await syncDevices(phone);

    await openSettings(tablet);

    expect(
      await screen.findByText(/Progress on 1 question from your other devices/),
    ).toBeOnTheScreen();
  });
});

describe('a sync run', () => {
  it('starts when the connection returns', async () => {
    const device = await createSyncingDevice();
    setConnected(false);
    await openSettings(device);
    await screen.findByText('Will retry when online.');

    await act(async () => setConnected(true));

    expect(await screen.findByText('Last synced just now')).toBeOnTheScreen();
  });

  it('starts on a return to the foreground, and updates the open screen', async () => {
    const { phone, tablet } = await createDevicePair();
    renderApp(tablet);
    await screen.findByText('Add a subject to start.');
    await addSubject(phone);
    await act(() => syncDevices(phone));

    await advanceClock(tablet, 5);

    expect(await screen.findByText('Cell Biology')).toBeOnTheScreen();
  });

  it('starts after a round, and not during it', async () => {
    const device = await createSyncingDevice();
    const { hash } = await addSharedQuestion(device);
    renderApp(device);
    await startPracticeFromHome();
    await pressButton('I don’t know');
    await screen.findByRole('button', { name: 'Next' });
    expect(await device.cloudFile.readText()).not.toContain(hash);

    await pressButton('Next');

    await waitFor(async () => expect(await device.cloudFile.readText()).toContain(hash));
  });
});

describe('a delete confirmation', () => {
  async function openDeleteDialog(device: Device) {
    await addSubject(device);
    renderApp(device);
    await pressButton(/Cell Biology/);
    await pressButton('Edit subject');
    await pressButton('Delete subject');
    await screen.findByText('Delete Cell Biology?');
  }

  it('mentions the other devices with sync on', async () => {
    await openDeleteDialog(await createSyncingDevice());

    expect(await screen.findByText(OTHER_DEVICES_WARNING)).toBeOnTheScreen();
  });

  it('mentions them while a downgrade pauses sync', async () => {
    const device = await createSyncingDevice();
    await setTier(device, 'free');
    await openDeleteDialog(device);

    expect(await screen.findByText(OTHER_DEVICES_WARNING)).toBeOnTheScreen();
  });

  it('does not mention them if sync was never on', async () => {
    await openDeleteDialog(createDevice());

    expect(screen.queryByText(OTHER_DEVICES_WARNING)).toBeNull();
  });
});
