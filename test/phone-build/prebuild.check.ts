import { IOSConfig, XML } from 'expo/config-plugins';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import * as plist from 'simple-plist';

import { autolinking, runTool, syntaxErrors } from './programs';
import { ROOT } from '../../scripts/lib/paths';

const MAPS_KEY_NAME = 'com.google.android.geo.API_KEY';
const MAIN = 'android/app/src/main';

const copies = [];
afterAll(() => copies.forEach((folder) => rmSync(folder, { recursive: true })));

/** Generates the native projects in a copy, so that a builder's own ios/ and android/ stay. */
async function prebuild(platform, env) {
  const cwd = mkdtempSync(join(tmpdir(), 'dashcam-prebuild-'));
  copies.push(cwd);
  for (const part of ['app.config.ts', 'package.json', 'plugins', 'assets', 'modules']) {
    cpSync(join(ROOT, part), join(cwd, part), { recursive: true });
  }
  symlinkSync(join(ROOT, 'node_modules'), join(cwd, 'node_modules'));
  runTool('expo', ['prebuild', '--no-install', '--platform', platform], { cwd, env });
  const { manifest } = await XML.readXMLAsync({ path: join(cwd, MAIN, 'AndroidManifest.xml') });
  const application = manifest.application[0];
  return {
    cwd,
    manifest,
    application,
    mapsKey: application['meta-data'].find(({ $ }) => $['android:name'] === MAPS_KEY_NAME)?.$[
      'android:value'
    ],
    extra: JSON.parse(runTool('expo', ['config', '--type', 'public', '--json'], { cwd, env }))
      .extra,
  };
}

let build;
beforeAll(async () => {
  build = await prebuild('all');
});

