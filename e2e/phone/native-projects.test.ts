/** Checks the values that the native projects must share with the JavaScript and the file system. */
import { LOCATION_REASONS } from '@catch/app/src/platform/phone/location-reasons';
import { LANGUAGES } from '@catch/domain/languages';
import { existsSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { expect, test } from 'vitest';
import { APP_WORKSPACE, readAppFile } from './build-tools';

/** Returns the first group of each match of `pattern`, and throws if the file has no match. */
function extractValues(path: string, pattern: RegExp): string[] {
  const values = [...readAppFile(path).matchAll(pattern)].map(([, value]) => value!);
  if (values.length === 0) throw new Error(`${path} has no match for ${pattern}.`);
  return values;
}

function listMissingPaths(directory: string, paths: string[]): string[] {
  return paths.filter((path) => !existsSync(join(APP_WORKSPACE, directory, path)));
}

test.each(['android/settings.gradle', 'android/app/build.gradle'])(
  'every relative path in %s exists',
  (scriptPath) => {
    const paths = extractValues(scriptPath, /["'](\.\.\/[^"']+)["']/g);
    expect(listMissingPaths(dirname(scriptPath), paths)).toEqual([]);
  },
);

test("Gradle overrides each of the plugin's paths that hoisting breaks", () => {
  expect(extractValues('android/app/build.gradle', /^ +(\w+) = file\(/gm)).toEqual([
    'reactNativeDir',
    'codegenDir',
    'cliFile',
    'hermesCommand',
  ]);
});

test('every source file in the Xcode project exists', () => {
  const paths = extractValues('ios/SSFCatch.xcodeproj/project.pbxproj', /path = (SSFCatch\/\S+);/g);
  expect(listMissingPaths('ios', paths)).toEqual([]);
});

test.each([
  'android/app/src/main/java/org/ssfcatch/app/MainActivity.kt',
  'ios/SSFCatch/SceneDelegate.swift',
])('%s starts the component that app.json names', (path) => {
  const { name } = JSON.parse(readAppFile('app.json'));
  expect(readAppFile(path)).toContain(`"${name}"`);
});

test("both platforms register the navigator's link scheme", () => {
  const [scheme] = extractValues('src/navigation/linking.ts', /'(\w+):\/\/'/g);
  expect(readAppFile('android/app/src/main/AndroidManifest.xml')).toContain(`scheme="${scheme}"`);
  expect(readAppFile('ios/SSFCatch/Info.plist')).toContain(`<string>${scheme}</string>`);
});

test("iOS excludes the store's directory from backups", () => {
  const [directory] = extractValues(
    'src/platform/phone/phone-services.ts',
    /STORE_DIRECTORY = '(\w+)'/g,
  );
  expect(readAppFile('ios/SSFCatch/AppDelegate.swift')).toContain(`PathComponent("${directory}"`);
});

test.each(LANGUAGES)('iOS gives the same location reason as Android in %s', (language) => {
  expect(readAppFile(`ios/SSFCatch/${language}.lproj/InfoPlist.strings`)).toContain(
    `"NSLocationWhenInUseUsageDescription" = "${LOCATION_REASONS[language]}";`,
  );
});
