import { fillBox, fillDisc, fillLabel, type Rgb, type Seen, type View } from './view';
import { type Pose, turnRad } from '../town/plane';
import type { Fixture, Sign, Tree } from '../town/scenery';

const STEEL: Rgb = [112, 118, 124];
const DARK: Rgb = [30, 32, 36];
const WHITE: Rgb = [250, 250, 248];
const SIGN_RED: Rgb = [204, 22, 32];
const BARK: Rgb = [92, 70, 52];
const LEAVES: Rgb[] = [
  [62, 118, 58],
  [84, 134, 56],
  [50, 102, 66],
];
const SIGN_LOW_EDGE_M = 2.3;

/** 1 for a driver who is meant to see it, -1 from behind. */
function facing(view: View, pose: Pose): number {
  return Math.cos(turnRad(view.headingRad, pose.headingRad));
}

export function drawTree(view: View, { heightM: h, look }: Tree, foot: Seen): void {
  const { context } = view;
  const leaves = (brightness: number): string =>
    view.paint(LEAVES[Math.floor(look * 97) % LEAVES.length], foot.ahead, brightness);
  view.upright(foot, () => {
    fillBox(context, view.paint(BARK, foot.ahead), [-0.022 * h, -0.45 * h, 0.044 * h, 0.45 * h]);
    if (look > 0.75) {
      for (const [tier, brightness] of [0.72, 0.82, 0.92].entries()) {
        const [base, half] = [-(0.16 + 0.22 * tier) * h, (0.24 - 0.05 * tier) * h];
        context.fillStyle = leaves(brightness);
        context.beginPath();
        context.moveTo(-half, base);
        context.lineTo(half, base);
        context.lineTo(0, base - 0.44 * h);
        context.fill();
      }
      return;
    }
    fillDisc(context, leaves(0.82), -0.13 * h, -0.52 * h, 0.2 * h);
    fillDisc(context, leaves(0.92), 0.14 * h, -0.55 * h, 0.21 * h);
    fillDisc(context, leaves(1.06), 0, -0.74 * h, 0.24 * h);
  });
}

export function drawSign(view: View, sign: Sign, foot: Seen): void {
  const { context } = view;
  const radius = sign.diameterM / 2;
  const y = -SIGN_LOW_EDGE_M - radius;
  const squareness = facing(view, sign);
  // Signs reflect, so they keep their colours in poor light.
  const paint = (color: Rgb): string => view.paint(color, foot.ahead / 2, 1 / view.light.tint[0]);
  view.upright(foot, () => {
    fillBox(context, view.paint(STEEL, foot.ahead), [-0.045, y, 0.09, -y]);
    context.scale(Math.max(0.05, Math.abs(squareness)), 1);
    if (squareness < 0) return fillDisc(context, view.paint(STEEL, foot.ahead, 1.2), 0, y, radius);
    fillDisc(context, paint(WHITE), 0, y, radius * 1.03);
    fillDisc(context, paint(SIGN_RED), 0, y, radius);
    fillDisc(context, paint(WHITE), 0, y, radius * 0.77);
    const box = { x: 0, y, height: radius * 0.76, maxWidth: radius * 1.24 };
    fillLabel(context, paint([12, 12, 14]), String(sign.limitKmh), box);
  });
}

export function drawFixture(view: View, fixture: Fixture, foot: Seen, isRed: boolean): void {
  const { context, light } = view;
  const paint = (color: Rgb): string => view.paint(color, foot.ahead);
  const squareness = facing(view, fixture);
  view.upright(foot, () => {
    if (fixture.kind === 'post') {
      fillBox(context, paint(WHITE), [-0.06, -1, 0.12, 1]);
      fillBox(context, paint(DARK), [-0.06, -0.85, 0.12, 0.22]);
    } else if (fixture.kind === 'lamp') {
      const reach = -1.5 * squareness;
      fillBox(context, paint(STEEL), [-0.06, -6.5, 0.12, 6.5]);
      fillBox(context, paint(STEEL), [0, -6.5, reach, 0.09]);
      const bulb = light.lampsOn ? 'rgb(255,236,170)' : paint(WHITE);
      fillBox(context, bulb, [reach - 0.3, -6.48, 0.6, 0.16], 0.08);
    } else {
      fillBox(context, paint(STEEL), [-0.05, -2.2, 0.1, 2.2]);
      fillBox(context, paint(DARK), [-0.22, -3.35, 0.44, 1.2], 0.1);
      if (squareness < 0.5) return;
      fillDisc(context, isRed ? 'rgb(255,56,48)' : 'rgb(70,34,34)', 0, -3.12, 0.14);
      fillDisc(context, 'rgb(70,60,34)', 0, -2.75, 0.14);
      fillDisc(context, isRed ? 'rgb(30,60,44)' : 'rgb(50,230,130)', 0, -2.38, 0.14);
    }
  });
}
