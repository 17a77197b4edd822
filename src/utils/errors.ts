/** The innermost message: Drizzle and others wrap the error that names the cause. */
export function messageOf(error: unknown): string {
  if (typeof error !== 'object' || error === null || !('message' in error)) return String(error);
  return 'cause' in error && error.cause ? messageOf(error.cause) : String(error.message);
}

/** Its message is written for the driver, and is shown as it is. */
export class PlainError extends Error {}

/** What the phone, the browser and their libraries say, and what a driver makes of it. First wins. */
const REASONS: [said: RegExp, reason: string][] = [
  [
    /ENOSPC|SQLITE_FULL|no space left|disk (is )?full|(enough|insufficient) (free )?(space|storage)|out of space|quota/i,
    'The phone’s storage is full. Delete some clips or other files.',
  ],
  [
    /SQLITE_(CORRUPT|NOTADB)|image is malformed|not a database/i,
    'The list of clips is damaged. Close the app and open it again to mend it.',
  ],
  [
    /SQLITE_|finalizing statement|disk I\/O|database is locked|\bEIO\b/i,
    'The phone’s storage did not answer. It may be full.',
  ],
  [
    /MEDIA_E|DEMUXER_|moov atom|invalid data found|no supported source|cannot open$|source error/i,
    'The video file is damaged, or of a kind that this phone cannot play.',
  ],
  [/ENOENT|no such file|could not be found|does not exist|is missing$/i, 'A file is missing.'],
  [/microphone|audio (source|session|input)/i, 'The microphone is not available.'],
  [/camera.*in.?use|video source/i, 'Another app is using the camera.'],
  [
    /EACCES|EPERM|permission|not authorized|user denied/i,
    'Access was refused. Allow it in the system settings.',
  ],
  [/location services are disabled/i, 'Location is switched off on this phone.'],
  [/failed to fetch|network request failed|offline/i, 'There is no connection.'],
];

/** The cause in a driver's words, as whole sentences; null where the error tells a driver nothing. */
export function reasonOf(error: unknown): string | null {
  if (error instanceof PlainError) return error.message;
  if (error instanceof Error && error.cause) return reasonOf(error.cause);
  const said = messageOf(error);
  return REASONS.find(([pattern]) => pattern.test(said))?.[1] ?? null;
}

/** What failed, then why. `what` is a sentence without its full stop. */
export function failureText(what: string, error: unknown): string {
  const reason = reasonOf(error);
  return reason ? `${what}. ${reason}` : `${what}.`;
}
