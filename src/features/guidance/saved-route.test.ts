import Sqlite from 'better-sqlite3';

import { MUSEUM } from '#test/fixed-routing';
import { guided, launch } from '#test/guidance-rig';
import { loadRoute } from '@/db/routes';
import { nodeSqlDriver } from '@/dev/virtual/node-database';

const EXPIRED = 'The route to Museum ended after a long time without progress.';

describe('after a relaunch', () => {
  async function relaunch(afterSec) {
    const before = await guided();
    await before.drive([0, 0], [0, 600], [300, 600]);
    return launch({ sql: before.sql, epochMs: before.clock.epochMs() + afterSec * 1000 });
  }

  test('the route is taken up where the car now is, with no server', async () => {
    const app = await relaunch(40);
    await app.drive([600, 700], [600, 710]);
    expect(app.directions().remainingM).toBeCloseTo(490, -1);
    expect(app.routing.requests).toEqual([]);
  });

  test('the position is unknown until a fix comes', async () => {
    const app = await relaunch(40);
    expect(app.directions()).toMatchObject({ situation: { kind: 'unknown' }, then: null });
    await app.clock.advance(5);
    expect(app.speech.said).toEqual([]);
    await app.clock.advance(120);
    expect(app.speech.said).toEqual(['GPS signal lost. Your position is unknown.']);
  });

  test('a route left for 30 minutes is gone, which is said, and can be taken again', async () => {
    const app = await relaunch(30 * 60);
    expect([app.directions(), await loadRoute(app.core.database)]).toEqual([null, undefined]);
    expect(app.speech.said).toEqual(['The route has ended, as there was no progress along it.']);
    const [notice] = app.core.notices.standing.get();
    expect(notice.text).toBe(EXPIRED);
    notice.action.run();
    await app.stand(2, 0, 0);
    expect(app.guidance.route.get().destName).toBe('Museum');
    expect(app.core.notices.standing.get()).toEqual([]);
  });

  test.each([
    ['changed', (app) => app.go({ ...MUSEUM, name: 'Other' }), ['Museum', 'Other']],
    ['ended', (app) => app.guidance.end(), ['Museum', undefined]],
  ])(
    'a kill at any moment while a route is %s finds the one that was shown',
    async (_, act, names) => {
      const connection = new Sqlite(':memory:');
      const sql = nodeSqlDriver(connection);
      const moments = new Set();
      let app;
      const exec = async (statement) => {
        await sql.exec(statement);
        if (!app || connection.inTransaction) return;
        const stored = connection.prepare('SELECT * FROM routes').get();
        moments.add(stored?.destName);
      };
      app = await guided({ sql: { ...sql, exec } });
      moments.add('Museum');
      app.guidance.route.subscribe((route) => expect([...moments].at(-1)).toBe(route?.destName));
      await act(app);
      expect([...moments]).toEqual(names);
    },
  );
});

test.each([
  ['parked on the route', (app, sec) => app.stand(sec, 0, 300)],
  ['parked off it', (app, sec) => app.stand(sec, -200, 300)],
  ['without GPS', (app, sec) => app.clock.advance(sec)],
])('a route ends by itself after 30 minutes %s', async (_, wait) => {
  const app = await guided();
  await app.drive([0, 0], [0, 300]);
  await wait(app, 29 * 60);
  expect(app.directions()).not.toBeNull();
  await wait(app, 70);
  expect([app.directions(), app.awake.held.get()]).toEqual([null, false]);
  expect(app.core.notices.standing.get()).toMatchObject([{ text: EXPIRED }]);
});
