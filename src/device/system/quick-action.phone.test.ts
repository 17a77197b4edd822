import { AppState } from 'react-native';

import { fakePhone } from '#test/fake-phone';
import { chooseQuickAction } from '#test/fakes/expo-quick-actions';

import { offerQuickAction } from './quick-action';
import { createSystemState } from './system';

const settled = () => new Promise(setImmediate);

let onChosen, onError;

async function start() {
  onChosen = jest.fn();
  onError = jest.fn();
  offerQuickAction(createSystemState(onError).foreground, onChosen, onError);
  await settled();
}

async function switchAwayAndBack() {
  fakePhone.leave();
  fakePhone.comeBack();
  await settled();
}

afterEach(() => expect(onError).not.toHaveBeenCalled());

test('an ordinary launch offers the action and chooses nothing', async () => {
  await start();
  await switchAwayAndBack();
  expect(fakePhone.quickActions.map(({ title }) => title)).toEqual(['Start recording']);
  expect(onChosen).not.toHaveBeenCalled();
});

test('a cold start is heard once, though JavaScript starts before the app is in front', async () => {
  AppState.currentState = 'background';
  fakePhone.launchShortcut = 'start-recording';
  await start();
  fakePhone.comeBack();
  await settled();
  await switchAwayAndBack();
  expect(onChosen).toHaveBeenCalledTimes(1);
});

test('each warm start is heard once', async () => {
  await start();
  for (const times of [1, 2]) {
    chooseQuickAction('Start recording');
    await switchAwayAndBack();
    expect(onChosen).toHaveBeenCalledTimes(times);
  }
});

test('an action that opens a new activity in a living process is heard, though no event comes', async () => {
  await start();
  fakePhone.launchShortcut = 'start-recording';
  await switchAwayAndBack();
  expect(onChosen).toHaveBeenCalledTimes(1);
});

test('an action of another id is ignored', async () => {
  fakePhone.launchShortcut = 'retired';
  await start();
  expect(onChosen).not.toHaveBeenCalled();
});
