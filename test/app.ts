import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { running } from '@/boot/services';
import { clips } from '@/db/schema';
import { OFFERED_KEY } from '@/features/camera-check/offer';

/** Moves the fake clock on, in steps short enough for the screens to keep up. */
export async function pass(sec, stepSec = 1) {
  for (let left = sec * 1000; ; left -= stepSec * 1000) {
    await act(() => jest.advanceTimersByTimeAsync(Math.min(left, stepSec * 1000)));
    if (left <= stepSec * 1000) return;
  }
}

/** Presses a control, then lets a second pass. */
export async function press(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await pass(1);
}

export const openTab = (name) => press(name, 'tab');

/**
 * Launches the real app, with its router, services and phone files, over the library fakes.
 * A second call in one test is a relaunch after a kill: the database and the files are still there.
 * With `sameProcess` only the screens are built again, as Android may do.
 */
export async function renderApp({
  settings,
  url = '/',
  sameProcess = false,
  firstLaunch = false,
} = {}) {
  if (!firstLaunch) await AsyncStorage.setItem(OFFERED_KEY, 'true');
  if (settings) await AsyncStorage.setItem('settings', JSON.stringify(settings));
  if (!screen.isDetached) screen.unmount();
  if (!sameProcess) {
    running.services = null;
    jest.useFakeTimers();
    jest.clearAllTimers();
  }
  renderRouter('src/app', { initialUrl: url });
  await pass(0.1);
  const services = await running.services;
  await pass(0.1);
  const { db } = services.core.database;
  const allClips = () => db.select().from(clips).orderBy(clips.startedAt);
  return { ...services, db, clips: async () => (await allClips()).filter((clip) => !clip.pending) };
}
