/** Opens the app, which asks before it downloads from `address`. */
export function regionLink(address: string): string {
  return `dashcam://regions?address=${encodeURIComponent(address)}`;
}
