import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { openTab, pass, press, renderApp } from '#test/app';
import { fakeLocation } from '#test/fakes/expo-location';
import { fakeNetwork } from '#test/fakes/expo-network';
import { fakeSpeech } from '#test/fakes/expo-speech';
import { fakeCamera } from '#test/fakes/react-native-vision-camera';
import { madeUpAnswer, mapPoint, TWO_TURNS } from '#test/guided-drive';

const OFFLINE = 'Navigation needs a connection; recording continues.';
const SETTINGS = { routingUrl: 'http://localhost:8002', units: 'kmh', recycleAnswered: true };
const PLACES = { Museum: [600, 1200], Mill: [600, 1190], 'Mountain hut': [600, 8200] };

let requests, delaysSec, routeAnswer;

/** Expo's fetch, with a body that comes a byte at a time. */
function answerOf({ status, data }) {
  const bytes = Buffer.from(JSON.stringify(data)).values();
  async function read() {
    const { done, value } = bytes.next();
    return { done, value: Uint8Array.of(value) };
  }
  return { status, headers: new Headers(), body: { getReader: () => ({ read }) } };
}

// The server, in place of fetch: no socket is opened.
beforeEach(() => {
  [requests, delaysSec, routeAnswer] = [[], {}, { status: 200, data: madeUpAnswer(TWO_TURNS) }];
  globalThis.fetch = async ({ url }) => {
    const text = new URL(url).searchParams.get('q');
    requests.push({ url, text });
    if (!fakeNetwork.connected) throw new Error('fetch failed: The network is unreachable');
    await new Promise((resolve) => setTimeout(resolve, 1000 * (delaysSec[text ?? 'route'] ?? 0)));
    if (!text) return answerOf(routeAnswer);
    const features = Object.entries(PLACES)
      .filter(([name]) => name.toLowerCase().startsWith(text.toLowerCase()))
      .map(([name, at]) => ({
        properties: { name, street: 'High Street', city: 'Zürich' },
        geometry: { coordinates: [mapPoint(...at).lon, mapPoint(...at).lat] },
      }));
    return answerOf({ status: 200, data: { features } });
  };
});

async function beAt(eastM, northM, speedMps = 0) {
  act(() => fakeLocation.emit({ ...mapPoint(eastM, northM), speedMps, headingDeg: 0 }));
  await pass(1);
}

async function openSheet(settings = SETTINGS) {
  const app = await renderApp({ settings });
  await press('Navigate');
  return app;
}

const field = () => screen.queryByLabelText('Search for a destination');

async function type(text, sec = 1) {
  fireEvent.changeText(field(), text);
  await pass(sec, 0.1);
}

async function choose(name) {
  await beAt(0, 0);
  await press(name);
  await pass(0.2, 0.1);
}

test('acceptance 11: offline, a search shows the message and the recording goes on', async () => {
  const app = await renderApp({ settings: SETTINGS });
  await press('Start recording');
  await press('Navigate');
  await type('mus');
  expect(screen.getByText('Museum')).toBeOnTheScreen();

  act(() => fakeNetwork.setConnected(false));
  await type('mill');
  expect(screen.getByText(OFFLINE)).toBeOnTheScreen();
  expect(screen.queryByText('Museum')).toBeNull();
  await press('Close');
  await pass(5);
  expect(await app.clips()).toMatchObject([{ state: 'recording' }]);
  await press('Stop recording');
  expect(await app.clips()).toMatchObject([
    { state: 'saved', endReason: 'stop', durationSec: expect.closeTo(10, 0) },
  ]);
  expect(fakeCamera.misuses).toEqual([]);
});

