import { fakeLocation } from '#test/fakes/expo-location';
import { runTask } from '#test/fakes/expo-task-manager';

import { main } from '../../package.json';

// It only registers the root component. No route is loaded until an activity shows it.
jest.mock('expo-router/entry', () => ({}));

test('started with no screen for the location task of a killed app, the app stops the task', async () => {
  fakeLocation.tasks.set('drive-location', {});
  jest.requireActual(require.resolve(`../../${main}`));
  await runTask('drive-location', { data: { locations: [] } });
  expect(fakeLocation.tasks.size).toBe(0);
});
