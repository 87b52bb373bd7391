import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { App } from '../../src/App';
import type { Services } from '../../src/application/services';
import { loadRecords } from '../../src/storage/recordStorage';
import { NOW } from './builders';
import { copyStorage } from './storage';
import { createTestServices, type TestOptions } from './testServices';

/** Longer than the tap guard and the transitions. */
const TRANSITION_DELAY_MS = 400;

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function launchApp(services: ReturnType<typeof createTestServices>) {
  render(<App services={services} />);
  await advanceTime(TRANSITION_DELAY_MS);

  return {
    services,
    readRecords: () =>
      loadRecords(services.keyValueStore, services.crashReporter.recordError).records,
    /** Sends the app to the background and returns to it at `time`. No timer fires in between. */
    async returnFromBackground(time: number) {
      act(() => services.foregroundMonitor.setStatus(false));
      jest.setSystemTime(time);
      act(() => services.foregroundMonitor.setStatus(true));
      await advanceTime(0);
    },
    /** Kills the app, so that no cleanup reaches storage, and launches it again. */
    relaunch(overrides: Partial<Services> = {}) {
      const keyValueStore = copyStorage(services.keyValueStore);
      screen.unmount();
      return launchApp({ ...services, keyValueStore, ...overrides });
    },
  };
}

/** Renders the whole app on fake timers, starting at `now`. */
export function renderApp({ now = NOW, ...options }: TestOptions & { now?: number } = {}) {
  jest.useFakeTimers({ now });
  return launchApp(createTestServices(options));
}

export async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(0);
  await advanceTime(TRANSITION_DELAY_MS);
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

/** Opens a tab of the bottom bar, whose role differs by platform. */
export async function openTab(name: string) {
  fireEvent.press(screen.getAllByLabelText(new RegExp(`^${name}(, \\d+ due)?$`)).at(-1));
  await advanceTime(TRANSITION_DELAY_MS);
}

export async function renderSettings(options?: TestOptions) {
  const app = await renderApp(options);
  await pressButton('Settings');
  return app;
}

/** True if `text` is drawn, even where a sheet or `aria-hidden` hides it from the other queries. */
export function isTextDisplayed(text: string) {
  const isDisplayed = (element) =>
    element === null ||
    (StyleSheet.flatten(element.props.style)?.display !== 'none' && isDisplayed(element.parent));
  return screen.queryAllByText(text, { includeHiddenElements: true }).some(isDisplayed);
}