test('choosing a result returns to Record, where the banner guides, mutes and ends', async () => {
  await openSheet({ ...SETTINGS, units: 'mph' });
  await type('  MUS ');
  expect(screen.getByText('High Street, Zürich')).toBeOnTheScreen();
  expect(screen.getByText(/© OpenStreetMap contributors/)).toBeOnTheScreen();
  await choose(/^Museum/);
  expect(field()).toBeNull();
  expect(screen.getByText('0.4 mi')).toBeOnTheScreen();
  expect(screen.getByText('Turn right onto Road 1')).toBeOnTheScreen();
  expect(screen.getByText(/^[23] min · 1.1 mi$/)).toBeOnTheScreen();
  expect(screen.getByText(/^Arrive \d\d:\d\d$/)).toBeOnTheScreen();
  expect(fakeSpeech.queue).toMatchObject([{ text: 'Drive on Road 0.' }]);

  await press('Mute directions');
  expect(fakeSpeech.queue).toEqual([]);
  expect(screen.getByRole('button', { name: 'Unmute directions' })).toBeOnTheScreen();
  await press('End route');
  expect(screen.queryByText('Turn right onto Road 1')).toBeNull();
});

test('the next turn stays while dimmed, and the route outlasts a relaunch', async () => {
  await openSheet();
  await type('mus');
  await choose(/^Museum/);
  await press('Dim the screen');
  expect(screen.getByText('Turn right onto Road 1')).toBeOnTheScreen();
  await renderApp();
  expect(screen.getByText('Position unknown. Waiting for GPS.')).toBeOnTheScreen();
  await beAt(0, 0);
  expect(screen.getByText('Turn right onto Road 1')).toBeOnTheScreen();
});

test('a recent destination can be chosen again, and removed', async () => {
  await openSheet();
  await type('mill');
  await choose(/^Mill/);
  await press('End route');
  await press('Navigate');
  await choose(/^Mill/);
  expect(screen.getByText('Turn right onto Road 1')).toBeOnTheScreen();
  await press('Navigate');
  expect(screen.getByLabelText('Next: 600 m, Turn right onto Road 1')).toBeOnTheScreen();
  await press('Remove Mill from recent destinations');
  expect(screen.getByText('Where to?')).toBeOnTheScreen();
});

test('distances appear once a fix comes, and a shortcut searches for its kind', async () => {
  await openSheet();
  await press('Fuel nearby');
  await pass(1, 0.1);
  await type('mus');
  expect(screen.getByText('High Street, Zürich')).toBeOnTheScreen();
  await beAt(0, 0);
  expect(screen.getByText('1.3 km · High Street, Zürich')).toBeOnTheScreen();
  expect(requests.map((request) => request.text)).toEqual(['Fuel', 'mus', 'mus']);
});

test('the banner shows lanes near their junction, and the loss of GPS beside "Then"', async () => {
  const lanes = [false, true].map((valid) => ({
    indications: [valid ? 'right' : 'straight'],
    valid,
  }));
  routeAnswer.data = madeUpAnswer([
    { through: [[0, 300]] },
    { through: [[50, 300]], modifier: 'right', lanes },
    { through: [[600, 1200]], modifier: 'left' },
  ]);
  await openSheet();
  await type('mus');
  await choose(/^Museum/);
  expect(screen.getByLabelText('Use lane 2 of 2, from the left')).toBeOnTheScreen();
  await pass(4);
  expect(screen.getByText('No GPS: estimated')).toBeOnTheScreen();
  expect(screen.getByLabelText('Then: Turn left onto Road 2.')).toBeOnTheScreen();
});

test('quick typing makes one request, and a late answer is ignored', async () => {
  delaysSec.mu = 3;
  await openSheet();
  await type('m', 0.1);
  await type('mu');
  await type('mi', 5);
  expect(requests.map((request) => request.text)).toEqual(['mu', 'mi']);
  expect(screen.getByText('Mill')).toBeOnTheScreen();
  expect(screen.queryByText('Museum')).toBeNull();
});

test('a route that comes after the sheet was closed is not followed', async () => {
  delaysSec.route = 4;
  const app = await openSheet();
  await type('mus');
  await choose(/^Museum/);
  await press('Close');
  await pass(5);
  expect(requests.at(-1).url).toMatch(/route$/);
  expect(app.guidance.route.get()).toBeNull();
});

