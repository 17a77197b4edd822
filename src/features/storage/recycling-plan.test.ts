import fc from 'fast-check';

import { planRecycling } from './recycling-plan';
import { adviseOn } from './storage-advice';

const [MB, GB] = [1e6, 1e9];
const SETTINGS = {
  recycle: true,
  capGB: 8,
  minFreeGB: 2,
  unchosenLimits: [],
  resolution: 'medium',
  clipMinutes: 5,
};

const rarely = fc.constantFrom(false, false, false, true);
const cases = fc
  .record({
    clips: fc.array(
      fc.record({
        // A missing video takes no room.
        sizeBytes: fc.constantFrom(0, 30 * MB, 60 * MB, 300 * MB, 300 * MB, 2500 * MB),
        protected: rarely,
        corrupt: rarely,
        held: rarely,
        startedAt: fc.constantFrom('2020-01-01', '2027-01-04', '2027-01-05', '2040-01-01'),
      }),
      { maxLength: 25, size: 'max' },
    ),
    freeBytes: fc.option(
      fc.integer({ min: 0, max: 60 }).map((tenths) => tenths * 100 * MB),
      { freq: 20 },
    ),
    clipLeftSec: fc.constantFrom(null, 5, 200),
    runUpCount: fc.nat(3),
    afterImpact: rarely,
    settings: fc.record({
      recycle: fc.constantFrom(true, true, true, false),
      capGB: fc.integer({ min: 1, max: 8 }),
      minFreeGB: fc.integer({ min: 1, max: 4 }),
      unchosenLimits: fc.constantFrom([], [], [], ['capGB'], ['minFreeGB']),
      resolution: fc.constant('medium'),
      clipMinutes: fc.constantFrom(1, 5, 60),
    }),
  })
  .map(({ clips: unnamed, runUpCount, settings, ...rest }) => {
    const clips = unnamed.map((clip, index) => ({ ...clip, id: `${index}` }));
    const idsOf = (some) => some.map(({ id }) => id);
    const heldIds = idsOf(clips.filter(({ held }) => held));
    const runUpIds = idsOf(clips.slice(clips.length - runUpCount));
    return { situation: { ...rest, clips, heldIds, runUpIds }, settings };
  });

const bytesOf = (clips) => clips.reduce((sum, clip) => sum + clip.sizeBytes, 0);

/** The rules in their own words, beside the plan. */
function factsOf({ situation, settings }) {
  const { clips, afterImpact, clipLeftSec, runUpIds } = situation;
  const applies = (limit) =>
    settings.recycle && !afterImpact && !settings.unchosenLimits.includes(limit);
  const newest = clips.findLast((clip) => !clip.corrupt && clip.sizeBytes > 0);
  const isRunUp = (clip) => clip === newest || runUpIds.includes(clip.id);
  const starting = clipLeftSec === null;
  const free = situation.freeBytes ?? Infinity;
  const floor = applies('minFreeGB') ? settings.minFreeGB * GB : 500 * MB;
  return {
    clips,
    free,
    floor,
    isRunUp,
    plan: planRecycling(situation, settings),
    cap: applies('capGB') ? settings.capGB * GB : Infinity,
    // A start that must delete wants a minute of video for it.
    wanted: floor + (starting && free < floor ? 60 * MB : 0),
    allowed: clips.filter(
      (clip) =>
        settings.recycle &&
        !(clip.protected || clip.corrupt || clip.held) &&
        (starting || !isRunUp(clip)),
    ),
  };
}

const always = (title, check) =>
  test(title, () =>
    fc.assert(
      fc.property(cases, (each) => void check(factsOf(each), each)),
      { seed: 12, numRuns: 1500 },
    ),
  );

always('only clips that may go are taken, oldest first', ({ plan, allowed }) =>
  expect(plan.remove).toEqual(allowed.slice(0, plan.remove.length)),
);

always('recording stops just when no deletion can help, and then nothing goes', (facts) => {
  const { plan, clips, cap, free, wanted, allowed } = facts;
  const hopeless =
    bytesOf(clips.filter((clip) => clip.protected)) > cap || free + bytesOf(allowed) < wanted;
  expect(plan.level === 'full').toBe(hopeless);
  if (hopeless) expect(plan.remove).toEqual([]);
});

