export function SpeedingOverlay(): null {
  return null;
}
