import { addClip, clipsOf, MB, noticesOf } from '#test/rig';
import { startRig } from '@/dev/virtual/rig';
import { createVirtualDisk } from '@/dev/virtual/virtual-disk';

import { askAboutRecycling } from './recycling-question';

const FULL = 'Storage full — unprotect or delete clips.';
const RECYCLING = { recycle: true, capGB: 8, minFreeGB: 2 };

async function phoneWith(freeMB, clips, settings) {
  const rig = await startRig({ disk: createVirtualDisk(), settings });
  await rig.recovered;
  for (const [index, row] of clips.entries()) await addClip(rig, `old ${index}`, row);
  rig.setFree = async (megabytes) =>
    void (rig.disk.capacityBytes += megabytes * MB - (await rig.disk.freeBytes()));
  await rig.setFree(freeMB);
  rig.notice = () => rig.core.notices.standing.get()[0];
  rig.kind = () => rig.recording.status.get().kind;
  rig.oldCount = async () => (await clipsOf(rig)).filter(({ id }) => id.startsWith('old')).length;
  return rig;
}

async function record(rig, sec = 0) {
  await rig.recording.start();
  await rig.clock.advance(sec);
}

const good = { megabytes: 400 };

describe('low space', () => {
  test('is heard when it comes, near the end, and on the next trip', async () => {
    const rig = await phoneWith(50_000, []);
    await record(rig, 5);
    await rig.setFree(700);
    await rig.clock.advance(10);
    expect(rig.notice()).toMatchObject({
      urgency: 'urgent',
      text: expect.stringContaining('room for about 3 min'),
    });
    rig.core.notices.withdraw(rig.notice().id);
    await rig.clock.advance(60);
    expect([rig.alarms, noticesOf(rig)]).toEqual([['warning'], []]);
    await rig.clock.advance(30);
    expect(rig.alarms).toEqual(['warning', 'warning']);

    await rig.recording.stop();
    expect(noticesOf(rig)).toEqual([]);
    await record(rig, 1);
    expect(rig.alarms).toHaveLength(3);
  });

  test('ends when room is made', async () => {
    const rig = await phoneWith(900, []);
    await record(rig, 1);
    expect(noticesOf(rig)).toHaveLength(1);
    await rig.setFree(5000);
    await rig.clock.advance(10);
    expect(noticesOf(rig)).toEqual([]);
  });

  test('in a cap that protected clips fill is one tap from a higher cap', async () => {
    const rig = await phoneWith(55_000, [{ megabytes: 6600, protected: true }], RECYCLING);
    await record(rig, 1);
    expect(rig.notice()).toMatchObject({
      text: 'Storage is nearly full. Protected clips take 6.6 GB of the 8 GB cap.',
      action: { label: 'Raise cap to 14 GB' },
    });
    rig.notice().action.run();
    await rig.clock.advance(0);
    expect([rig.core.settings.get().capGB, noticesOf(rig)]).toEqual([14, []]);
  });
});

