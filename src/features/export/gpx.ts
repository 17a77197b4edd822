import type { Timeline } from '@/features/timeline/timeline';
import { type Fix, isBridged } from '@/features/timeline/track';
import { holds } from '@/features/timeline/trip';
import type { Pausable } from '@/utils/pacing';

const ROOT = [
  'version="1.1" creator="Dash Cam" xmlns="http://www.topografix.com/GPX/1/1"',
  'xmlns:gpxtpx="http://www.garmin.com/xmlschemas/TrackPointExtension/v2"',
].join(' ');

function pointOf({ lat, lon, speedMps, headingDeg }: Fix, epochMs: number): string {
  const measured = [
    speedMps === null ? '' : `<gpxtpx:speed>${speedMps.toFixed(2)}</gpxtpx:speed>`,
    headingDeg === null ? '' : `<gpxtpx:course>${headingDeg.toFixed(1)}</gpxtpx:course>`,
  ].join('');
  const extensions =
    measured &&
    `<extensions><gpxtpx:TrackPointExtension>${measured}</gpxtpx:TrackPointExtension></extensions>`;
  return `<trkpt lat="${lat.toFixed(7)}" lon="${lon.toFixed(7)}"><time>${new Date(epochMs).toISOString()}</time>${extensions}</trkpt>`;
}

/** The fixes of the timeline's span as they were measured, with a new segment after each hole. */
export function* gpxOf(timeline: Timeline): Pausable<string> {
  const fixes = timeline.fixes.filter(({ tripSec }) => holds(timeline, tripSec));
  const lines = ['<?xml version="1.0" encoding="UTF-8"?>', `<gpx ${ROOT}>`, '<trk>', '<trkseg>'];
  for (const [index, fix] of fixes.entries()) {
    if (index > 0 && !isBridged(fixes[index - 1], fix)) lines.push('</trkseg>', '<trkseg>');
    lines.push(pointOf(fix, timeline.at(fix.tripSec).epochMs));
    yield;
  }
  return [...lines, '</trkseg>', '</trk>', '</gpx>', ''].join('\n');
}
