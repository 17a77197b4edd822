import { failIfTold, fakePhone } from '#test/fake-phone';

export const NotificationFeedbackType = { Success: 'success', Warning: 'warning', Error: 'error' };

export async function notificationAsync(type) {
  failIfTold('notificationAsync');
  fakePhone.haptics.push(type);
}
