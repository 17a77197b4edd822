import { readFileSync } from 'node:fs';

const MAP_VIEW = 'react-native-maps/android/src/main/java/com/rnmaps/maps/MapView.java';

test("the patch has made Android's map insert its children (npm ci applies it)", () => {
  const source = readFileSync(require.resolve(MAP_VIEW), 'utf8');
  expect(source).toContain('currentFeatures().add(');
  expect(source).not.toMatch(/features\.set\(/i);
});
