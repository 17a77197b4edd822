import { Colors } from '@/constants/theme';
import { fitView, toPixel } from '@/features/map/viewport';
import { MAP_CREDIT } from '@/features/regions/region-format';
import { TRUSTED_ACCURACY_M } from '@/utils/geo';
import { paced, yieldToEventLoop } from '@/utils/pacing';

import { overlapOf, spanAround } from './export-span';
import { markerShape } from './overlay-shapes';
import { pathMap } from './path-map';
import { CHART_SIDE_SEC, chartsOf } from './report-chart';
import { type Evidence, findingsOf } from './report-findings';

const MAP = { width: 400, height: 225 };
const MAP_PADDING_PX = 28;
const MARKER_PX = 7;
const theme = Colors.light;

const STYLE = `@page{size:A4;margin:12mm}
body{font:13px/1.35 system-ui,sans-serif;color:${theme.text};background:${theme.background};max-width:760px;margin:0 auto;padding:16px;overflow-wrap:anywhere}
@media print{body{font-size:10.5px;padding:0}}
h1{font-size:1.7em;margin:0}h2{font-size:1.05em;margin:.9em 0 .2em}p,ul{margin:.2em 0}ul{padding-left:1.2em}
table{border-collapse:collapse;width:100%;margin:.6em 0}th,td{text-align:left;vertical-align:top;padding:.25em 1em .25em 0;border-top:1px solid ${theme.backgroundSelected}}
th{font-weight:400;white-space:nowrap;width:1%}th,figcaption,.quiet{color:${theme.textSecondary}}
.pair{display:grid;grid-template-columns:repeat(auto-fit,minmax(280px,1fr));gap:.3em 1.2em;margin:.5em 0}figure{margin:0}
svg,img{display:block;width:100%}img{aspect-ratio:16/9;object-fit:contain;background:${theme.backgroundElement};border-radius:8px}`;

const LIMITS = [
  'Times are by the phone’s clock.',
  `Place and speed come from its GPS about once a second, and are interpolated between fixes. Fixes worse than ${TRUSTED_ACCURACY_M} m, and impossible ones, are left out.`,
  'G is that of the phone in its mount: an impact’s peak can differ from the car’s, and a knock on the phone also counts as one.',
  'The phone is not a calibrated instrument.',
].join(' ');

const CHECKSUMS =
  'shows whether any file differs from when this package was made, provided that the list itself reached you unchanged. ' +
  'Checksums do not prove when, where or by whom the video was recorded, nor that nothing was changed before the package was made.';

/** The names of files and streets stay text. */
const asText = (text: string): string =>
  text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
const list = (items: string[]): string =>
  `<ul>${items.map((item) => `<li>${asText(item)}</li>`).join('')}</ul>`;
const table = (rows: string[][]): string =>
  `<table>${rows.map(([label, value]) => `<tr><th scope="row">${asText(label)}</th><td>${asText(value)}</td></tr>`).join('')}</table>`;

async function mapFigure({ subject: { timeline, streets }, focus }: Evidence): Promise<string> {
  const all = timeline.path(timeline);
  if (!all.length) return '';
  const near = timeline.path(overlapOf(timeline, spanAround(focus.tripSec, CHART_SIDE_SEC)));
  const view = fitView((near.length ? near : all).flat(), MAP, MAP_PADDING_PX);
  const look = {
    theme,
    pathColor: theme.blueText,
    bareGround: theme.backgroundElement,
    cornerPx: 8,
  };
  const motion = timeline.motionAt(focus.tripSec);
  const car = motion && toPixel(view, motion);
  const shapes =
    (await pathMap(streets, view, all, look)) + (car ? markerShape(car.x, car.y, MARKER_PX) : '');
  const caption = `The path, north up${car ? '. The dot is the moment' : ''}.`;
  return `<figure><svg role="img" aria-label="Map" viewBox="0 0 ${MAP.width} ${MAP.height}">${shapes}</svg><figcaption>${caption}</figcaption></figure>`;
}

/** One page of HTML that needs no other file and no connection, and runs nothing. */
export async function reportOf(
  evidence: Evidence,
  still: { base64: string; caption: string },
  contents: [label: string, names: string][],
): Promise<string> {
  const { title, facts, gaps, estimates, named } = await findingsOf(evidence);
  const map = await mapFigure(evidence);
  await yieldToEventLoop();
  const charts = await paced(chartsOf(evidence.subject, evidence.focus.tripSec));
  return `<!doctype html>
<html lang="en"><head><meta charset="utf-8"><meta name="viewport" content="width=device-width,initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; style-src 'unsafe-inline'">
<title>Incident report, ${asText(title)}</title><style>${STYLE}</style></head><body>
<h1>Incident report</h1><p class="quiet">${asText(title)}. Made by the Dash Cam app from what the phone recorded.</p>
${table(facts)}
<div class="pair"><figure><img alt="A frame of the video" src="data:image/jpeg;base64,${still.base64}"><figcaption>${asText(still.caption)}</figcaption></figure>${map}</div>
<div class="pair">${charts.join('')}</div>
<h2>Gaps</h2>${gaps.length ? list(gaps) : '<p>None in the video or the track.</p>'}
<h2>What is estimated or recovered</h2>${estimates.length ? list(estimates) : '<p>Nothing, beyond what the next section says.</p>'}
<h2>Limits of the measurements</h2><p>${LIMITS}${named ? ` The place is named from a map, ${MAP_CREDIT}.` : ''}</p>
<h2>Files</h2>${table(contents)}
<p><code>sha256sum -c SHA256SUMS</code> ${CHECKSUMS}</p>
</body></html>
`;
}
