import { createManualClock } from '@/dev/virtual/manual-clock';

import { createNotices } from './notices';

function setUp() {
  const clock = createManualClock();
  const notices = createNotices(clock);
  const heard = [];
  notices.alarms.subscribe((alarm) => heard.push(alarm));
  const post = (id, more) => notices.post({ id, text: id, tone: 'warning', ...more });
  return { clock, notices, heard, post, ids: () => notices.standing.get().map(({ id }) => id) };
}

test('the newest urgent notice leads, then the gravest, and an update keeps its place', () => {
  const { post, ids } = setUp();
  post('fault', { tone: 'error' });
  post('impact', { urgency: 'urgent', tone: 'error' });
  post('space', { urgency: 'urgent' });
  post('location');
  post('battery', { tone: 'info' });
  post('impact', { urgency: 'urgent', tone: 'error', text: 'larger' });
  expect(ids()).toEqual(['space', 'impact', 'fault', 'location', 'battery']);
});

test('only an urgent notice sounds: once, and again when its alarm changes or it returns', () => {
  const { post, notices, heard } = setUp();
  post('space');
  expect(heard).toEqual([]);
  post('space', { urgency: 'urgent' });
  post('space', { urgency: 'urgent' });
  post('space', { urgency: 'urgent', alarm: 'stopped' });
  notices.withdraw('space');
  post('space', { urgency: 'urgent' });
  expect(heard).toEqual(['warning', 'stopped', 'warning']);
});

test('a notice ends with its time, counted from its last posting, or with the next trip', async () => {
  const { post, notices, clock, ids } = setUp();
  post('timed', { ends: { afterSec: 10 } });
  post('made lasting', { ends: { afterSec: 10 } });
  post('impact', { ends: 'nextTrip' });
  await clock.advance(9);
  post('timed', { ends: { afterSec: 10 } });
  post('made lasting');
  await clock.advance(9);
  expect(ids()).toEqual(['impact', 'made lasting', 'timed']);
  await clock.advance(1);
  notices.noteTripStart();
  expect(ids()).toEqual(['made lasting']);
});

test('a flash passes, and never delays an urgent notice', async () => {
  const { post, notices, clock, heard } = setUp();
  notices.flash('Protected', 'success', { alarm: 'protected' });
  await clock.advance(3);
  notices.flash('Snapshot saved');
  await clock.advance(3);
  expect(notices.flashed.get().text).toBe('Snapshot saved');
  await clock.advance(1);
  expect(notices.flashed.get()).toBeNull();

  notices.failure('The snapshot failed')(new Error('E_CAPTURE'));
  expect(notices.flashed.get()).toMatchObject({ text: 'The snapshot failed.', tone: 'error' });
  post('impact', { urgency: 'urgent', alarm: 'impact' });
  expect([notices.flashed.get(), heard]).toEqual([null, ['protected', 'impact']]);
});
