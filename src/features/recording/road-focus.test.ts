import { drive, fixAt, noticesOf, rolling } from '#test/rig';

async function focusing(holdFocus = async () => {}) {
  const moments = [];
  const rig = await rolling({
    devices: ({ camera, clock }) => ({
      camera: { ...camera, holdFocus: () => holdFocus(moments.push(clock.nowSec())) },
    }),
  });
  return { rig, moments };
}

test('the focus is not held while the car stands, as the phone may be in a hand', async () => {
  const { rig, moments } = await focusing();
  for (let second = 0; second < 20; second++) {
    await rig.clock.advance(1);
    rig.fixes.emit(fixAt(rig.clock.nowSec(), { lat: 47, speedMps: 0 }));
  }
  expect(moments).toEqual([]);
});

test('on the move it is held, renewed every two minutes, and set again after a break', async () => {
  const { rig, moments } = await focusing();
  await drive(rig, 130);
  expect(moments).toEqual([1, 121]);
  rig.foreground.set(false);
  await drive(rig, 5);
  rig.foreground.set(true);
  await drive(rig, 10);
  expect(moments).toHaveLength(3);
});

test('a failure is tried again soon, told at the third, and withdrawn on success', async () => {
  const { rig, moments } = await focusing(async (count) => {
    if (count <= 3) throw new Error('The metering operation has timeouted!');
  });
  await drive(rig, 20);
  expect(noticesOf(rig)).toEqual([]);
  await drive(rig, 100);
  expect(moments).toEqual([1, 11, 21]);
  expect(noticesOf(rig)).toEqual([expect.stringMatching(/^The focus cannot be held/)]);
  await drive(rig, 30);
  expect(noticesOf(rig)).toEqual([]);
});
