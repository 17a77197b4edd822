export function DestinationSheet(_props: { onClose(): void }): null {
  return null;
}
