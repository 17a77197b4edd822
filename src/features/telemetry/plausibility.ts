import { isTrusted } from '@/utils/geo';

import {
  believedMps,
  fitsPace,
  isNonsense,
  isSpeedSpike,
  type Paced,
  type Sighting,
  speedFollows,
  stepBetween,
} from './car-limits';

/** Fixes that agree with each other for 5 s, less jitter, are believed whatever came before. */
const BELIEVED_AFTER_SEC = 4.5;
/** After so long a car could be anywhere in town, and the next fix is a first fix again. */
export const MEMORY_SEC = 60;

export type Verdict<T> = {
  fix: T;
  impossible: boolean;
  /** False for the first fixes, until later ones have borne them out. */
  confirmed: boolean;
};

export type PlausibilityJudge<T> = {
  /** Takes fixes in time order. */
  add(fix: T): void;
  /** Decides all that is still open, on what is known so far. */
  settle(): void;
};

/** Both get every fix once, in order. A fix that fits the one before reaches them at once. */
type Listeners<T> = {
  /** A fix in doubt waits for the fixes that decide it; a first fix does not. */
  onEarly?(verdict: Verdict<T>): void;
  /** First fixes wait too, so this verdict is the last word. */
  onFinal(verdict: Verdict<T>): void;
};

type Case<T> = Paced & { fix: T; impossible: boolean; leapt: boolean };

const spanSec = (run: Paced[]): number => run[run.length - 1].fix.atSec - run[0].fix.atSec;

/** A cached fix may be handed out again and again, which is no further evidence. */
function withoutRepeats<C extends Paced>(run: C[]): C[] {
  return run.filter(
    ({ fix }, index) => fix.lat !== run[index - 1]?.fix.lat || fix.lon !== run[index - 1].fix.lon,
  );
}

/** Walks back from a believed fix, and marks the speeds before it that stand out. */
function markSpikes<T>(run: Case<T>[], before: Paced | null, after: Paced): void {
  const beforeMps = before ? believedMps(before) : 0;
  let next = after;
  let afterMps = believedMps(after);
  for (const suspect of [...run].reverse()) {
    // First fixes that the positions support stand, though a crash may come straight after them.
    const stands = !before && fitsPace(suspect);
    suspect.impossible ||= !stands && isSpeedSpike(suspect.fix, next, beforeMps, afterMps);
    if (!suspect.impossible) afterMps = believedMps(suspect);
    next = suspect;
  }
}

/**
 * The one rule for which fixes no car could have made. A fix that is out of reach of the last
 * believed one, or whose speed neither follows from it nor fits the positions, is in doubt. It was
 * impossible if the track comes back to where it was, and true if later fixes keep to it.
 */
export function createPlausibilityJudge<T extends Sighting>({
  onEarly,
  onFinal,
}: Listeners<T>): PlausibilityJudge<T> {
  let believed: Case<T> | null = null;
  /** The believed fixes since the first, for as long as later ones can overturn them. */
  let opening: Case<T>[] = [];
  /** Consecutive fixes that agree with each other, but not with `believed`. */
  let doubted: Case<T>[] = [];
  const awaitingEarly: Case<T>[] = [];
  const awaitingFinal: Case<T>[] = [];

  function announce(): void {
    if (doubted.length) return;
    const confirmed = opening.length === 0;
    for (const judged of awaitingEarly.splice(0)) {
      awaitingFinal.push(judged);
      onEarly?.({ fix: judged.fix, impossible: judged.impossible, confirmed });
    }
    if (!confirmed) return;
    for (const { fix, impossible } of awaitingFinal.splice(0))
      onFinal({ fix, impossible, confirmed });
  }

  function closeOpening(): void {
    const last = opening.pop();
    if (last) markSpikes(opening.splice(0), null, last);
  }

  function believe(run: Case<T>[]): void {
    believed = run[run.length - 1];
    if (!opening.length) return;
    opening.push(...run);
    const isBorneOut = spanSec(withoutRepeats(opening)) >= BELIEVED_AFTER_SEC;
    if (isBorneOut || spanSec(opening) >= MEMORY_SEC) closeOpening();
  }

  /** `after` is the fix that came back to the track. Without one, only a fall in speed is believed. */
  function closeDoubt(before: Paced, after?: Paced): void {
    if (!doubted.length) return;
    const run = doubted.splice(0);
    for (const suspect of run) {
      suspect.impossible =
        suspect.leapt || (!after && (suspect.fix.speedMps ?? 0) > believedMps(before));
    }
    if (after) markSpikes(run, before, after);
  }

  /** The doubted fixes were right. First fixes that they contradict were not. */
  function adoptDoubted(): void {
    const run = doubted;
    doubted = [];
    if (!run[0].leapt) return believe(run);
    for (const overturned of opening) overturned.impossible = true;
    opening = run;
    believed = run[run.length - 1];
    if (spanSec(run) >= BELIEVED_AFTER_SEC) closeOpening();
  }

  function weigh(next: Case<T>, before: Case<T>): void {
    const rival = doubted.at(-1);
    const onTrack = stepBetween(before, next.fix);
    const onRival = rival ? stepBetween(rival, next.fix) : null;
    const keepsToLeap = rival?.leapt && onRival && onTrack && onRival.misfitM < onTrack.misfitM;
    next.leapt = !onTrack || Boolean(keepsToLeap);
    const continues = rival?.leapt === next.leapt && onRival;
    next.paceMps = (continues || (next.leapt ? null : onTrack))?.paceMps ?? null;

    if (!next.leapt && speedFollows(before, doubted[0] ?? next, next)) {
      closeDoubt(before, next);
      return believe([next]);
    }
    if (!continues) closeDoubt(before);
    doubted.push(next);
    const outnumbersOpening =
      opening.length > 0 && withoutRepeats(doubted).length > withoutRepeats(opening).length;
    if (spanSec(doubted) >= BELIEVED_AFTER_SEC || (next.leapt && outnumbersOpening)) adoptDoubted();
  }

  function settle(): void {
    if (believed) closeDoubt(believed);
    closeOpening();
    announce();
  }

  return {
    settle,
    add(fix) {
      if (believed && fix.atSec - believed.fix.atSec > MEMORY_SEC) {
        settle();
        believed = null;
      }
      const next: Case<T> = { fix, paceMps: null, impossible: isNonsense(fix), leapt: false };
      awaitingEarly.push(next);
      if (!next.impossible && isTrusted(fix.accuracyM)) {
        if (believed) weigh(next, believed);
        else opening = [(believed = next)];
      }
      announce();
    },
  };
}
