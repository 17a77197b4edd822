import { createManualClock } from '@/dev/virtual/manual-clock';
import { nodeSqlDriver } from '@/dev/virtual/node-database';
import { startRig } from '@/dev/virtual/rig';
import { createGuidance } from '@/features/guidance/guidance';
import { createHolds } from '@/utils/holds';
import { createObservable } from '@/utils/observable';

import { createFixedRouting, MUSEUM } from './fixed-routing';
import { driveThrough, fixAt } from './guided-drive';

/** Launching again with the same `sql` is a relaunch after a kill. */
export async function launch({ sql = nodeSqlDriver(), epochMs, settings } = {}) {
  const rig = await startRig({
    settings,
    clock: createManualClock(epochMs),
    devices: () => ({ sql }),
  });
  const { core, clock } = rig;
  core.telemetry.hold('display');
  const [awake, online, routing] = [
    createHolds(),
    createObservable(true),
    createFixedRouting(clock),
  ];
  const speech = {
    said: [],
    say: async (text) => void speech.said.push(text),
    stop: jest.fn(async () => {}),
  };
  const guidance = await createGuidance({
    ...core,
    holdAwake: awake.take,
    routing,
    speech,
    online,
  });

  async function send(fixes) {
    for (const fix of fixes) {
      await clock.advance(1);
      rig.fixes.emit({ ...fix, atSec: clock.nowSec() });
    }
    await clock.advance(0);
  }
  const drive = (...points) => send(driveThrough(points).slice(1));
  const stand = (sec, ...at) => send(Array.from({ length: sec }, () => fixAt(0, ...at)));
  async function go(place = MUSEUM, options = {}) {
    const going = guidance.goTo(place, options);
    await Promise.allSettled([going, stand(1, 0, 0)]);
    return going;
  }
  return {
    ...rig,
    sql,
    guidance,
    routing,
    speech,
    online,
    awake,
    send,
    drive,
    stand,
    go,
    directions: guidance.directions.get,
  };
}

/** Launched, and guiding to the museum. */
export async function guided(options) {
  const app = await launch(options);
  await app.go();
  return app;
}
