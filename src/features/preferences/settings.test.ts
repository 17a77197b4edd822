import { loadSettings } from './settings';

const DEFAULTS = {
  resolution: 'medium',
  audio: false,
  stabilization: false,
  clipMinutes: 5,
  autoStartOnLaunch: false,
  autoResume: true,
  speedAlert: false,
  toleranceKmh: 5,
  units: 'kmh',
  recycle: false,
  recycleAnswered: false,
  capGB: 8,
  minFreeGB: 2,
  unchosenLimits: [],
  showMap: true,
  largeMap: false,
  rotationLock: false,
  routingUrl: '',
  searchUrl: '',
  voiceMuted: false,
};

/** Differs from the default in every field that the driver sets. */
const CHOSEN = {
  resolution: 'high',
  audio: true,
  stabilization: true,
  clipMinutes: 60,
  autoStartOnLaunch: true,
  autoResume: false,
  speedAlert: true,
  toleranceKmh: 0,
  units: 'mph',
  recycle: true,
  recycleAnswered: true,
  capGB: 64,
  minFreeGB: 10,
  unchosenLimits: [],
  showMap: false,
  largeMap: true,
  rotationLock: true,
  routingUrl: 'http://192.168.1.4:8002',
  searchUrl: 'http://192.168.1.4:2322',
  voiceMuted: true,
};

/** A limit that has fallen back is marked as none of the driver's choosing. */
const withDefault = (field) => ({
  ...CHOSEN,
  unchosenLimits: field.endsWith('GB') ? [field] : [],
  [field]: DEFAULTS[field],
});

function storageWith(text) {
  const storage = {
    getItem: async () => text,
    setItem: async (_key, value) => void (text = value),
  };
  return storage;
}

async function load(storage, units = 'kmh') {
  const damage = jest.fn();
  return { settings: await loadSettings(storage, units, damage), damage };
}

test.each(['kmh', 'mph'])('a fresh install has the defaults, in the region’s %s', async (units) => {
  const { settings, damage } = await load(storageWith(null), units);
  expect(settings.get()).toEqual({ ...DEFAULTS, units });
  expect(damage).not.toHaveBeenCalled();
});

test('every choice is there after a restart', async () => {
  const storage = storageWith(null);
  await (await load(storage)).settings.update(CHOSEN);
  expect((await load(storage)).settings.get()).toEqual(CHOSEN);
});

test.each(Object.keys(DEFAULTS))('a damaged or missing %s falls back alone', async (field) => {
  for (const damaged of [undefined, null, [], { on: true }, -1]) {
    const { settings } = await load(storageWith(JSON.stringify({ ...CHOSEN, [field]: damaged })));
    expect(settings.get()).toEqual(withDefault(field));
  }
});

test.each([
  ['resolution', 'ultra'],
  ['audio', 'true'],
  ['clipMinutes', 2],
  ['clipMinutes', '10'],
  ['toleranceKmh', 21],
  ['units', 'knots'],
  ['capGB', 0],
  ['capGB', 65],
  ['minFreeGB', 0.5],
  ['minFreeGB', 11],
])('a %s of %j is refused', async (field, value) => {
  const { settings } = await load(storageWith(JSON.stringify({ ...CHOSEN, [field]: value })));
  expect(settings.get()).toEqual(withDefault(field));
});

test('a lost limit stays unchosen through other changes and restarts, until it is set', async () => {
  const storage = storageWith(JSON.stringify({ ...CHOSEN, capGB: 'x' }));
  await (await load(storage)).settings.update({ audio: false });
  const { settings } = await load(storage);
  expect(settings.get()).toMatchObject({ capGB: 8, unchosenLimits: ['capGB'] });
  await settings.update({ capGB: 8 });
  expect((await load(storage)).settings.get().unchosenLimits).toEqual([]);
});

test.each(['null', '7', '"text"', '[1]', '{"retired":1}'])(
  '%s gives the defaults',
  async (text) => {
    expect((await load(storageWith(text))).settings.get()).toEqual(DEFAULTS);
  },
);

test.each([
  ['cut short', storageWith('{"resolution":"hi')],
  ['unreadable', { getItem: () => Promise.reject(new Error('disk I/O error')) }],
])('settings that are %s give the defaults, and are reported', async (_, storage) => {
  const { settings, damage } = await load(storage);
  expect(settings.get()).toEqual(DEFAULTS);
  expect(damage).toHaveBeenCalledTimes(1);
});

test('a change that cannot be stored still applies, rejects, and is stored with the next', async () => {
  const storage = storageWith(null);
  jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('disk full'));
  const { settings } = await load(storage);

  await expect(settings.update({ audio: true })).rejects.toThrow('disk full');
  expect(settings.get().audio).toBe(true);

  await settings.update({ capGB: 3 });
  expect((await load(storage)).settings.get()).toMatchObject({ audio: true, capGB: 3 });
});
