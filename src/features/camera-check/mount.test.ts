import { adviceFor, tiltOf } from './mount';

/** What a phone reads that is turned clockwise from upright, with its camera looking down. */
function reading(turnedDeg, downDeg) {
  const [turn, down] = [turnedDeg, downDeg].map((deg) => (deg * Math.PI) / 180);
  const inPlane = 9.81 * Math.cos(down);
  return { x: -inPlane * Math.sin(turn), y: inPlane * Math.cos(turn), z: 9.81 * Math.sin(down) };
}

test.each([0, 90, 180, 270])('a mount at %i° is measured from its own upright', (mountDeg) => {
  for (const rollDeg of [-30, -4, 0, 7])
    expect(tiltOf(reading(mountDeg + rollDeg, 9))).toEqual({
      rollDeg,
      downDeg: 9,
      sideways: mountDeg % 180 === 90,
    });
});

test.each([
  [90, 0, true, 'The phone is level.'],
  [2, 10, true, 'The phone is level. Sideways, it sees more of the road.'],
  [98, 0, false, 'Turn the phone 8° anticlockwise.'],
  [265, 0, false, 'Turn the phone 5° clockwise.'],
  [98, 20, false, 'Aim the camera higher. It looks 20° down.'],
  [90, -15, false, 'Aim the camera lower. It looks 15° up.'],
  [0, 90, false, 'Aim the camera higher. It looks 90° down.'],
])('turned %i° and looking %i° down', (turnedDeg, downDeg, level, text) => {
  expect(adviceFor(tiltOf(reading(turnedDeg, downDeg)))).toEqual({ level, text });
});

test('without a sensor, nothing is called level', () => {
  expect(adviceFor(null)).toEqual({ level: false, text: expect.stringContaining('horizon') });
});

test('a car that pulls away is not taken for a camera that looks up', () => {
  expect(adviceFor(tiltOf(reading(90, -10)), 4).text).toMatch(/^Park/);
});
