import { MUSEUM } from '#test/fixed-routing';
import { launch } from '#test/guidance-rig';
import { driveThrough, mapPoint, planOf } from '#test/guided-drive';

describe('on a 45-minute ferry', () => {
  const CROSSING = [
    { through: [[0, 600]] },
    { through: [[0, 22_200]], mode: 'ferry', instruction: 'Take the Island Ferry.' },
    { through: [[600, 22_200]], modifier: 'right' },
    { through: [[600, 22_800]], modifier: 'left' },
  ];
  async function aboard() {
    const app = await launch();
    app.routing.plan = () => planOf(CROSSING);
    await app.go({ ...MUSEUM, ...mapPoint(600, 22_800) });
    await app.drive([0, 0], [0, 590]);
    return app;
  }
  const sail = (app, ...points) => app.send(driveThrough(points, { speedMps: 8 }).slice(1));

  test.each([
    ['300 m beside its line', (app) => sail(app, [0, 590], [300, 700], [300, 21_900])],
    ['with no GPS', (app) => app.clock.advance(45 * 60)],
    [
      'after an hour in the queue',
      async (app) => {
        await app.stand(3600, 0, 590);
        await sail(app, [0, 590], [2000, 11_000], [100, 21_900]);
      },
    ],
  ])('guidance waits %s, and goes on ashore', async (how, cross) => {
    const app = await aboard();
    await cross(app);
    expect(app.directions()).toMatchObject({ status: 'onRoute', situation: { kind: 'ferry' } });
    expect(app.speech.said.at(-1)).toBe('Take the Island Ferry.');
    if (how !== 'with no GPS')
      await sail(app, [how.startsWith('300') ? 300 : 100, 21_900], [0, 22_200]);
    await app.drive([0, 22_200], [600, 22_200], [600, 22_800]);
    expect(app.speech.said).toContain('Turn left onto Road 3.');
    expect([app.directions().status, app.routing.requests.length]).toEqual(['arrived', 1]);
  });

  test('a car that drives away from the quay is rerouted', async () => {
    const app = await aboard();
    await app.drive([0, 590], [-700, 590]);
    expect(app.routing.requests).toHaveLength(2);
  });
});
