export function GuidanceBanner(): null {
  return null;
}
