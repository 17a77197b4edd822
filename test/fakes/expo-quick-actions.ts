import { AppState, Platform } from 'react-native';

import { fakePhone, listenTo } from '#test/fake-phone';

export async function setItems(items) {
  if (Platform.OS === 'android' && AppState.currentState !== 'active') {
    throw new Error('java.lang.NullPointerException');
  }
  fakePhone.quickActions = items;
}

export const addListener = (listener) => listenTo('quickAction', listener);

/** The driver goes to the home screen and chooses an action of the running app. */
export function chooseQuickAction(title) {
  const action = fakePhone.quickActions.find((item) => item.title === title);
  if (!action) throw new Error(`The home screen offers no "${title}"`);
  fakePhone.leave();
  fakePhone.launchShortcut = action.id;
  fakePhone.events.quickAction.emit(action);
  fakePhone.comeBack();
}
