export function LimitBadge(): null {
  return null;
}
