import type { RouteInstruction } from '@/features/routing/routing.types';
import type { Units } from '@/utils/units';

import type { Course } from './course';
import { endsShort, type Situation } from './situation';
import { spokenDistance } from './turn-distance';

const ORDINAL_ENDINGS = ['th', 'st', 'nd', 'rd'];
const ROAD_ENDS = 'The road ends';

const ordinal = (n: number): string =>
  `${n}${(Math.floor(n / 10) !== 1 && ORDINAL_ENDINGS[n % 10]) || 'th'}`;

export const midSentence = (text: string): string => text.charAt(0).toLowerCase() + text.slice(1);

const arrivalOf = ({ instructions }: Course): RouteInstruction =>
  instructions[instructions.length - 1];

/** The place with its street and house number: "Kunstmuseum, Städtle 32". */
export function destinationOf(course: Course): string {
  return [...new Set([course.destName, arrivalOf(course).door])].filter(Boolean).join(', ');
}

/** The same for the voice, which would read coordinates out digit by digit. */
function spokenDestination(course: Course): string {
  const name = destinationOf(course);
  return /\p{L}/u.test(name) && !name.includes('+') ? name : 'your destination';
}

/** ", on the left", where the engine knows it. */
export function sideOf(course: Course): string {
  const side = / on the (left|right)\b/.exec(arrivalOf(course).text)?.[0];
  return side ? `,${side}` : '';
}

/** An instruction as a heading. By a roundabout the arrow says what it is, so the words start with the exit. */
export function titleOf(course: Course, { text, maneuver, exit }: RouteInstruction): string {
  if (maneuver === 'arrive') {
    if (endsShort(course)) return ROAD_ENDS;
    return `${sideOf(course) ? '' : 'Arrive at '}${destinationOf(course)}${sideOf(course)}`;
  }
  const title = text.replace(/\.$/, '');
  return exit
    ? title.replace(
        /^(Exit the roundabout|Enter .* and take the \w+ exit)/,
        `Take the ${ordinal(exit)} exit`,
      )
    : title;
}

/** An instruction for after "In 300 meters" or "Then". The engine words an arrival in the past tense. */
export function foretold(course: Course, { text, maneuver }: RouteInstruction): string {
  if (maneuver === 'arrive' && endsShort(course)) return midSentence(`${ROAD_ENDS}.`);
  return midSentence(text).replace(/^you have arrived/, 'you will arrive');
}

export function wayToStart(course: Course, compass: string): string {
  return `Head ${compass} to ${course.instructions[0].road ?? 'the road'}`;
}

/** What is said once, as a situation begins. */
export function announcement(course: Course, situation: Situation, units: Units): string | null {
  switch (situation.kind) {
    case 'toStart':
      return `${wayToStart(course, situation.compass)}. The route starts in ${spokenDistance(units, situation.distanceM)}.`;
    case 'arrived': {
      const place = spokenDestination(course);
      const { text } = arrivalOf(course);
      return place === 'your destination' ? text : `You have arrived at ${place}${sideOf(course)}.`;
    }
    case 'parked':
      return `You have arrived at ${spokenDestination(course)}.`;
    case 'roadEnd':
      return `${ROAD_ENDS} here, ${spokenDistance(units, course.shortM)} from ${spokenDestination(course)}.`;
    default:
      return null;
  }
}
