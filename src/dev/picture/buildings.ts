import { fillBox, fillLabel, type Rgb, type Seen, type View } from './view';
import { moved, type Pose, turned } from '../town/plane';
import type { Building } from '../town/scenery';

const WALLS: Rgb[] = [
  [232, 220, 196],
  [186, 108, 84],
  [226, 196, 132],
  [240, 236, 228],
  [158, 184, 196],
  [206, 150, 124],
  [176, 190, 160],
];
const ROOFS: Rgb[] = [
  [150, 76, 58],
  [84, 88, 98],
  [120, 72, 60],
];
const SHOP_BANDS: Rgb[] = [
  [36, 92, 78],
  [42, 66, 112],
  [122, 44, 52],
  [58, 58, 64],
];
const FRAME: Rgb = [246, 244, 238];
const GLASS: Rgb = [62, 84, 106];
const LIT_GLASS = 'rgb(250,212,130)';
const FLOOR_M = 3;
const ROOF_M = 3.2;
const WINDOW_SIGHT_M = 170;
const FRAME_SIGHT_M = 55;
const LEAST_WALL_PX = 8;
const SUN_HEADING_RAD = 3.9;

const pick = (colors: Rgb[], look: number): Rgb => colors[Math.floor(look * 997) % colors.length];

/** `middle` is on the ground, heading out of the wall. */
type Wall = { middle: Pose; widthM: number; role: 'front' | 'back' | 'gable' };

export function drawBuilding(view: View, building: Building): void {
  const { lengthM, depthM, floors, look, landmark } = building;
  const { ahead } = view.see(building);
  const eavesM = floors * FLOOR_M + 0.6;
  const wallAt = (quarters: number, outM: number, widthM: number, role: Wall['role']): Wall => ({
    middle: moved(turned(building, (quarters * Math.PI) / 2), outM, 0),
    widthM,
    role,
  });
  const walls = [
    wallAt(-1, depthM / 2, lengthM, 'front'),
    wallAt(1, depthM / 2, lengthM, 'back'),
    wallAt(0, lengthM / 2, depthM, 'gable'),
    wallAt(2, lengthM / 2, depthM, 'gable'),
  ];
  const facesCamera = ({ middle }: Wall): boolean => {
    const [foot, out] = [view.see(middle), view.see(moved(middle, 1, 0))];
    return (out.right - foot.right) * foot.right + (out.ahead - foot.ahead) * foot.ahead < 0;
  };
  const shown = walls.filter(facesCamera);

  // The far slope first: from beside a gable, both may show.
  const slopes = walls.slice(0, 2).sort((a, b) => Number(facesCamera(a)) - Number(facesCamera(b)));
  for (const { middle } of slopes) {
    const halfM = lengthM / 2 + 0.3;
    const corner = (outM: number, sideM: number, upM: number): Seen =>
      view.see(moved(middle, outM, sideM), upM);
    view.fill(view.paint(pick(ROOFS, look), ahead, brightnessOf(middle)), [
      [
        corner(0.4, -halfM, eavesM - 0.1),
        corner(0.4, halfM, eavesM - 0.1),
        corner(-depthM / 2, halfM, eavesM + ROOF_M + 0.25),
        corner(-depthM / 2, -halfM, eavesM + ROOF_M + 0.25),
      ],
    ]);
  }
  for (const wall of shown) drawWall(view, building, wall, eavesM, ahead);

  if (landmark && ahead < WINDOW_SIGHT_M) {
    const { context } = view;
    view.upright(view.see(moved(building, -lengthM / 2 - 0.1, -depthM / 2 - 1.6)), () => {
      fillBox(context, view.paint([60, 62, 68], ahead), [1.3, -3.6, 0.1, 3.6]);
      fillBox(context, view.paint(SHOP_BANDS[1], ahead), [-1.6, -4.3, 3.2, 0.8], 0.08);
      const box = { x: 0, y: -3.9, height: 0.34, maxWidth: 2.9 };
      fillLabel(context, view.paint(FRAME, ahead), landmark.name, box);
    });
  }
}

function brightnessOf(facing: Pose): number {
  return 0.86 + 0.14 * Math.cos(facing.headingRad - SUN_HEADING_RAD);
}

function drawWall(
  view: View,
  { floors, look, shopFront }: Building,
  { middle, widthM, role }: Wall,
  eavesM: number,
  aheadM: number,
): void {
  const centre = view.see(middle);
  const along = view.see(moved(middle, 0, 1));
  const at = (sideM: number, up: number): Seen => ({
    right: centre.right + (along.right - centre.right) * sideM,
    ahead: centre.ahead + (along.ahead - centre.ahead) * sideM,
    up,
  });
  const panel = (sideM: number, halfM: number, lowM: number, highM: number): Seen[] => [
    at(sideM - halfM, lowM),
    at(sideM + halfM, lowM),
    at(sideM + halfM, highM),
    at(sideM - halfM, highM),
  ];
  const paint = (color: Rgb): string => view.paint(color, aheadM, brightnessOf(middle));

  const outline = panel(0, widthM / 2, 0, eavesM);
  if (role === 'gable') outline.splice(3, 0, at(0, eavesM + ROOF_M));
  view.fill(paint(pick(WALLS, look)), [outline]);
  // Windows are most of the drawing's cost, and a wall seen edge-on hardly shows them.
  const [left, right] = outline;
  const widthPx = Math.abs(left.right / left.ahead - right.right / right.ahead) * view.focalPx;
  if (aheadM > WINDOW_SIGHT_M || (aheadM > FRAME_SIGHT_M && widthPx < LEAST_WALL_PX)) return;

  const shop = shopFront && role === 'front';
  const columns = Math.floor(widthM / (role === 'gable' ? 4 : 2.9));
  const frames: Seen[][] = [];
  const panes: Seen[][] = [];
  const doors: Seen[][] = [];
  for (let floor = 0; floor < floors; floor++) {
    for (let column = 0; column < columns; column++) {
      const sideM = ((column + 0.5) / columns - 0.5) * widthM;
      const isDoor = role === 'front' && floor === 0 && column === 1;
      const isDisplay = shop && floor === 0 && !isDoor;
      const halfM = isDisplay ? 1.15 : 0.55;
      const lowM = floor * FLOOR_M + (isDoor ? 0.1 : isDisplay ? 0.5 : 1.1);
      const highM = floor * FLOOR_M + 2.5;
      frames.push(panel(sideM, halfM + 0.1, lowM - 0.1, highM + 0.1));
      (isDoor ? doors : panes).push(panel(sideM, halfM, lowM, highM));
    }
  }
  if (shop) doors.push(panel(0, widthM / 2, 2.75, 3.45));
  if (aheadM < FRAME_SIGHT_M) view.fill(paint(FRAME), frames);
  view.fill(view.light.lampsOn && look < 0.6 ? LIT_GLASS : paint(GLASS), panes);
  view.fill(paint(pick(SHOP_BANDS, look)), doors);
}
