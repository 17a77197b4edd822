import type { Theme } from '@/constants/theme';

import type { StreetDrawing } from './street-drawing';
import { type Label, LABEL_FONTS, uprightDeg } from './street-labels';

type Attributes = Record<string, string | number>;

const HALO_PX = 3;
/** From the middle of the letters down to their baseline. */
const BASELINE_EM = 0.35;

/** The attributes of a drawing's paths, for markup and for react-native-svg alike. */
export function pathAttributes({ paths }: StreetDrawing, theme: Theme): Attributes[] {
  return paths.map(({ d, color, width, opacity = 1 }): Attributes => {
    if (width === undefined) return { d, fill: theme[color], fillRule: 'nonzero' };
    const pen = { strokeLinecap: 'round', strokeLinejoin: 'round', strokeOpacity: opacity };
    return { d, fill: 'none', stroke: theme[color], strokeWidth: width, ...pen };
  });
}

/** The attributes of a label's two texts: its halo, then its letters. */
export function labelAttributes({ kind, x, y, angleRad }: Label, theme: Theme): Attributes[] {
  const { px, weight } = LABEL_FONTS[kind];
  const text = {
    transform: `translate(${x.toFixed(1)} ${y.toFixed(1)}) rotate(${uprightDeg(angleRad).toFixed(1)})`,
    y: BASELINE_EM * px,
    fontSize: px,
    fontWeight: weight,
    textAnchor: 'middle',
  };
  const { mapLand } = theme;
  return [
    { ...text, fill: mapLand, stroke: mapLand, strokeWidth: HALO_PX, strokeLinejoin: 'round' },
    { ...text, fill: kind === 'town' ? theme.text : theme.mapLabel },
  ];
}

/** react-native-svg's parser decodes no entities, but takes CDATA, which only a ">" could end. */
const asText = (text: string): string =>
  `<![CDATA[${text.replaceAll('<', '‹').replaceAll('>', '›')}]]>`;

function element(name: string, attributes: Attributes, content = ''): string {
  const written = Object.entries(attributes).map(
    ([key, value]) => ` ${key.replace(/[A-Z]/g, '-$&').toLowerCase()}="${value}"`,
  );
  return `<${name}${written.join('')}>${content}</${name}>`;
}

/** SVG elements in the view's pixels. The `ground` goes under a track, and the `names` over it. */
export function streetMarkup(
  drawing: StreetDrawing,
  theme: Theme,
): { ground: string; names: string } {
  const paths = pathAttributes(drawing, theme).map((path) => element('path', path));
  const texts = drawing.labels.flatMap((label) =>
    labelAttributes(label, theme).map((text) => element('text', text, asText(label.text))),
  );
  return {
    ground: element('g', { transform: drawing.transform }, paths.join('')),
    names: texts.join(''),
  };
}
