import { Colors, Overlay } from '@/constants/theme';
import type { OverlayPlan, StampLine, Waypoint } from '@/device/export/film.types';
import { fitView, projectionOf, type Size } from '@/features/map/viewport';
import type { StreetMap } from '@/features/regions/street-map';
import type { Timeline } from '@/features/timeline/timeline';
import type { Fix } from '@/features/timeline/track';
import { paced, type Pausable, yieldToEventLoop } from '@/utils/pacing';
import type { Units } from '@/utils/units';

import { cornerPx, evenPx, markerPicture, panelPicture, picture, sharePx } from './overlay-shapes';
import { pathMap } from './path-map';
import type { ReelPart } from './reel';
import { stampLine } from './stamp-line';
import { stampWordings, tripSpanOf, type Wording } from './stamp-wordings';

const MARGIN_SHARE = 0.022;
const PADDING_SHARE = 0.018;
const FONT_SHARES = { speed: 0.054, time: 0.032, place: 0.032 };
const INSET_WIDTH_SHARE = 0.25;
const INSET_MAX_HEIGHT_SHARE = 0.25;
const INSET_PADDING_SHARE = 0.03;
/** Maps are drawn for a screen's points. One takes 1.5 pixels at 1080p. */
const POINT_SHARE = 1 / 720;
const INSTANT_SEC = 0.001;

/** What an export tells of a trip. */
export type Subject = { timeline: Timeline; units: Units; streets: StreetMap };

function* planStamp(
  frame: Size,
  wordings: Wording[],
  tracked: boolean,
): Pausable<OverlayPlan['stamp']> {
  const paddingPx = evenPx(sharePx(frame, PADDING_SHARE));
  const topPx = Math.round(0.75 * paddingPx);
  const lines: StampLine[] = [];
  let y = topPx;
  for (const name of tracked ? (['speed', 'time', 'place'] as const) : (['time'] as const)) {
    const texts = wordings.map((wording) => wording[name]);
    const line = yield* stampLine(texts, sharePx(frame, FONT_SHARES[name]), { x: paddingPx, y });
    lines.push(line);
    y += line.rowPx;
  }
  const size = {
    width: evenPx(Math.max(...lines.map(({ sheet }) => sheet.width)) + 2 * paddingPx),
    height: evenPx(y + topPx),
  };
  const marginPx = evenPx(sharePx(frame, MARGIN_SHARE));
  return {
    x: marginPx,
    y: frame.height - marginPx - size.height,
    panel: panelPicture(frame, size),
    lines,
  };
}

/** Across a hole or a break the marker waits at the nearer end. */
function joined(stretches: Waypoint[][]): Waypoint[] {
  const waypoints = stretches.flatMap((stretch, index) => {
    const [from, to] = [stretches[index - 1]?.at(-1), stretch[0]];
    const middleSec = ((from?.atSec ?? 0) + to.atSec) / 2;
    const wait = from ? [{ ...from, atSec: middleSec - INSTANT_SEC }] : [];
    return [...wait, { ...to, atSec: middleSec }, ...stretch];
  });
  const inOrder: Waypoint[] = [];
  for (const point of waypoints)
    if (point.atSec > (inOrder.at(-1)?.atSec ?? -1)) inOrder.push(point);
  return inOrder;
}

async function planInset(
  frame: Size,
  { streets }: Subject,
  wordings: Wording[],
  paths: { shiftSec: number; fixes: Fix[] }[],
): Promise<OverlayPlan['inset']> {
  const width = evenPx(frame.width * INSET_WIDTH_SHARE);
  const size = { width, height: Math.min(width, evenPx(frame.height * INSET_MAX_HEIGHT_SHARE)) };
  const marginPx = evenPx(sharePx(frame, MARGIN_SHARE));
  // Over the sky: in a lower corner it would cover the cars in the next lane.
  const place = { x: frame.width - marginPx - width, y: marginPx };
  const pointPx = sharePx(frame, POINT_SHARE);
  const box = { width: size.width / pointPx, height: size.height / pointPx };
  const stretches = paths.map(({ fixes }) => fixes);
  const view = fitView(stretches.flat(), box, INSET_PADDING_SHARE / POINT_SHARE);
  const map = await pathMap(streets, view, stretches, {
    theme: Colors.dark,
    pathColor: Overlay.text,
    bareGround: Overlay.label,
    cornerPx: cornerPx(frame) / pointPx,
  });

  const marker = markerPicture(frame);
  const project = projectionOf(view);
  const ways = paths.map(({ shiftSec, fixes }) =>
    fixes.map((fix) => {
      const { x, y } = project(fix);
      return {
        atSec: fix.tripSec + shiftSec,
        x: place.x + x * pointPx - marker.width / 2,
        y: place.y + y * pointPx - marker.height / 2,
      };
    }),
  );
  return {
    ...place,
    panel: picture(size, map, box),
    marker,
    waypoints: joined(ways),
    markerShown: wordings.map((wording) => wording.place !== ''),
  };
}

/** Lays out and draws the overlay for an upright frame. Every encoder follows this one plan. */
export async function planOverlay(
  subject: Subject,
  parts: ReelPart[],
  frame: Size,
): Promise<OverlayPlan> {
  const { timeline, units } = subject;
  const wordings = await stampWordings(parts, timeline, units);
  await yieldToEventLoop();
  const paths = parts.flatMap((part) => {
    const span = tripSpanOf(part);
    return timeline.path(span).map((fixes) => ({ fixes, shiftSec: part.atSec - span.fromSec }));
  });
  return {
    wordingsMs: wordings.map(({ fromMs }) => fromMs),
    stamp: await paced(planStamp(frame, wordings, paths.length > 0)),
    inset: paths.length > 0 ? await planInset(frame, subject, wordings, paths) : null,
  };
}
