export const DEVICE_NAME = navigator.userAgent;