always('afterwards both limits hold, as far as clips could go', (facts) => {
  const { plan, clips, cap, free, floor, allowed, isRunUp } = facts;
  if (plan.level === 'full') return;
  expect(free + bytesOf(plan.remove)).toBeGreaterThanOrEqual(floor);
  if (bytesOf(clips) - bytesOf(plan.remove) > cap)
    expect(
      allowed.slice(plan.remove.length).filter((clip) => clip.sizeBytes > 0 && !isRunUp(clip)),
    ).toEqual([]);
});

always('no clip goes without need, and the cap alone never takes the run-up', (facts) => {
  const { plan, clips, cap, free, wanted, isRunUp } = facts;
  if (plan.remove.length === 0) return;
  const freedBefore = bytesOf(plan.remove.slice(0, -1));
  const forCap = bytesOf(clips) - freedBefore > cap && !isRunUp(plan.remove.at(-1));
  expect(forCap || free + freedBefore < wanted).toBe(true);
});

always('a start waits for 500 MB and for what a recording could not take, and no more', (facts) => {
  const { plan, free, isRunUp } = facts;
  if (plan.level === 'full') return;
  const waited = plan.remove.slice(0, plan.beforeStart);
  expect(free + bytesOf(waited)).toBeGreaterThanOrEqual(500 * MB);
  expect(plan.remove.slice(plan.beforeStart).some(isRunUp)).toBe(false);
  if (waited.length > 0 && !isRunUp(waited.at(-1)))
    expect(free + bytesOf(waited.slice(0, -1))).toBeLessThan(500 * MB);
});

always('the clock has no say', ({ plan, clips }, { situation, settings }) => {
  const redated = clips.map((clip, index) => ({ ...clip, startedAt: `${2100 - index}-01-01` }));
  const { remove } = planRecycling({ ...situation, clips: redated }, settings);
  expect(remove.map(({ id }) => id)).toEqual(plan.remove.map(({ id }) => id));
});

always('a setting that is offered as the way back ends that shortage', ({ plan }, each) => {
  const { situation, settings } = each;
  if (plan.level !== 'full' || situation.afterImpact) return;
  const { remedy } = adviseOn({ situation, plan }, settings);
  if (!remedy?.change) return;
  const after = planRecycling(situation, { ...settings, ...remedy.change });
  expect([after.level, after.shortage]).not.toEqual(['full', plan.shortage]);
});

const clipsOf = (...rows) =>
  rows.map((row, index) => ({
    id: `${index}`,
    sizeBytes: 300 * MB,
    protected: false,
    corrupt: false,
    ...row,
  }));

test.each([
  ['10 GB', { freeBytes: 10 * GB }, { recycle: false }, 'enough', 9500],
  ['700 MB', { freeBytes: 700 * MB }, { recycle: false }, 'low', 200],
  ['600 MB', { freeBytes: 600 * MB }, { recycle: false }, 'critical', 100],
  [
    'nothing over the minimum, and an hour to recycle',
    { freeBytes: 2 * GB, clips: clipsOf(...Array(12).fill({})) },
    {},
    'enough',
    null,
  ],
  [
    'less than the rest of a long clip, and only its run-up',
    { freeBytes: 2.6 * GB, clips: clipsOf({ sizeBytes: 3.6 * GB }), clipLeftSec: 1800 },
    { clipMinutes: 60 },
    'low',
    600,
  ],
  [
    'a cap that protected clips nearly fill',
    { freeBytes: 55 * GB, clips: clipsOf({ protected: true, sizeBytes: 6.5 * GB }) },
    {},
    'low',
    null,
  ],
  [
    'a cap that an impact has just overfilled',
    {
      freeBytes: 55 * GB,
      afterImpact: true,
      clips: clipsOf({ protected: true, sizeBytes: 8.1 * GB }),
    },
    {},
    'critical',
    null,
  ],
])('the warning with %s', (_, situation, settings, level, leftSec) => {
  expect(
    planRecycling({ clips: [], clipLeftSec: 100, ...situation }, { ...SETTINGS, ...settings }),
  ).toMatchObject({ level, leftSec });
});
