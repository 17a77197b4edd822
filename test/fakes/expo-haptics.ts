import { fakePhone } from '#test/fake-phone';

export const NotificationFeedbackType = { Success: 'success', Warning: 'warning', Error: 'error' };

export const notificationAsync = async (type) => void fakePhone.haptics.push(type);
