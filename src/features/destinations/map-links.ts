const DEG = String.raw`(-?\d{1,3}(?:\.\d+)?)`;
const PAIR = String.raw`${DEG}(?:,[ +]?|[ +]+)${DEG}`;
const QUERY = `[?&](?:q|query|coordinate|pin)=(?:loc:)?${PAIR}(?:[&#( ]|$)`;

type Rule = {
  /** Which links it reads. */
  when?: RegExp;
  /** Where they keep the position. With several matches the last counts, as the end of a route does. */
  at: string[];
  lonFirst?: boolean;
};

/**
 * The first rule that a link answers to decides. Where that finds no position the link is refused,
 * since the middle of its view is not the route's end or the object that it shows.
 */
const RULES: Rule[] = [
  // China's maps shift their coordinates by hundreds of metres.
  { when: /\/\/[^/]*\b(amap|baidu|qq)\./, at: [] },
  { when: /[?&]rtext=/, at: [`[?&]rtext=(?:[^&]*~)?${PAIR}(?:&|$)`] },
  {
    when: /\/\/[^/]*\b(yandex|2gis)\..*(point\]|[?&]pt)=/,
    at: [`(?:point\\]|[?&]pt)=${PAIR}`],
    lonFirst: true,
  },
  { when: /\/\/[^/]*\b(yandex|2gis)\..*(\/(org|firm|house|search)\/|[?&](oid|text)=)/, at: [] },
  {
    when: /\/\/[^/]*\b(yandex|2gis)\./,
    at: [`/geo/(?:\\d+/)?${PAIR}`, `[?&](?:ll|m)=${PAIR}`],
    lonFirst: true,
  },
  { when: /\/\/[^/]*\bmapy\./, at: [`[?&]source=coor&id=${PAIR}`], lonFirst: true },
  { when: /\/maps\/dir\/(.*\/)?[-\d.,+ ]+\/?(@|data=|\?|$)/, at: [`/${PAIR}/?(?:@|data=|\\?|$)`] },
  { when: /\/maps\/dir\/[^?]/, at: [`!2m2!1d${DEG}!2d${DEG}`], lonFirst: true },
  { when: /[?&]route=/, at: [`[?&]route=[^&#]*;${PAIR}(?:[&#]|$)`] },
  { when: /[?&]rtp=/, at: [`[?&]rtp=[^&]*~pos\\.${DEG}_${DEG}[^~&]*(?:&|$)`] },
  {
    when: /[?&](daddr|destination|to|finish|end)=/,
    at: [
      `[?&](?:daddr|destination|to|finish|end)=(?:[^&]*to:|ll\\.|loc:)?${PAIR}(?:[&#( ]|$)(?!to:)`,
    ],
  },
  { when: /!3d.*!4d/, at: [`!3d${DEG}!4d${DEG}`] },
  // Beside a name, Apple's `ll` is the pin and Google's the view.
  { when: /\/\/[^/]*\bgoogle\..*[?&](q|query|cid)=/, at: [QUERY] },
  { when: /\/(node|way|relation|directions)\b/, at: [`[?&]mlat=${DEG}&mlon=${DEG}`] },
  {
    at: [
      `[?&]mlat=${DEG}&mlon=${DEG}`,
      QUERY,
      `[?&]sp=point\\.${DEG}_${DEG}`,
      `(?:/(?:place|search|l)|//[^/]+)/${PAIR}`,
      `[?&]lat=${DEG}&lo?ng?=${DEG}`,
      `[?&]ll=${PAIR}`,
      `^geo:(?!0(?:\\.0+)?,0(?:\\.0+)?\\b(?!\\.))${PAIR}`,
      `/maps/@${PAIR}`,
      `(?<!query=.*)#(?:map=)?[\\d.]+/${DEG}/${DEG}`,
    ],
  },
];

/** The link in a text, which a share sheet may have put after the place's name. */
export function linkIn(text: string): string | null {
  return /(?:^|\s)((?:https?:\/\/|www\.|geo:)\S.*)/i.exec(text)?.[1] ?? null;
}

/** The link's position as "latitude, longitude", or its plus code; empty if it holds neither. */
export function positionInLink(link: string): string {
  const text = link
    .replace(/%([2-7][\da-f])/gi, (_, code) => String.fromCharCode(parseInt(code, 16)))
    .toLowerCase()
    .replace(/^www\./, '//');
  const code = /(?:plus\.codes\/|\/place\/|[?&](?:q|query)=)(\w{8}\+\w{2,3})(?:[&/?]|$)/.exec(text);
  if (code) return code[1];
  const { at, lonFirst } = RULES.find(({ when }) => !when || when.test(text))!;
  for (const pattern of at) {
    const [, one, other] = [...text.matchAll(new RegExp(pattern, 'g'))].at(-1) ?? [];
    // Whole numbers are a house and a postcode as often as a position.
    if (!`${one}${other}`.includes('.')) continue;
    const degs = [one, other].map((deg) => Number(deg).toFixed(7));
    return (lonFirst ? degs.reverse() : degs).join(', ');
  }
  return '';
}
