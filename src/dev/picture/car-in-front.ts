import { fillBox, fillLabel, type Rgb, type Seen, type View } from './view';
import { moved, type Pose, turnRad } from '../town/plane';

const NUMBER_PLATE = 'LM 482 KT';
const BODY: Rgb = [44, 96, 168];
const GLASS: Rgb = [34, 46, 60];
const RUBBER: Rgb = [24, 25, 28];
const HALF_WIDTH_M = 0.88;

// Each outline is a list of [metres ahead of the rear bumper, metres up].
type Outline = [number, number][];
const FLANK: Outline = [
  [0, 0.3],
  [0, 0.98],
  [0.3, 1.5],
  [2.2, 1.52],
  [3, 1],
  [4, 0.82],
  [4.05, 0.3],
];
const SIDE_GLASS: Outline = [
  [0.35, 1.03],
  [0.55, 1.42],
  [2.15, 1.44],
  [2.75, 1.03],
];
const WHEELS = [0.75, 3.25].map((centreM) =>
  Array.from({ length: 12 }, (_, index): [number, number] => [
    centreM + 0.33 * Math.cos((index * Math.PI) / 6),
    0.33 + 0.33 * Math.sin((index * Math.PI) / 6),
  ]),
);

/** `rear` is the middle of its back bumper. */
export function drawCarInFront(view: View, rear: Pose, braking: boolean): void {
  const { context } = view;
  const foot = view.see(rear);
  const paint = (color: Rgb, brightness = 1): string => view.paint(color, 0, brightness);
  const at = (aheadM: number, rightM: number, upM: number): Seen =>
    view.see(moved(rear, aheadM, rightM), upM);
  // The cabin narrows towards the roof.
  const onSide = (side: number, outline: Outline): Seen[] =>
    outline.map(([aheadM, upM]) =>
      at(aheadM, side * (HALF_WIDTH_M - 0.03 - 0.36 * Math.max(0, upM - 1)), upM),
    );

  view.fill('rgba(0,0,0,0.38)', [[at(-0.25, -1, 0), at(4, -1, 0), at(4, 1, 0), at(-0.25, 1, 0)]]);
  // How far the car is turned from the line of sight decides which flank shows.
  const askewRad = turnRad(view.headingRad + Math.atan2(foot.right, foot.ahead), rear.headingRad);
  const side = Math.sign(askewRad) || 1;
  const wheels = (of: number): Seen[][] => WHEELS.map((wheel) => onSide(of, wheel));
  view.fill(paint(RUBBER), wheels(-side));
  view.fill(paint(BODY, 0.7), [onSide(-side, FLANK)]);
  view.fill(paint(BODY, 0.82), [onSide(side, FLANK)]);
  view.fill(paint(GLASS), [onSide(side, SIDE_GLASS)]);
  view.fill(paint(RUBBER), wheels(side));

  const [left, right] = [at(0, -HALF_WIDTH_M, 0), at(0, HALF_WIDTH_M, 0)];
  if (Math.min(left.ahead, right.ahead) < 1) return;
  const apparentM = (right.right / right.ahead - left.right / left.ahead) * foot.ahead;
  view.upright(foot, () => {
    context.scale(apparentM / (2 * HALF_WIDTH_M), 1);
    drawRear(view, paint, braking);
  });
}

function drawRear(
  { context }: View,
  paint: (color: Rgb, brightness?: number) => string,
  braking: boolean,
): void {
  const trapezium = (color: string, low: number, lowHalf: number, high: number, half: number) => {
    context.fillStyle = color;
    context.beginPath();
    context.moveTo(-lowHalf, -low);
    context.arcTo(-half, -high, 0, -high, 0.1);
    context.arcTo(half, -high, lowHalf, -low, 0.1);
    context.lineTo(lowHalf, -low);
    context.fill();
  };
  const lamp = braking ? 'rgb(255,58,44)' : paint([138, 26, 30]);
  for (const x of [-0.84, 0.58]) fillBox(context, paint(RUBBER), [x, -0.45, 0.26, 0.43], 0.06);
  trapezium(paint(BODY, 1.08), 0.95, 0.86, 1.52, 0.66);
  trapezium(paint(GLASS), 1.06, 0.72, 1.42, 0.59);
  fillBox(context, paint(BODY), [-0.88, -1.02, 1.76, 0.74], 0.12);
  fillBox(context, paint(RUBBER, 1.7), [-0.86, -0.44, 1.72, 0.2], 0.08);
  for (const x of [-0.86, 0.5]) fillBox(context, lamp, [x, -0.96, 0.36, 0.15], 0.05);
  fillBox(context, lamp, [-0.18, -1.48, 0.36, 0.035]);
  fillBox(context, 'rgb(244,244,238)', [-0.45, -0.74, 0.9, 0.21], 0.02);
  const box = { x: 0, y: -0.635, height: 0.14, maxWidth: 0.82 };
  fillLabel(context, 'rgb(10,10,12)', NUMBER_PLATE, box);
}
