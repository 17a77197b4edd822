import {
  bytesText,
  distanceText,
  gText,
  speedText,
  timerText,
  utcOffsetText,
  wallTime,
} from './format';

test('an unknown speed is a dash, never zero', () => {
  expect(speedText('kmh', null)).toBe('– km/h');
  expect(speedText('kmh', 0)).toBe('0 km/h');
  expect(speedText('mph', 26.8224)).toBe('60 mph');
});

test('a distance changes unit where rounding would show 1000', () => {
  expect([999.4, 999.6, 123_400].map((m) => distanceText('kmh', m))).toEqual([
    '999 m',
    '1.0 km',
    '123 km',
  ]);
  expect([100, 1609.344].map((m) => distanceText('mph', m))).toEqual(['328 ft', '1.0 mi']);
});

test('timers, forces and sizes', () => {
  expect([-1, 59.9, 3725].map(timerText)).toEqual(['00:00', '00:59', '1:02:05']);
  expect([-0.001, -0.456, 0.2].map(gText)).toEqual(['0.00', '−0.46', '+0.20']);
  expect([4e8, 8e9, 1.25e10].map(bytesText)).toEqual(['400 MB', '8 GB', '12.5 GB']);
});

test('a time is shown in the offset that it was recorded in', () => {
  expect(wallTime(Date.UTC(2027, 0, 5, 3, 20), -210).format('YYYY-MM-DD HH:mm')).toBe(
    '2027-01-04 23:50',
  );
  expect([-210, 0, 345].map(utcOffsetText)).toEqual(['UTC-03:30', 'UTC+00:00', 'UTC+05:45']);
});
