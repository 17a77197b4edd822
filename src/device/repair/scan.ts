import type { Pacer } from '@/utils/pacing';

import { endsFrame, type FrameStartTest, LARGEST_FRAME_BYTES } from './aac';
import type { Codec } from './codec.types';
import { dataMayEndAt, isTorn } from './last-picture';
import { indexedPictures, type Picture, readPicture } from './pictures';
import { readingAhead } from './read-ahead';
import type { OpenFile, Span, Track } from './repair.types';

/**
 * Sound can hold any bytes, so no single place is certain to start a picture. Each place that could
 * is linked to the earlier one that suits it best, and the chain with the best score is the video.
 * A picture in sequence scores even between ruined sound; a stray one costs the next its sequence.
 */
const SCORE = {
  picture: 8,
  afterOddBytes: -6,
  /** Amid ruined sound, bytes that look right are luck, and worth no picture. */
  nextAfterOddBytes: -5,
  outOfSequence: -12,
  keyOffBeat: -4,
};

/** A chain that is this far behind the best one is given up. */
const MOST_BEHIND = 32;
const MOST_LINKS = 32;

const BLOCK_BYTES = 2 * LARGEST_FRAME_BYTES;
const HOP_BYTES = 2 ** 16;
const KNOWN_PICTURES = 30;

type Link = {
  picture: Picture | null;
  end: number;
  previous: Link | null;
  score: number;
  /** It follows the picture before it directly, or what opens and closes like sound. */
  startsWell: boolean;
  /** What the bytes after it open like; null for neither. */
  next: 'sound' | 'picture' | null;
  sinceKey: number;
  /** The pictures from the last key frame but one to the last. */
  keyInterval: number;
};

type ScanNeeds = { pacer: Pacer; file: OpenFile; codec: Codec; startsSound: FrameStartTest };

function scoreAfter(
  { codec }: ScanNeeds,
  last: Link,
  picture: Picture,
  startsWell: boolean,
): number {
  const inSequence = last.picture
    ? codec.follows(last.picture.slice, picture.slice)
    : picture.slice.key;
  const offBeat = picture.slice.key && last.sinceKey + 1 !== last.keyInterval;
  return (
    last.score +
    SCORE.picture +
    (!startsWell ? SCORE.afterOddBytes : last.startsWell ? 0 : SCORE.nextAfterOddBytes) +
    (inSequence ? 0 : SCORE.outOfSequence) +
    (offBeat ? SCORE.keyOffBeat : 0)
  );
}

function whatOpensAt({ file, codec, startsSound }: ScanNeeds, at: number): Link['next'] {
  const bytes = file.read(at, LARGEST_FRAME_BYTES);
  if (startsSound(bytes, 0)) return 'sound';
  return bytes[0] === 0 && codec.roles[bytes[4]] ? 'picture' : null;
}

/** Null when no chain ends before the picture, or none that it would leave in the running. */
function linkTo(needs: ScanNeeds, links: Link[], picture: Picture): Link | null {
  const afterSoundEnd = endsFrame(needs.file.read(picture.start - 2, 2), 2);
  const startsWellAfter = (last: Link): boolean =>
    last.end === picture.start || (last.next === 'sound' && afterSoundEnd);
  let previous: Link | null = null;
  let score = links[0].score - MOST_BEHIND;
  for (const last of links) {
    if (last.end > picture.start) continue;
    const offered = scoreAfter(needs, last, picture, startsWellAfter(last));
    if (offered > score) [previous, score] = [last, offered];
  }
  if (!previous) return null;
  const { key } = picture.slice;
  return {
    picture,
    end: picture.end,
    previous,
    score,
    startsWell: startsWellAfter(previous),
    next: whatOpensAt(needs, picture.end),
    sinceKey: key ? 0 : previous.sinceKey + 1,
    keyInterval: key ? previous.sinceKey + 1 : previous.keyInterval,
  };
}

/** Keeps the links in order of score, the earlier first among equals. */
function addLink(links: Link[], link: Link): void {
  const place = links.findIndex(({ score }) => score < link.score);
  links.splice(place < 0 ? links.length : place, 0, link);
  while (links.length > MOST_LINKS || links[links.length - 1].score < links[0].score - MOST_BEHIND)
    links.pop();
}

