import { dragZoom, pinchZoom, UNZOOMED } from './picture-zoom';

const SIZE = { width: 400, height: 200 };

test('the point under the fingers stays there through two pinches', () => {
  const focus = { x: 300, y: 50 };
  const zoom = pinchZoom(pinchZoom(UNZOOMED, SIZE, 2, focus), SIZE, 2, focus);
  expect([200 + 100 * zoom.scale + zoom.x, 100 - 50 * zoom.scale + zoom.y]).toEqual([300, 50]);
});

test('the picture always covers its frame', () => {
  const zoom = pinchZoom(UNZOOMED, SIZE, 100, { x: 200, y: 100 });
  expect(dragZoom(zoom, SIZE, 9999, -9999)).toEqual({ scale: 8, x: 1400, y: -700 });
  expect(pinchZoom(zoom, SIZE, 0.01, { x: 0, y: 0 })).toEqual({
    scale: 1,
    x: expect.closeTo(0),
    y: expect.closeTo(0),
  });
});

test('an upright picture in a wide frame cannot be dragged out of sight', () => {
  const framing = { ...SIZE, aspect: 0.5 };
  const corner = { x: 0, y: 0 };
  expect(dragZoom(pinchZoom(UNZOOMED, framing, 3, corner), framing, 9999, 9999)).toEqual({
    scale: 3,
    x: 0,
    y: 200,
  });
  expect(dragZoom(pinchZoom(UNZOOMED, framing, 8, corner), framing, -9999, 0).x).toBe(-200);
});
