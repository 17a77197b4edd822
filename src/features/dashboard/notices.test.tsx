import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { openTab, pass, press, renderApp } from '#test/app';
import { fakePhone } from '#test/fake-phone';
import { fakeAccelerometer } from '#test/fakes/expo-sensors';

const SETTINGS = { recycleAnswered: true };
const URGENT = { id: 'urgent', text: 'Act now', tone: 'error', urgency: 'urgent' };
const QUIET = { id: 'quiet', text: 'Some time', tone: 'warning' };

const shown = () => screen.queryAllByRole('alert').map(({ props }) => props.children);

async function open() {
  const { core } = await renderApp({ settings: SETTINGS });
  return { notices: core.notices, post: (notice) => act(() => core.notices.post(notice)) };
}

test.each([
  ['History', () => openTab('History')],
  ['the dimmed screen', () => press('Dim the screen')],
  ['the Destination sheet', () => press('Navigate')],
])('an urgent notice is heard and seen on %s, and a quiet one waits', async (_, goThere) => {
  const { post } = await open();
  await goThere();
  post(QUIET);
  expect(shown()).not.toContain('Some time');
  post(URGENT);
  await pass(1);
  expect(shown().filter((text) => text === 'Act now')).toHaveLength(1);
  expect(fakePhone.sounds).toEqual(['warning']);
});

test('an urgent notice shows over a dialog, which closes when the notice leads elsewhere', async () => {
  const { post } = await open();
  post({ ...QUIET, cause: new Error('The inner words') });
  await press('Details');
  post({ ...URGENT, action: { label: 'See the clips', href: '/history' } });
  expect(shown()).toEqual(['Act now']);
  expect(within(screen.getByLabelText('Details')).getByText('Act now')).toBeOnTheScreen();
  await press('See the clips');
  expect([screen.getByText(/^No clips yet/), shown()]).toEqual([expect.anything(), []]);
  expect(screen.queryByText('The inner words')).toBeNull();
});

test('History moves down for a notice, and keeps still for a flash', async () => {
  const { notices, post } = await open();
  await openTab('History');
  const measure = (height) =>
    fireEvent(screen.getByRole('alert'), 'layout', { nativeEvent: { layout: { height } } });
  post(URGENT);
  measure(100);
  expect(screen.getByTestId('page')).toHaveStyle({ paddingTop: 108 });
  act(() => notices.flash('Saved'));
  measure(44);
  expect(screen.getByTestId('page')).toHaveStyle({ paddingTop: 108 });
  act(() => notices.withdraw(URGENT.id));
  expect(screen.getByTestId('page')).toHaveStyle({ paddingTop: 0 });
});

test('an alarm lights the dimmed screen for ten seconds', async () => {
  const { post } = await open();
  await press('Dim the screen');
  post(URGENT);
  await pass(9);
  expect(fakePhone.brightness).toBe(0.7);
  await pass(2);
  expect([fakePhone.brightness, shown()]).toEqual([0, ['Act now']]);
});

test('Record shows one notice at a time; the others are a tap away, and a new alarm comes first', async () => {
  const { post } = await open();
  post({ id: 'hint', text: 'A hint', tone: 'info' });
  post(QUIET);
  expect(shown()).toEqual(['Some time']);
  await press('1 more');
  expect(shown()).toEqual(['A hint']);
  post({ ...URGENT, action: { label: 'See the clips', href: '/history' } });
  expect(shown()).toEqual(['Act now']);
  await press('See the clips');
  post({ ...URGENT, text: 'Act soon' });
  expect([screen.getByText(/^No clips yet/), shown()]).toEqual([expect.anything(), []]);
  await openTab('Record');
  expect(shown()).toEqual(['Act soon']);
  await press('Dismiss');
  expect(shown()).toEqual(['Some time']);
});

test('a failure is told in plain words, and its details outlast it', async () => {
  const { notices } = await open();
  act(() => notices.failure('The snapshot failed')(new Error('ENOSPC: /data/snapshots/a.jpg')));
  expect(shown()).toEqual([
    expect.stringMatching(/^The snapshot failed\. The phone’s storage is full/),
  ]);
  expect(screen.queryByText(/ENOSPC/)).toBeNull();
  await press('Details');
  await pass(10);
  expect([shown(), screen.getByText('ENOSPC: /data/snapshots/a.jpg')]).toEqual([
    [],
    expect.anything(),
  ]);
});

test('a notice that ends with the next trip outlasts a resume and a stop', async () => {
  const { post } = await open();
  await press('Start recording');
  post({ ...QUIET, tone: 'error', ends: 'nextTrip' });
  act(fakePhone.leave);
  await pass(1);
  act(fakePhone.comeBack);
  await pass(5);
  await press('Stop recording');
  expect(shown()).toEqual(['Some time']);
  await press('Start recording');
  expect(shown()).toEqual([]);
});

test('braking at 0.7 g leaves a brief, silent mark', async () => {
  await open();
  for (const longG of [...Array(150).fill(0), ...Array(60).fill(-0.7), ...Array(50).fill(0)]) {
    act(() => fakeAccelerometer.emitG({ longG }));
    await pass(0.02);
  }
  expect(screen.getByText(/^Hard brake\s0\.7 g/)).toBeOnTheScreen();
  await pass(3);
  expect([screen.queryByText(/^Hard brake/), fakePhone.sounds]).toEqual([null, []]);
});

test('an interrupted trip does not look as if it recorded, and its timer leaves the break out', async () => {
  await open();
  await press('Start recording');
  await pass(9.5);
  act(fakePhone.leave);
  await pass(60, 10);
  expect(screen.getByText('Interrupted')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Stop recording' })).toHaveTextContent('End trip');
  act(fakePhone.comeBack);
  await pass(2);
  expect(screen.getByRole('timer', { name: /^Recording, 00:1[12]$/ })).toBeOnTheScreen();
  await pass(5);
  expect(shown()).toEqual([]);
});
