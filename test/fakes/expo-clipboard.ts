import { beforeEachTest } from '#test/reset';

export const fakeClipboard = { text: '' };

beforeEachTest(() => (fakeClipboard.text = ''));

export async function setStringAsync(text) {
  fakeClipboard.text = text;
  return true;
}

export const getStringAsync = async () => fakeClipboard.text;
