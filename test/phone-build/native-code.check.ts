import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { autolinking, runTool, syntaxErrors } from './programs';
import { ROOT } from '../../scripts/lib/paths';

const MODULES = ['ffmpeg-runner', 'phone-state', 'route-engine'];
const PATCHED_MAP =
  'node_modules/react-native-maps/android/src/main/java/com/rnmaps/maps/MapView.java';
const PATCHED_SPEECH =
  'node_modules/expo-speech/android/src/main/java/expo/modules/speech/SpeechModule.kt';
const PATCHED =
  'node_modules/react-native-vision-camera/ios/Hybrid Objects/Outputs/HybridCameraVideoOutput.swift';

const read = (path) => readFileSync(join(ROOT, path), 'utf8');

const sourcesOf = (name, extension) =>
  readdirSync(join(ROOT, 'modules', name), { recursive: true })
    .filter((path) => path.endsWith(extension) && !path.startsWith('android/build/'))
    .map((path) => join('modules', name, path));

describe('autolinking', () => {
  let apple, android;
  beforeAll(() => {
    apple = autolinking('resolve', '--platform', 'apple').modules;
    android = autolinking('resolve', '--platform', 'android').modules;
  });

  test.each(MODULES)('finds %s on iOS, and each class that it names exists', (name) => {
    const linked = apple.find(({ packageName }) => packageName === name);
    expect(linked.pods).toHaveLength(1);
    expect(linked.modules).toHaveLength(1);
    const swift = sourcesOf(name, '.swift').map(read).join('\n');
    for (const type of [linked.modules[0].class, ...linked.appDelegateSubscribers]) {
      expect(swift).toMatch(new RegExp(`public (final )?class ${type}:`));
    }
  });

  test.each(MODULES)('finds %s on Android, and the class that it names exists', (name) => {
    const [project] = android.find(({ packageName }) => packageName === name).projects;
    const [, inPackage, type] = /^(.*)\.(\w+)$/.exec(project.modules[0].classifier);
    const kotlin = sourcesOf(name, `/${type}.kt`).map(read).join();
    expect(kotlin).toContain(`package ${inPackage}\n`);
    expect(kotlin).toContain(`class ${type} : Module()`);
  });

  test('has Android build the patched expo-speech, in place of its ready-made binary', () => {
    const { configuration } = autolinking('resolve', '--platform', 'android');
    expect(configuration.buildFromSource).toEqual(['expo-speech']);
  });

  test('links no native package twice', () => {
    expect(runTool('expo-modules-autolinking', ['verify'])).toContain('Everything is fine');
  });
});

test.each(MODULES)('both halves of %s have the name that the app asks for', (name) => {
  const [, asked] = /require\w*NativeModule(?:<.*>)?\(('\w+')\)/.exec(
    sourcesOf(name, '.ts').map(read).join('\n'),
  );
  for (const extension of ['.swift', '.kt']) {
    expect(sourcesOf(name, extension).map(read).join('\n')).toContain(
      `Name(${asked.replaceAll("'", '"')})`,
    );
  }
});

test('the patch has set VisionCamera’s iOS movie fragments to 1 s (npm ci applies it)', () => {
  expect(read(PATCHED)).toContain(
    'self.output.movieFragmentInterval = CMTime(value: 1, timescale: 1)',
  );
});

test('the patch has Android’s map insert its children', () => {
  expect(read(PATCHED_MAP)).toContain('currentFeatures().add(');
});

describe.each([
  ['swift', '.swift', [PATCHED]],
  ['kotlin', '.kt', [PATCHED_SPEECH]],
  ['java', '.java', [PATCHED_MAP]],
])('%s syntax', (language, extension, patched) => {
  const files = [...MODULES.flatMap((name) => sourcesOf(name, extension)), ...patched];

  test.each(files)('%s parses', (path) => {
    expect(syntaxErrors(language, read(path))).toEqual([]);
  });

  test('a lost brace is noticed', () => {
    expect(syntaxErrors(language, read(files[0]).replace(/}\s*$/, ''))).not.toEqual([]);
  });
});