test('coordinates and text past the limit are answered without the server', async () => {
  await openSheet();
  await type('a'.repeat(201), 0);
  expect(screen.getByText('Search for at most 200 characters.')).toBeOnTheScreen();
  await pass(1);
  await type('95.0, 9.0');
  expect(screen.getByText(/Latitude comes first/)).toBeOnTheScreen();
  await type('47,0108; 9,0079');
  expect(requests).toEqual([]);
  await choose(/^47.01080, 9.00790/);
  expect(screen.getByText('Turn right onto Road 1')).toBeOnTheScreen();
});

test('a pasted link is read on the phone, however long, and never sent as a search', async () => {
  await openSheet();
  await type('https://maps.example.org/s/Xy12');
  expect(screen.getByText(/This link holds no coordinates/)).toBeOnTheScreen();
  await type(`https://maps.example.org/?q=47.0108,9.0079&session=${'a'.repeat(300)}`);
  expect(screen.getByText('47.01080, 9.00790')).toBeOnTheScreen();
  expect(requests).toEqual([]);
});

test('with a search server but none for routes, nothing is searched', async () => {
  await openSheet({ ...SETTINGS, routingUrl: '', searchUrl: 'http://localhost:2322' });
  await type('mus');
  expect(screen.getByText(OFFLINE)).toBeOnTheScreen();
  expect(requests).toEqual([]);
});

test('no match, no road and a route that ends far short each have their message', async () => {
  await openSheet();
  await type('zoo');
  expect(screen.getByText('No places match')).toBeOnTheScreen();

  const working = routeAnswer;
  routeAnswer = { status: 400, data: { code: 'NoRoute' } };
  await type('m');
  await choose(/^Mill/);
  expect(screen.getByText(/^No road leads there/)).toBeOnTheScreen();

  routeAnswer = working;
  await choose(/^Mountain hut/);
  expect(screen.getByText('The route ends 7.0 km short of Mountain hut.')).toBeOnTheScreen();
  await choose('Go as far as possible');
  expect(screen.getByText('Turn right onto Road 1')).toBeOnTheScreen();
});

test('with no server the sheet leads to Settings, which cleans, refuses and tests addresses', async () => {
  const app = await openSheet({ recycleAnswered: true });
  expect(screen.getByText(OFFLINE)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add a region' })).toBeOnTheScreen();
  expect(field().props.autoFocus).toBe(false);
  await press('Open Settings');

  fireEvent.changeText(screen.getByLabelText('Routing server'), 'http://maps.example.org');
  await press('Test connection');
  expect(screen.getByText(/^Use https:/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('http://maps.example.org')).toBeOnTheScreen();
  expect([app.core.settings.get().routingUrl, requests]).toEqual(['', []]);

  fireEvent.changeText(screen.getByLabelText('Routing server'), ' LocalHost:8002/ ');
  await press('Test connection');
  expect(app.core.settings.get().routingUrl).toBe('http://localhost:8002');
  expect(screen.getByText('Routing works.')).toBeOnTheScreen();
  expect(screen.getByText('Search works.')).toBeOnTheScreen();

  await openTab('Record');
  await press('Navigate');
  expect(screen.queryByText(OFFLINE)).toBeNull();
});

test('on a small phone the banner shrinks to its turn for as long as a notice stands', async () => {
  const { core } = await openSheet();
  await type('mus');
  await choose(/^Museum/);
  const usual = Dimensions.get('window');
  act(() => core.notices.post({ id: 'hot', text: 'The phone is hot', tone: 'warning' }));
  expect(screen.getByLabelText('Guidance')).toBeOnTheScreen();
  act(() => Dimensions.set({ window: { ...usual, width: 320, height: 568 } }));
  const parts = () =>
    ['Guidance', /^Next: /].map((name) => screen.queryAllByLabelText(name).length);
  const crowded = parts();
  act(() => core.notices.withdraw('hot'));
  const alone = parts();
  act(() => Dimensions.set({ window: usual }));
  expect({ crowded, alone }).toEqual({ crowded: [0, 1], alone: [1, 0] });
});
