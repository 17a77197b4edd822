import { score } from './score';

const HEADER = 'file,x1,y1,x2,y2,limit,unit\n';
const round = (value: number, confidence = 0.9) => ({ value, shape: 'round' as const, confidence });

test('a label is matched once, and a wrong number is both wrong and missed', () => {
  const labels = `${HEADER}set/a.jpg,0,0,9,9,50,kmh\nset/a.jpg,0,0,9,9,80,kmh\nset/b.jpg,,,,,,\n`;
  const readings = { 'a.jpg': [round(50), round(50), round(30)], 'b.jpg': [round(60)] };
  expect(score(labels, readings)).toEqual({
    right: 1,
    wrong: 3,
    missed: 1,
    precision: 0.25,
    recall: 0.5,
  });
});

test('readings count from a confidence of 0.8', () => {
  const labels = `${HEADER}a.jpg,0,0,9,9,50,kmh\nb.jpg,0,0,9,9,50,kmh\n`;
  const readings = { 'a.jpg': [round(50, 0.8)], 'b.jpg': [round(50, 0.79)] };
  expect(score(labels, readings)).toMatchObject({ right: 1, wrong: 0, missed: 1 });
});

test('the right number on the wrong shape is wrong', () => {
  const labels = `${HEADER}a.jpg,0,0,9,9,50,mph\n`;
  expect(score(labels, { 'a.jpg': [round(50)] })).toMatchObject({ right: 0, wrong: 1 });
});

test('a frame with an unreadable sign is skipped whole', () => {
  const labels = `${HEADER}a.jpg,0,0,9,9,-1,\na.jpg,0,0,9,9,50,kmh\n`;
  expect(score(labels, { 'a.jpg': [round(20)] })).toMatchObject({ right: 0, wrong: 0, missed: 0 });
});
