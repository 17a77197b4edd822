import { failureText, messageOf, PlainError } from './errors';

const wrapped = (message) => new Error('Failed query: insert', { cause: new Error(message) });

test.each([
  ['Error code 13: database or disk is full', /storage is full/],
  ["ENOSPC: no space left on device, write '/data/user/0/clips/a.mp4'", /storage is full/],
  ['database disk image is malformed', /list of clips is damaged/],
  ['Error finalizing statement', /storage did not answer/],
  ['MEDIA_ELEMENT_ERROR: Format error', /video file is damaged/],
  ["ENOENT: no such file or directory, open '/data/clips/a.mp4'", /file is missing/],
  ['Could not start audio source', /microphone is not available/],
  ['Could not start video source', /using the camera/],
  ['Failed to fetch', /no connection/],
])('"%s" is told in a driver’s words, and kept as the detail', (message, reason) => {
  const text = failureText('It failed', wrapped(message));
  expect(text).toMatch(reason);
  expect(text).not.toContain(message);
  expect(messageOf(wrapped(message))).toBe(message);
});

test('an unknown error adds no guess, and a plain one speaks for itself', () => {
  expect(failureText('It failed', new TypeError('x is undefined'))).toBe('It failed.');
  const plain = new PlainError('Update the app.', { cause: new Error('SQLITE_FULL') });
  expect(failureText('It failed', new Error('outer', { cause: plain }))).toBe(
    'It failed. Update the app.',
  );
});