describe('iOS', () => {
  let info;
  beforeAll(() => {
    info = plist.readFileSync(IOSConfig.Paths.getInfoPlistPath(build.cwd));
  });

  test('has a usage text for each permission that the app asks for, and no other', () => {
    const texts = Object.entries(info).filter(([key]) => key.endsWith('UsageDescription'));
    expect(Object.fromEntries(texts)).toEqual({
      NSCameraUsageDescription: expect.stringMatching(/records the road/),
      NSMicrophoneUsageDescription: expect.stringMatching(/while Audio is on/),
      NSLocationWhenInUseUsageDescription: expect.stringMatching(/position and speed/),
      NSPhotoLibraryAddUsageDescription: expect.stringMatching(/that you export/),
      NSLocalNetworkUsageDescription: expect.stringMatching(/your own computer/),
    });
  });

  test('runs in the background for location and the voice alone, and claims no entitlement', () => {
    expect(info.UIBackgroundModes.toSorted()).toEqual(['audio', 'location']);
    expect(plist.readFileSync(IOSConfig.Entitlements.getEntitlementsPath(build.cwd))).toEqual({});
  });

  test('allows plain HTTP on the local network only', () => {
    expect(info.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });

  test('turns all four ways, and uses the scene life cycle', () => {
    expect(new Set(info.UISupportedInterfaceOrientations).size).toBe(4);
    expect(JSON.stringify(info.UIApplicationSceneManifest)).toContain('EXExpoAppSceneDelegate');
  });

  test('does not open its clips to the Files app, where protection would not hold', () => {
    expect(info).not.toHaveProperty('UIFileSharingEnabled');
  });
});

describe('Android', () => {
  const permissionsOf = (manifest) => (manifest['uses-permission'] ?? []).map(({ $ }) => $);
  const nameOf = (entry) => entry['android:name'].replace('android.permission.', '');

  /** The manifests of the linked npm libraries and local modules, which Gradle merges in. */
  function libraryManifests() {
    const { modules } = autolinking('resolve', '--platform', 'android');
    const { dependencies } = autolinking('react-native-config', '--platform', 'android');
    const paths = [
      ...modules.flatMap(({ projects = [] }) => projects.map(({ sourceDir }) => sourceDir)),
      ...Object.values(dependencies).map(({ platforms }) => platforms.android.sourceDir),
    ].map((folder) => join(folder, 'src/main/AndroidManifest.xml'));
    return Promise.all(
      paths.filter(existsSync).map(async (path) => (await XML.readXMLAsync({ path })).manifest),
    );
  }

  test('has each permission that it needs and no other, with its libraries’ own merged in', async () => {
    const entries = [build.manifest, ...(await libraryManifests())].flatMap(permissionsOf);
    const merged = new Set(entries.map(nameOf));
    for (const entry of permissionsOf(build.manifest)) {
      if (entry['tools:node'] === 'remove') merged.delete(nameOf(entry));
    }
    expect([...merged].sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'HIGH_SAMPLING_RATE_SENSORS',
      'INTERNET',
      'RECEIVE_BOOT_COMPLETED',
      'RECORD_AUDIO',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('asks for storage only on the versions whose album needs it', () => {
    const entry = permissionsOf(build.manifest).find(
      (one) => nameOf(one) === 'WRITE_EXTERNAL_STORAGE',
    );
    expect(entry['android:maxSdkVersion']).toBe('32');
  });

  test('has one foreground service, for location', async () => {
    const types = [build.manifest, ...(await libraryManifests())]
      .flatMap((manifest) => manifest.application?.[0].service ?? [])
      .flatMap(({ $ }) => $['android:foregroundServiceType'] ?? []);
    expect(types).toEqual(['location']);
  });

  test('needs SDK 26', () => {
    expect(readFileSync(join(build.cwd, 'android/gradle.properties'), 'utf8')).toMatch(
      /^android\.minSdkVersion=26$/m,
    );
  });

  test('may reach a routing server over plain HTTP, and turns all four ways', () => {
    expect(build.application.$['android:usesCleartextTraffic']).toBe('true');
    expect(build.application.activity[0].$['android:screenOrientation']).toBe('fullUser');
  });

  test('keeps everything out of cloud backups and device transfers', async () => {
    expect(build.application.$['android:allowBackup']).toBe('false');
    const resource = build.application.$['android:dataExtractionRules'].replace('@', '');
    const rules = await XML.readXMLAsync({ path: join(build.cwd, MAIN, `res/${resource}.xml`) });
    const exclude = ['root', 'file', 'database', 'sharedpref', 'external'].map((domain) => ({
      $: { domain, path: '.' },
    }));
    expect(rules['data-extraction-rules']).toEqual({
      'cloud-backup': [{ exclude }],
      'device-transfer': [{ exclude }],
    });
  });

  test.each(['ic_launcher', 'shortcut_record'])('has the adaptive icon %s', (name) => {
    expect(existsSync(join(build.cwd, MAIN, `res/mipmap-anydpi-v26/${name}.xml`))).toBe(true);
  });

  test('keeps the quick action in its activity’s intent current, also when generated twice', () => {
    runTool('expo', ['prebuild', '--no-install', '--no-clean', '--platform', 'android'], {
      cwd: build.cwd,
    });
    const activity = readFileSync(
      join(build.cwd, MAIN, 'java/app/dashcam/recorder/MainActivity.kt'),
      'utf8',
    );
    expect(activity.match(/setIntent\(intent\)|removeExtra\("shortcut_data"\)/g)).toHaveLength(2);
    expect(syntaxErrors('kotlin', activity)).toEqual([]);
  });

  test('has no Maps key unless one is given', () => {
    expect(build.mapsKey).toBeUndefined();
    expect(build.extra.hasAndroidMapsKey).toBe(false);
  });

  test('takes the Maps key and the app id from the environment', async () => {
    const keyed = await prebuild('android', {
      GOOGLE_MAPS_ANDROID_KEY: 'test-key',
      DASHCAM_APP_ID: 'org.example.dashcam',
    });
    expect(keyed.mapsKey).toBe('test-key');
    expect(keyed.extra.hasAndroidMapsKey).toBe(true);
    expect(readFileSync(join(keyed.cwd, 'android/app/build.gradle'), 'utf8')).toContain(
      "applicationId 'org.example.dashcam'",
    );
  });
});

test('a setting leaves the route engine out of both projects', async () => {
  const { cwd } = await prebuild('all', { DASHCAM_ROUTE_ENGINE: 'off' });
  const linking = (folder) =>
    ['ios/Podfile', 'android/settings.gradle'].map((file) =>
      readFileSync(join(folder, file), 'utf8'),
    );
  const [podfile, settings] = linking(cwd);
  expect(podfile).toContain("use_expo_modules!(exclude: ['route-engine'])");
  expect(settings).toContain("exclude = ['route-engine']\nexpoAutolinking.useExpoModules()");
  expect(linking(build.cwd).join()).not.toContain('route-engine');

  // Both hand that list to this command.
  const { modules } = autolinking('resolve', '--platform', 'apple', '--exclude', 'route-engine');
  const linked = modules.map(({ packageName }) => packageName);
  expect([linked.includes('phone-state'), linked.includes('route-engine')]).toEqual([true, false]);
});
