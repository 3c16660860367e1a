/** Checks autolinking, code generation and the permissions that the linked libraries bring. */
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { beforeAll, describe, expect, test } from 'vitest';
import { createOutputDirectory, readAppFile, runReactNative } from './build-tools';

const SHARED_MODULES = [
  '@op-engineering/op-sqlite',
  '@react-native-community/geolocation',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  'react-native-get-random-values',
  'react-native-keychain',
  'react-native-safe-area-context',
  'react-native-screens',
  'react-native-svg',
];

type PlatformName = 'android' | 'ios';

interface CliConfig {
  project: unknown;
  dependencies: Record<
    string,
    { name: string; platforms: Record<PlatformName, { sourceDir: string } | null> }
  >;
}

function parsePermissions(manifest: string) {
  const matches = manifest.matchAll(/<uses-permission\s[^>]*android:name="([^"]+)"[^>]*>/g);
  return [...matches].map(([element, name]) => ({
    name,
    isRemoved: element.includes('tools:node="remove"'),
  }));
}

describe('autolinking', () => {
  let config: CliConfig;

  beforeAll(async () => {
    config = JSON.parse(await runReactNative(['config']));
  });

  function listLinkedModules(platform: PlatformName) {
    return Object.values(config.dependencies).filter(({ platforms }) => platforms[platform]);
  }

  test('finds both native projects', () => {
    expect(config.project).toMatchObject({
      android: { mainActivity: '.MainActivity' },
      ios: { xcodeProject: { name: expect.stringMatching(/^SSFCatch\./) } },
    });
  });

  test.each([
    ['android', SHARED_MODULES],
    ['ios', [...SHARED_MODULES, 'react-native-maps']],
  ] as const)('links the expected modules on %s', (platform, expectedNames) => {
    const names = listLinkedModules(platform).map(({ name }) => name);
    expect(new Set(names)).toEqual(new Set(expectedNames));
  });

  test('leaves Android with only the network and location permissions', () => {
    const libraryManifests = listLinkedModules('android')
      .map(({ platforms }) => join(platforms.android!.sourceDir, 'src/main/AndroidManifest.xml'))
      .filter((path) => existsSync(path))
      .map((path) => readFileSync(path, 'utf8'));
    const appManifest = readAppFile('android/app/src/main/AndroidManifest.xml');
    const permissions = [appManifest, ...libraryManifests].flatMap(parsePermissions);

    const mergedNames = new Set(permissions.map(({ name }) => name));
    for (const { name, isRemoved } of permissions) if (isRemoved) mergedNames.delete(name);

    expect(mergedNames).toEqual(
      new Set([
        'android.permission.INTERNET',
        'android.permission.ACCESS_NETWORK_STATE',
        'android.permission.ACCESS_COARSE_LOCATION',
        'android.permission.ACCESS_FINE_LOCATION',
      ]),
    );
  });
});

describe('codegen', () => {
  const outputDirectory = createOutputDirectory();

  test.each([
    ['android', ['NativeOPSQLiteSpec.java', 'NativeRNCGeolocationSpec.java']],
    ['ios', ['RCTAppDependencyProvider.mm', 'RNCGeolocationSpec.h']],
  ])('generates the native interfaces for %s', async (platform, expectedNames) => {
    const outputPath = join(outputDirectory, platform);
    await runReactNative(['codegen', `--platform=${platform}`, `--outputPath=${outputPath}`]);
    const paths = readdirSync(outputPath, { recursive: true, encoding: 'utf8' });
    expect(paths.map((path) => basename(path))).toEqual(expect.arrayContaining(expectedNames));
  });
});
