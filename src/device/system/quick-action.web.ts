/** A page has no icon on the home screen. */
export function offerQuickAction(): void {}
