import { act, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { pass, press, renderApp } from '#test/app';
import { clipRow } from '#test/clips';
import { fakeMaps } from '#test/fakes/react-native-maps';
import { gesture, layOut, MAP_SIZE, openClip, saveClip } from '#test/playback';
import { eastwardTrack, M_PER_DEG } from '#test/tracks';
import { measureLine } from '@/features/guidance/route-line';
import { createStreetMap } from '@/features/regions/street-map';
import { RegionsContext } from '@/features/regions/use-regions';
import { CoreContext } from '@/features/use-core';
import { OnlineContext } from '@/hooks/use-online';
import { systemClock } from '@/utils/clock';
import { createObservable } from '@/utils/observable';
import { atOnce } from '@/utils/pacing';

import { FollowMap } from './follow-map';

const HIDDEN = { includeHiddenElements: true };
const TRACK = eastwardTrack(59, { speedAt: (tSec) => (tSec < 30 ? 10 : 20) });

jest.mock('expo-constants', () => {
  const real = jest.requireActual('expo-constants');
  return {
    ...real,
    __esModule: true,
    default: { ...real.default, expoConfig: { scheme: 'dashcam' } },
  };
});

function setKey(hasAndroidMapsKey) {
  Constants.expoConfig.extra = { hasAndroidMapsKey };
}

async function openTrack(track = TRACK) {
  await saveClip(await renderApp(), clipRow('clip'), { track });
  await openClip();
}

/** Its result shows a fix, on `route` if there is one, and lets a second pass. */
async function mountFollowMap() {
  jest.useFakeTimers();
  const core = { settings: createObservable({ units: 'kmh' }), clock: systemClock };
  const regions = { streets: createObservable(createStreetMap([])) };
  const online = createObservable(true);
  const wrapper = ({ children }) => (
    <CoreContext value={core}>
      <RegionsContext value={regions}>
        <OnlineContext value={online}>{children}</OnlineContext>
      </RegionsContext>
    </CoreContext>
  );
  render(<FollowMap position={null} directions={null} />, { wrapper });
  await layOut(screen.getByLabelText('Map: waiting for GPS'), { width: 200, height: 200 });
  return async (fix, route = null, sec = 1) => {
    const directions = route && {
      status: 'onRoute',
      situation: { kind: 'turn' },
      course: { ...atOnce(measureLine(route)), instructionOffsetsM: [0, 400], pin: route.at(-1) },
      progressM: (fix?.tSec ?? 0) * 10,
      next: { maneuver: 'right', offsetM: 400 },
      distanceM: 400,
    };
    const position = fix && { ...fix, atSec: systemClock.nowSec() };
    screen.rerender(<FollowMap position={position} directions={directions} />);
    await pass(sec, 0.1);
  };
}

const elapsed = () => screen.getByTestId('elapsed');

describe(Platform.OS === 'ios' ? 'on iOS, which needs no key' : 'on Android with a key', () => {
  beforeEach(() => setKey(Platform.OS === 'android'));

  test('the path is one polyline a band, all in view, and the marker points along the heading', async () => {
    await openTrack();
    expect(screen.getAllByTestId('polyline').map(({ props }) => props.strokeColor)).toEqual([
      '#34C759',
      '#FFCC00',
    ]);
    const { longitude, longitudeDelta } = fakeMaps.maps[0].region;
    expect([
      longitude - longitudeDelta / 2 < 0,
      longitude + longitudeDelta / 2 > TRACK[59].lon,
    ]).toEqual([true, true]);
    const faceDeg = parseFloat(screen.getByTestId('car-face').props.style.transform[0].rotate);
    expect([faceDeg, fakeMaps.car.rotationDeg]).toEqual(Platform.OS === 'ios' ? [90, 0] : [0, 90]);
  });

  test('a tap on the path seeks there, and a tap beside it does not', async () => {
    await openTrack();
    act(() => fakeMaps.maps[0].tap({ lat: 20 / M_PER_DEG, lon: 125 / M_PER_DEG }));
    expect(elapsed()).toHaveTextContent('00:12.50');
    act(() => fakeMaps.maps[0].tap({ lat: 200 / M_PER_DEG, lon: 500 / M_PER_DEG }));
    expect(elapsed()).toHaveTextContent('00:12.50');
    expect(fakeMaps.car.coordinate.longitude * M_PER_DEG).toBeCloseTo(125);
  });

  test("a tap on a pin of the path seeks to the pin's place", async () => {
    await openTrack();
    act(() =>
      fakeMaps.markers.find(({ coordinate }) => coordinate.longitude === TRACK[59].lon).tap(),
    );
    expect(elapsed()).toHaveTextContent('00:59.00');
  });

  test('a map that was hidden comes back where it was left', async () => {
    await openTrack();
    const [map] = fakeMaps.maps;
    act(() => map.dragTo({ latitude: 1, longitude: 2, latitudeDelta: 0.01, longitudeDelta: 0.02 }));
    act(() => map.showAgain());
    expect(map.region).toMatchObject({ longitude: 2, longitudeDelta: expect.closeTo(0.02, 6) });
  });

  test('a dragged map stays put, zooms from there, and goes after a marker that leaves it', async () => {
    await openTrack(eastwardTrack(59, { startLon: 179.9999 }));
    const [map] = fakeMaps.maps;
    const sides = screen
      .getAllByTestId('polyline')
      .map(({ props }) => new Set(props.coordinates.map(({ longitude }) => Math.sign(longitude))));
    expect(sides).toEqual([new Set([1]), new Set([-1])]);
    act(() =>
      map.dragTo({ latitude: 0, longitude: 179.9999, latitudeDelta: 0.001, longitudeDelta: 0.002 }),
    );
    expect(map.animations).toBe(0);
    await press('Zoom in on the map');
    expect(map.region.longitudeDelta).toBeCloseTo(0.001, 6);
    await press('Forward 10 seconds');
    expect(map.region.longitude).toBeCloseTo(fakeMaps.car.coordinate.longitude, 6);
    expect(map.region.longitude).toBeLessThan(0);
    await press('Fit the map');
    expect(map.region.longitudeDelta * M_PER_DEG).toBeGreaterThan(590);
  });

  test("Record's map moves with the car between fixes, heading up, and no trail covers a route", async () => {
    const show = await mountFollowMap();
    expect([screen.getByText('Waiting for GPS'), fakeMaps.maps]).toEqual([expect.anything(), []]);
    const lines = () => screen.getAllByTestId('polyline').map(({ props }) => props.strokeColor);
    const carM = () => fakeMaps.car.coordinate.longitude * M_PER_DEG;
    for (const fix of TRACK.slice(0, 3)) await show(fix);
    expect(lines()).toEqual(['#5F5F66']);

    await show(TRACK[3], TRACK, 0.5);
    const [map] = fakeMaps.maps;
    expect([lines(), carM(), fakeMaps.car.rotationDeg]).toEqual([
      ['#0088FF'],
      expect.closeTo(35, -0.3),
      0,
    ]);
    // 280 m of road take the 152 points above the car, which is 52 points below the middle.
    const mPerPx = 280 / 152;
    expect(map.camera).toMatchObject({
      heading: expect.closeTo(90),
      zoom: expect.closeTo(Math.log2((360 * M_PER_DEG) / 256 / mPerPx)),
      altitude: expect.closeTo(200 * mPerPx * 1.866, 0),
    });
    expect(map.camera.center.longitude * M_PER_DEG - carM()).toBeCloseTo(52 * mPerPx, 0);

    await show(null, TRACK);
    expect(screen.getByText('Waiting for GPS')).toBeVisible();
    expect([fakeMaps.maps, fakeMaps.car]).toEqual([[map], undefined]);
  });
});

if (Platform.OS === 'android') {
  describe('on Android without a key', () => {
    beforeEach(() => setKey(false));

    test('Clip detail draws the path itself, and a tap on it moves the marker there', async () => {
      await openTrack();
      expect(fakeMaps.maps).toEqual([]);
      for (const color of ['green', 'yellow'])
        expect(screen.getByTestId(`line-${color}`, HIDDEN)).toBeTruthy();
      await gesture('map-tap', Array(2).fill({ x: 200, y: MAP_SIZE.height / 2 + 10 }));
      expect(elapsed()).toHaveTextContent(/^00:4\d/);
      expect(screen.getByTestId('car-marker').props.style[1].transform).toEqual([
        { translateX: expect.closeTo(200) },
        { translateY: MAP_SIZE.height / 2 },
        { rotate: '90deg' },
      ]);
    });

    test("History's map and Record's do too", async () => {
      await openTrack();
      await press('Back');
      await press('Map', 'radio');
      await layOut(screen.getByLabelText('Map of where clips start'), MAP_SIZE);
      expect(screen.getByRole('button', { name: 'Clip of Sat 14 Mar 2026, 14:03' })).toBeVisible();
      screen.unmount();

      const show = await mountFollowMap();
      await show(TRACK[3], TRACK, 0.1);
      const drawn = () => screen.getByTestId('line-blue', HIDDEN).props.d;
      const slidPx = () =>
        screen.getByTestId('map-drawing', HIDDEN).props.style[1].transform[1].translateY;
      const [path, startPx] = [drawn(), slidPx()];
      await pass(0.8, 0.1);
      expect([drawn(), slidPx() - startPx]).toEqual([path, expect.closeTo(4.3, 0)]);
      expect(screen.getByTestId('car-marker').props.style[1].transform).toEqual([
        { translateX: expect.closeTo(100) },
        { translateY: expect.closeTo(152) },
        { rotate: '0deg' },
      ]);
      expect(fakeMaps.maps).toEqual([]);
    });
  });
}
