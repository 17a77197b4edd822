import { type ReactElement, useState } from 'react';

import { messageOf, PlainError } from '@/utils/errors';

import { Button } from './button';
import { Dialog } from './dialog';
import { ThemedText } from './themed-text';

/** A plain error has been told in full already. */
export function hasDetails(cause: unknown): boolean {
  return cause instanceof PlainError ? Boolean(cause.cause) : Boolean(cause);
}

/** An error in its own words, for whoever the driver asks for help. */
export function DetailsDialog({
  cause,
  onClose,
}: {
  cause: unknown;
  onClose(): void;
}): ReactElement {
  return (
    <Dialog title="Details" onClose={onClose}>
      <ThemedText selectable type="subheadline" themeColor="textSecondary">
        {messageOf(cause)}
      </ThemedText>
      <Button compact look="secondary" label="Close" onPress={onClose} />
    </Dialog>
  );
}

export function DetailsButton({ cause }: { cause: unknown }): ReactElement | null {
  const [open, setOpen] = useState(false);
  if (!hasDetails(cause)) return null;
  return (
    <>
      <Button compact look="plain" label="Details" onPress={() => setOpen(true)} />
      {open && <DetailsDialog cause={cause} onClose={() => setOpen(false)} />}
    </>
  );
}