/** The inside of a convincing picture need not be searched, once no rival has turned up near its start. */
function nextPlace(links: Link[], place: number): number {
  // Small rivals have ended by now, and the best chain with them.
  if (links[0].end <= place) return place;
  let nearest = Infinity;
  for (const link of links) {
    const { picture, previous } = link;
    if (!picture || !previous || link.end <= place || link.score <= previous.score) continue;
    if (!link.next || place - picture.start < LARGEST_FRAME_BYTES) return place;
    nearest = Math.min(nearest, link.end);
  }
  return nearest === Infinity ? place : nearest;
}

/** No later picture vouches for a chain's last one. It may be torn, or lie within the last sound. */
function canEndChain(file: OpenFile, link: Link, usualSlices: number): boolean {
  const { picture, previous } = link;
  if (!picture || !previous) return true;
  if (isTorn(file, picture, usualSlices)) return false;
  const followsGoodSound =
    previous.next === 'sound' && previous.startsWell && previous.end < picture.start;
  return (
    !followsGoodSound || (link.startsWell && (link.next !== null || dataMayEndAt(file, link.end)))
  );
}

/** From a block of zeros, on to where no more than a hop of them is left. */
async function hopOverHole({ pacer, file }: ScanNeeds, from: number, end: number): Promise<number> {
  let place = from;
  while (place + HOP_BYTES < end && !file.read(place + HOP_BYTES, 64).some(Boolean)) {
    place += HOP_BYTES;
    if (pacer.due()) await pacer.rest();
  }
  return place;
}

/** The chain that the indexed pictures make, and how many slices they have if all have as many. */
function indexedChain(needs: ScanNeeds, video: Track, end: number): [Link, number] {
  const count = video.sizes.length;
  const known = indexedPictures(
    needs.file,
    needs.codec,
    video,
    Math.max(0, count - KNOWN_PICTURES),
  );
  const slices = new Set(known.map((picture) => picture?.slices ?? 1));
  const [lastKey = -1, keyBefore = lastKey] = video.keys.slice(-2).reverse();
  const link = {
    picture: known.at(-1) ?? null,
    end,
    previous: null,
    score: 0,
    startsWell: true,
    next: whatOpensAt(needs, end),
    sinceKey: count - 1 - lastKey,
    keyInterval: lastKey - keyBefore,
  };
  return [link, slices.size === 1 ? [...slices][0] : 1];
}

/**
 * Finds the whole pictures in `tail`, which follow those of `video`. It reads about a block for each
 * and hops over holes. `unreadBytes` is how much data it met after the last one.
 */
export async function scanPictures(
  unbuffered: ScanNeeds,
  video: Track,
  tail: Span,
): Promise<{ pictures: Picture[]; unreadBytes: number }> {
  const needs = { ...unbuffered, file: readingAhead(unbuffered.file) };
  const { pacer, file, codec } = needs;
  const [indexed, usualSlices] = indexedChain(needs, video, tail.start);
  const links = [indexed];
  let unreadBytes = 0;

  for (let place = tail.start; place < tail.end;) {
    const best = links[0];
    const block = file.read(place, BLOCK_BYTES + 4);
    let zeros = 0;
    for (let at = block.indexOf(0); at >= 0 && at < BLOCK_BYTES; at = block.indexOf(0, at + 1)) {
      zeros++;
      if (!codec.roles[block[at + 4]]) continue;
      const picture = readPicture(file, codec, place + at, tail.end);
      const link = picture && linkTo(needs, links, picture);
      if (link) addLink(links, link);
      if (pacer.due()) await pacer.rest();
    }
    place += BLOCK_BYTES;
    if (zeros === BLOCK_BYTES) place = await hopOverHole(unbuffered, place, tail.end);
    else unreadBytes = links[0] === best ? unreadBytes + BLOCK_BYTES : 0;
    place = nextPlace(links, place);
    if (pacer.due()) await pacer.rest();
  }

  const pictures: Picture[] = [];
  let link = links.find((each) => canEndChain(file, each, usualSlices)) ?? links[0].previous;
  for (; link?.previous && link.picture; link = link.previous) pictures.push(link.picture);
  return { pictures: pictures.reverse(), unreadBytes };
}
