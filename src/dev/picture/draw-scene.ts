import { drawBuilding } from './buildings';
import { drawCarInFront } from './car-in-front';
import { drawGround, drawSky } from './landscape';
import { drawFixture, drawSign, drawTree } from './roadside';
import { type Context, createView, type Light, type Seen, type View } from './view';
import type { Scene } from '../drive/car';
import { SCENERY, type Thing } from '../town/scenery';

const RADIUS_M: Record<Thing['kind'], number> = {
  building: 12,
  tree: 5,
  sign: 2,
  lamp: 2,
  light: 1,
  post: 1,
};

/** Paints the view through the windscreen over the whole canvas, from far to near. */
export function drawScene(context: Context, scene: Scene, light: Light): void {
  const view = createView(context, light, scene.pose, scene.pitchRad);
  drawSky(view);
  drawGround(view);

  const carFoot = view.see(scene.carInFront);
  const things: { foot: Seen; thing?: Thing }[] = [{ foot: carFoot }];
  for (const thing of SCENERY) {
    const foot = view.see(thing);
    if (view.shows(foot, RADIUS_M[thing.kind])) things.push({ foot, thing });
  }
  // A building sorts by its far end, so that it never covers what stands on its pavement.
  const awayM = ({ foot, thing }: (typeof things)[number]): number =>
    Math.hypot(foot.ahead, foot.right) + (thing?.kind === 'building' ? RADIUS_M.building / 2 : 0);
  for (const { foot, thing } of things.sort((a, b) => awayM(b) - awayM(a))) {
    if (!thing) drawCarInFront(view, scene.carInFront, scene.braking);
    else if (thing.kind === 'building') drawBuilding(view, thing);
    else if (thing.kind === 'tree') drawTree(view, thing, foot);
    else if (thing.kind === 'sign') drawSign(view, thing, foot);
    else drawFixture(view, thing, foot, thing.leg === scene.redLightOn);
  }
  drawBonnet(view);
}

function drawBonnet({ context, width, height, paint }: View): void {
  context.fillStyle = paint([34, 37, 43], 0);
  context.beginPath();
  context.moveTo(0, height);
  context.lineTo(0, height * 0.975);
  context.quadraticCurveTo(width / 2, height * 0.89, width, height * 0.975);
  context.lineTo(width, height);
  context.fill();
}
