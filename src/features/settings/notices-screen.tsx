export function NoticesScreen(): null {
  return null;
}
