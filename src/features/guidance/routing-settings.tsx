export function RoutingSettings(): null {
  return null;
}
