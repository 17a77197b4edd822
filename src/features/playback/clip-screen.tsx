export function ClipScreen(): null {
  return null;
}
