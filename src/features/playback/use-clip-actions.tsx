import { type ReactElement, useState } from 'react';

import { ConfirmDialog } from '@/components/dialog';
import type { Clip } from '@/db/schema';
import type { Removal } from '@/features/storage/library.types';
import { clipName } from '@/features/timeline/clip-time';
import { useCore } from '@/features/use-core';

export const REFUSALS: Record<Exclude<Removal, 'deleted'>, string> = {
  protected: 'This clip is protected. Unprotect it before deleting it.',
  busy: 'This clip is being recorded, saved or exported, so it cannot be deleted yet.',
};

export type ClipActions = {
  toggleProtection(clip: Clip): void;
  remove(clip: Clip): void;
};

export const isBeingRecorded = ({ state }: Pick<Clip, 'state'>): boolean =>
  state === 'recording' || state === 'finalizing';

/** A corrupt clip can only be deleted, so it can lose its protection but not gain it. */
export const canToggleProtection = (clip: Clip): boolean =>
  clip.protected || clip.state !== 'corrupt';

/** Protecting and deleting, and the question that the caller must render. */
export function useClipActions(onDeleted?: () => void): [ClipActions, ReactElement | null] {
  const { library, notices } = useCore();
  const [asked, setAsked] = useState<{ about: 'delete' | 'unprotect'; clip: Clip } | null>(null);

  function setProtected(clip: Clip, on: boolean): void {
    library
      .setProtected(clip.id, on)
      .then(() => notices.flash(on ? 'Clip protected' : 'Clip unprotected', 'success'))
      .catch(notices.failure(`The clip was not ${on ? 'protected' : 'unprotected'}`));
  }

  function removeNow(clip: Clip): void {
    library
      .remove(clip.id)
      .then((result) => {
        if (result !== 'deleted') return notices.flash(REFUSALS[result], 'warning');
        notices.flash('Clip deleted', 'success');
        onDeleted?.();
      })
      .catch(notices.failure('The clip was not deleted'));
  }

  const actions: ClipActions = {
    toggleProtection(clip) {
      if (clip.protected) setAsked({ about: 'unprotect', clip });
      else if (canToggleProtection(clip)) setProtected(clip, true);
      else notices.flash('A corrupt clip can only be deleted.', 'warning');
    },
    remove(clip) {
      if (clip.protected) notices.flash(REFUSALS.protected, 'warning');
      else if (isBeingRecorded(clip)) notices.flash(REFUSALS.busy, 'warning');
      else setAsked({ about: 'delete', clip });
    },
  };
  if (!asked) return [actions, null];

  const { about, clip } = asked;
  const name = clipName(clip);
  const question =
    about === 'delete'
      ? {
          title: 'Delete this clip?',
          text: `${name} will be gone for good, with its track and snapshots.`,
          confirmLabel: 'Delete clip',
          onConfirm: () => removeNow(clip),
        }
      : {
          title: 'Unprotect this clip?',
          text: `${name} can then be deleted or recycled.`,
          confirmLabel: 'Unprotect clip',
          onConfirm: () => setProtected(clip, false),
        };
  return [actions, <ConfirmDialog key={about} {...question} onClose={() => setAsked(null)} />];
}