describe('storage full', () => {
  test.each([
    [
      'a damaged clip',
      [
        800,
        [{ megabytes: 2500, state: 'corrupt' }, ...Array(3).fill({ megabytes: 50 })],
        RECYCLING,
      ],
      'Only 800 MB is free. Damaged clips take 2.5 GB.',
      'Open History',
    ],
    [
      'protected clips past the cap',
      [55_000, [good, { megabytes: 8400, protected: true }, good, good], RECYCLING],
      'Protected clips take 8.4 GB of the 8 GB cap.',
      'Raise cap to 17 GB',
    ],
    [
      'a minimum that the phone cannot keep',
      [1800, [], RECYCLING],
      'Only 1.8 GB is free. Recycling cannot keep 2 GB free.',
      'Keep 1 GB free',
    ],
    [
      'even the lowest minimum',
      [900, [], { ...RECYCLING, minFreeGB: 1 }],
      'Only 900 MB is free. Recycling cannot keep 1 GB free.',
      'Turn recycling off',
    ],
    [
      'clips, with recycling off',
      [400, Array(10).fill(good), {}],
      'Only 400 MB is free. Clips take 4 GB, and recycling is off.',
      'Set up recycling',
    ],
    [
      'other apps',
      [300, [{ megabytes: 20 }], {}],
      'Only 300 MB is free. Other apps and files fill the phone, so make room there.',
      'Try again',
    ],
  ])(
    'for %s deletes nothing, and names the cause and the way back',
    async (_, phone, cause, label) => {
      const rig = await phoneWith(...phone);
      await record(rig, 30);
      expect([rig.kind(), await rig.oldCount(), rig.alarms]).toEqual([
        'idle',
        phone[1].length,
        ['stopped'],
      ]);
      expect(rig.notice()).toMatchObject({
        text: `${FULL} ${cause}`,
        urgency: 'urgent',
        action: { label },
      });

      if (!/Raise|Keep|Turn/.test(label)) return;
      rig.notice().action.run();
      await rig.clock.advance(11);
      expect(rig.kind()).toBe('recording');
      expect(noticesOf(rig).join()).not.toContain(FULL);
    },
  );

  test('clears itself, in silence, and offers to record', async () => {
    const rig = await phoneWith(400, []);
    await record(rig, 1);
    await rig.setFree(5000);
    await rig.clock.advance(10);
    expect([noticesOf(rig), rig.alarms]).toEqual([
      ['Not recording. There was no room, but now there is.'],
      ['stopped'],
    ]);
    rig.notice().action.run();
    await rig.clock.advance(1);
    expect([rig.kind(), noticesOf(rig)]).toEqual(['recording', []]);
  });

  test('is heard at each refused start', async () => {
    const rig = await phoneWith(400, []);
    await record(rig, 1);
    await record(rig, 1);
    expect(rig.alarms).toEqual(['stopped', 'stopped']);
  });
});

describe('the question', () => {
  async function asked(...phone) {
    const rig = await phoneWith(...phone);
    askAboutRecycling(rig.core);
    await rig.clock.advance(0);
    return rig;
  }

  test.each([
    [100_000, 0, '32 GB (8.9 h of driving), or when under 2 GB'],
    [9000, 0, '4 GB (67 min of driving), or when under 1 GB'],
    [1800, 0, '1 GB (17 min of driving), or when under 1 GB'],
    [1500, 1000, '1 GB (17 min of driving), or when under 1 GB'],
    [20_000, 40_000, '41 GB (11.4 h of driving), or when under 2 GB'],
  ])(
    'with %i MB free and %i MB of clips names both limits, and costs nothing',
    async (free, stored, limits) => {
      const rig = await asked(free, Array(stored / 500).fill({ megabytes: 500 }));
      expect(noticesOf(rig)).toEqual([
        `Recycle the oldest clips past ${limits} is free? Protected clips always stay.`,
      ]);
      await record(rig, 5);
      rig.core.notices.standing
        .get()
        .find(({ decline }) => decline)
        .action.run();
      await rig.clock.advance(60);
      expect([rig.kind(), await rig.oldCount()]).toEqual(['recording', stored / 500]);
      expect(rig.core.settings.get()).toMatchObject({ recycle: true, capGB: parseInt(limits) });
      expect(noticesOf(rig).join()).not.toContain('Recycle the');
    },
  );

  test('says what would go, and just that goes', async () => {
    const rig = await asked(700, Array(10).fill(good));
    expect(rig.notice().text).toMatch(
      'Recording will delete 3 unprotected clips (1.2 GB), the latest from 3 Jan 2027, 08:00.',
    );
    rig.notice().action.run();
    await record(rig, 1);
    expect(await rig.oldCount()).toBe(7);
  });

  test('waits while no limits would let the phone record', async () => {
    const rig = await asked(900, []);
    expect(noticesOf(rig)).toEqual([]);
    await rig.setFree(9000);
    rig.foreground.set(false);
    rig.foreground.set(true);
    await rig.clock.advance(0);
    expect(rig.notice().decline.label).toBe('Keep all');
  });

  test('a damaged cap deletes nothing, and is asked for again', async () => {
    const rig = await asked(50_000, Array(30).fill(good), { ...RECYCLING, capGB: 'many' });
    await record(rig, 20);
    expect([await rig.oldCount(), rig.notice().text]).toEqual([
      30,
      expect.stringMatching(/^Your storage cap could not be read/),
    ]);
    await rig.core.settings.update({ capGB: 10 });
    await rig.clock.advance(0);
    expect([await rig.oldCount(), noticesOf(rig)]).toEqual([25, []]);
  });
});
