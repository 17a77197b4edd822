/** The innermost message: Drizzle and others wrap the cause that a driver needs to read. */
export function messageOf(error: unknown): string {
  if (typeof error !== 'object' || error === null || !('message' in error)) return String(error);
  return 'cause' in error && error.cause ? messageOf(error.cause) : String(error.message);
}
