export function HistoryScreen(): null {
  return null;
}
