import { type ReactElement, useState } from 'react';

import { ConfirmDialog } from '@/components/dialog';
import { type SelectionTally, tallySelection } from '@/db/clip-selection';
import type { Clip } from '@/db/schema';
import type { Removal } from '@/features/storage/library.types';
import { useCore } from '@/features/use-core';
import { countText } from '@/utils/format';

import { deleteQuestion, type Question, unprotectQuestion } from './clip-questions';

export const REFUSALS: Record<Exclude<Removal, 'deleted'>, string> = {
  protected: 'This clip is protected. Unprotect it before deleting it.',
  busy: 'This clip is being recorded, saved or exported, so it cannot be deleted yet.',
};

const ONLY_DELETION = 'A corrupt clip can only be deleted.';

export type ClipActions = {
  toggleProtection(clip: Clip): void;
  remove(clip: Clip): void;
  protectAll(ids: string[]): void;
  /** These two ask once, and pass over the clips that they do not apply to. */
  unprotectAll(ids: string[]): void;
  removeAll(ids: string[]): void;
};

export const isBeingRecorded = ({ state }: Pick<Clip, 'state'>): boolean =>
  state === 'recording' || state === 'finalizing';

/** A corrupt clip can only be deleted, so it can lose its protection but not gain it. */
export const canToggleProtection = (clip: Clip): boolean =>
  clip.protected || clip.state !== 'corrupt';

const clipsText = (count: number): string => (count === 1 ? 'Clip' : countText(count, 'clip'));

const notDone = (ids: string[], done: string): string =>
  ids.length === 1 ? `The clip was not ${done}` : `Not every clip was ${done}`;

/** Protecting and deleting, and the question that the caller must render. */
export function useClipActions(
  onDeleted?: () => void,
  onProtectionChanged?: () => void,
): [ClipActions, ReactElement | null] {
  const { database, library, notices } = useCore();
  const [asked, setAsked] = useState<(Question & { onConfirm(): void }) | null>(null);

  async function setProtected(ids: string[], on: boolean): Promise<void> {
    const done = on ? 'protected' : 'unprotected';
    try {
      await library.setProtected(ids, on);
      const count = on ? (await tallySelection(database, ids)).protected.ids.length : ids.length;
      if (on && !count) return notices.flash(ONLY_DELETION, 'warning');
      notices.flash(`${clipsText(count)} ${done}`, 'success');
      onProtectionChanged?.();
    } catch (error) {
      notices.failure(notDone(ids, done))(error);
    }
  }

  function refuse({ protected: kept }: SelectionTally): void {
    const many = 'These clips are protected. Unprotect them before deleting them.';
    notices.flash(
      kept.ids.length > 1 ? many : REFUSALS[kept.ids.length ? 'protected' : 'busy'],
      'warning',
    );
  }

  async function removeNow(ids: string[]): Promise<void> {
    try {
      const count = await library.removeAll(ids);
      // Protection or an export may have come while the question was open.
      const left = await tallySelection(database, ids);
      const busyCount = left.deletable.ids.length;
      if (!count && left.protected.ids.length + busyCount) return refuse(left);
      const deleted = `${clipsText(count || ids.length)} deleted`;
      if (busyCount) notices.flash(`${deleted}. What is being exported was kept.`, 'warning');
      else notices.flash(deleted, 'success');
      onDeleted?.();
    } catch (error) {
      notices.failure(notDone(ids, 'deleted'))(error);
    }
  }

  function withTally(ids: string[], done: string, ask: (tally: SelectionTally) => void): void {
    tallySelection(database, ids)
      .then(ask)
      .catch(notices.failure(notDone(ids, done)));
  }

  const actions: ClipActions = {
    protectAll: (ids) => void setProtected(ids, true),
    unprotectAll: (ids) =>
      withTally(ids, 'unprotected', (tally) => {
        if (!tally.protected.ids.length) return notices.flash('None of these clips is protected.');
        setAsked({
          ...unprotectQuestion(tally),
          onConfirm: () => void setProtected(tally.protected.ids, false),
        });
      }),
    removeAll: (ids) =>
      withTally(ids, 'deleted', (tally) => {
        if (!tally.deletable.ids.length) return refuse(tally);
        setAsked({
          ...deleteQuestion(tally),
          onConfirm: () => void removeNow(tally.deletable.ids),
        });
      }),
    toggleProtection: ({ id, protected: on }) =>
      (on ? actions.unprotectAll : actions.protectAll)([id]),
    remove: ({ id }) => actions.removeAll([id]),
  };
  return [
    actions,
    asked && <ConfirmDialog key={asked.title} {...asked} onClose={() => setAsked(null)} />,
  ];
}
