import { act, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { pass, press, renderApp } from '#test/app';
import { clipRow } from '#test/clips';
import { fakeMaps } from '#test/fakes/react-native-maps';
import { gesture, layOut, MAP_SIZE, openClip, saveClip } from '#test/playback';
import { eastwardTrack, M_PER_DEG } from '#test/tracks';
import { CoreContext } from '@/features/use-core';
import { createObservable } from '@/utils/observable';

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

async function mountFollowMap() {
  jest.useFakeTimers();
  const core = { settings: createObservable({ units: 'kmh' }) };
  const wrapper = ({ children }) => (
    <GestureHandlerRootView>
      <CoreContext value={core}>{children}</CoreContext>
    </GestureHandlerRootView>
  );
  render(<FollowMap position={null} route={null} />, { wrapper });
  await layOut(screen.getByLabelText('Map: waiting for GPS'), { width: 200, height: 200 });
  return (fix, route = null) =>
    screen.rerender(<FollowMap position={fix && { ...fix, atSec: fix.tSec }} route={route} />);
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

  test("Record's map follows the car with a trail and the near part of a long route", async () => {
    const show = await mountFollowMap();
    expect([screen.getByText('Waiting for GPS'), fakeMaps.maps]).toEqual([expect.anything(), []]);
    const route = eastwardTrack(199_999);
    for (const fix of route.slice(5000, 5010)) show(fix, route);
    await pass(0.1);
    const [map] = fakeMaps.maps;
    expect([map.region.longitude, fakeMaps.car.coordinate.longitude]).toEqual([
      route[5009].lon,
      route[5009].lon,
    ]);
    expect(map.props).toMatchObject({ scrollEnabled: false, zoomEnabled: false });
    const [near, trail] = screen
      .getAllByTestId('polyline')
      .map(({ props }) => props.coordinates.length);
    expect([near < 250, trail]).toEqual([true, 10]);

    show(null, route);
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
      show(TRACK[3], TRACK);
      expect(screen.getByTestId('line-blue', HIDDEN)).toBeTruthy();
      expect(screen.getByTestId('car-marker').props.style[1].transform[0]).toEqual({
        translateX: 100,
      });
      expect(fakeMaps.maps).toEqual([]);
    });
  });
}
