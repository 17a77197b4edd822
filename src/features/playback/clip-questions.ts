import type { ClipTally, SelectionTally } from '@/db/clip-selection';
import { clipName, clockAt, DAY_FORMAT } from '@/features/timeline/clip-time';
import { bytesText, countText } from '@/utils/format';

export type Question = { title: string; text: string; confirmLabel: string };

const MOMENT_FORMAT = `${DAY_FORMAT}, HH:mm:ss`;

const subjectOf = ({ ids, one }: ClipTally): string => (ids.length === 1 ? clipName(one) : 'They');

function impactsText({ ids, impacts, impactClipCount }: ClipTally): string[] {
  if (!impactClipCount) return [];
  const holders =
    ids.length === 1
      ? 'It holds'
      : `${impactClipCount} of them hold${impactClipCount === 1 ? 's' : ''}`;
  const lines = impacts.map(
    (impact) =>
      `${impact.peakG.toFixed(1)} g on ${clockAt(impact, impact.tSec).format(MOMENT_FORMAT)}`,
  );
  if (impactClipCount > lines.length) lines.push(`and ${impactClipCount - lines.length} weaker`);
  return [[`${holders} an impact:`, ...lines].join('\n')];
}

function asking(verb: string, tally: ClipTally, paragraphs: string[]): Question {
  const clips = countText(tally.ids.length, 'clip');
  const [title, confirmLabel] = tally.ids.length === 1 ? ['this clip', 'clip'] : [clips, clips];
  return {
    title: `${verb} ${title}?`,
    text: paragraphs.join('\n\n'),
    confirmLabel: `${verb} ${confirmLabel}`,
  };
}

export function deleteQuestion({ deletable, protected: kept, open }: SelectionTally): Question {
  const { ids, sizeBytes } = deletable;
  const extras = ids.length === 1 ? 'its track and snapshots' : 'their tracks and snapshots';
  const frees = sizeBytes ? ` That frees ${bytesText(sizeBytes)}.` : '';
  const paragraphs = [
    `${subjectOf(deletable)} will be gone for good, with ${extras}.${frees}`,
    ...impactsText(deletable),
  ];
  if (kept.ids.length) {
    const stay = `${countText(kept.ids.length, 'protected clip')} will be kept.`;
    paragraphs.push([stay, ...impactsText(kept)].join(' '));
  }
  if (open.ids.length) paragraphs.push('What is still being recorded will be kept.');
  return asking('Delete', deletable, paragraphs);
}

export function unprotectQuestion({ protected: tally }: SelectionTally): Question {
  return asking('Unprotect', tally, [
    `${subjectOf(tally)} can then be deleted or recycled.`,
    ...impactsText(tally),
  ]);
}
