import { createStoredValues } from '@chalkmark/dev/samples/createStoredValues';
import { act, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { toast } from 'sonner-native';

import { App } from '@/App';

import { NOW } from './diaries';
import { DiaryBuilder } from './DiaryBuilder';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { MemoryStorage } from '../fakes/MemoryStorage';

const appStateListeners = new Set<(state: string) => void>();

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(NOW) });
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

// Toasts live in a module-level store, which outlasts the app of one test.
afterEach(() => act(() => void toast.dismiss()));

export function createServices(builder = new DiaryBuilder()) {
  const values = createStoredValues(builder.diary, builder.settings);
  return createFakeServices(new MemoryStorage(Object.fromEntries(values)));
}

export async function advanceTime(milliseconds: number) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Sets the clock without firing a timer. */
export function setLocalTime(localTime: string) {
  jest.setSystemTime(new Date(localTime));
}

/** Lets the work that waits for an idle moment, such as the daily backup, run. */
export function waitForIdleTasks() {
  return advanceTime(5000);
}

export async function renderApp(services: FakeServices) {
  render(<App services={services} />);
  await advanceTime(0);
  return services;
}

export function launchApp(builder?: DiaryBuilder) {
  return renderApp(createServices(builder));
}

/** Kills the app without a chance to write, and launches it on the same phone. */
export async function restartApp(services: FakeServices) {
  const { alerts, backupFiles } = services;
  const storage = new MemoryStorage(services.storage.createSnapshot());
  screen.unmount();
  toast.dismiss();
  return renderApp({ ...createFakeServices(storage), alerts, backupFiles });
}

async function setAppState(state: 'active' | 'background') {
  AppState.currentState = state;
  await act(async () => [...appStateListeners].forEach(listener => listener(state)));
}

export function moveToBackground() {
  return setAppState('background');
}

/** Resumes at `localTime`. As on a phone, no timer has fired in the meantime. */
function resumeAt(localTime: string) {
  setLocalTime(localTime);
  return setAppState('active');
}

export async function suspendUntil(localTime: string) {
  await moveToBackground();
  await resumeAt(localTime);
}
