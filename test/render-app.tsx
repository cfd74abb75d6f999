import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import type { TestServices } from '@test/create-test-services';
import { setConnected } from '@test/fakes/net-info';
import { Image } from 'react-native';

import { updateSettings, useSettingsStore } from '@/features/settings/settings-store';
import type { Services } from '@/types/services';

import { App } from '../App';

configure({ asyncUtilTimeout: 15_000 });

// The page viewer measures its image with this call, which jest-expo does not mock.
jest.spyOn(Image, 'getSizeWithHeaders').mockImplementation();

beforeEach(() => {
  useSettingsStore.setState(useSettingsStore.getInitialState());
});

/** Renders the whole app on the phone's component tree. It opens on Home by default. */
export function renderApp(services: Services, { hasCompletedOnboarding = true } = {}) {
  updateSettings({ hasCompletedOnboarding });
  render(<App services={services} />);
}

/** Drops the component tree and the query cache, and keeps the stored data. */
export function restartApp(services: Services) {
  screen.unmount();
  render(<App services={services} />);
}

/** Waits for an enabled control, then presses it. */
export async function pressControl(role: string, name: string | RegExp) {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(control));
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export async function fillField(label: string | RegExp, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

export function advanceClock({ clock }: TestServices, minutes: number) {
  return act(async () => clock.advanceMinutes(minutes));
}

/** Drops the connection, if it is not down already, and brings it back. */
export function reconnectNetwork() {
  return act(async () => {
    setConnected(false);
    setConnected(true);
  });
}
