/** Builds every shipped bundle, and reads from its source maps which files went into it. */
import { readdirSync, readFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { dirname, join, relative, resolve } from 'node:path';
import { beforeAll, describe, expect, test } from 'vitest';
import { ROOT_DIRECTORY } from '../support/directories';
import {
  createOutputDirectory,
  PACKAGES_DIRECTORY,
  runCommand,
  runReactNative,
} from './build-tools';

const DEV_CODE_PATTERN =
  /^(dev|e2e|bench)\/|\.test\.ts$|node_modules\/(@catch\/(dev|e2e|bench)|libsql|vitest|smtp-server)\//;
const BROWSER_CODE_PATTERN =
  /^app\/src\/platform\/browser\/|node_modules\/(react-dom|react-native-web|@sqlite\.org|comlink)\//;
const SCHEMA_PATTERN = /^domain\/src\/api\/|node_modules\/typebox\//;

const HERMES_COMPILER = join(
  PACKAGES_DIRECTORY,
  `hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`,
);
/** For Linux, the package holds only an x64 binary. */
const CAN_RUN_HERMES_COMPILER = process.platform === 'darwin' || process.arch === 'x64';
const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';

interface SourceMap {
  sources?: string[];
  sections?: { map: SourceMap }[];
}

function listMapSources({ sources = [], sections = [] }: SourceMap): string[] {
  return [...sources, ...sections.flatMap(({ map }) => listMapSources(map))];
}

/** Returns the sources of all source maps in `directory`, relative to the repository's root. */
function listSources(directory: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((name) => name.endsWith('.map'))
    .map((name) => join(directory, name))
    .flatMap((mapPath) =>
      listMapSources(JSON.parse(readFileSync(mapPath, 'utf8'))).map((source) =>
        relative(ROOT_DIRECTORY, resolve(dirname(mapPath), source)),
      ),
    );
}

function filterSources(sources: string[], pattern: RegExp): string[] {
  return sources.filter((source) => pattern.test(source));
}

describe.each(['android', 'ios'])('the %s release bundle', (platform) => {
  const outputDirectory = createOutputDirectory();
  const bundlePath = join(outputDirectory, 'bundle.js');
  let sources: string[];

  beforeAll(async () => {
    // Gradle and Xcode also leave minifying to Hermes.
    await runReactNative([
      'bundle',
      `--platform=${platform}`,
      '--entry-file=index.js',
      '--dev=false',
      '--minify=false',
      `--max-workers=${availableParallelism()}`,
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
    ]);
    sources = listSources(outputDirectory);
  });

  test("holds the phone's services", () => {
    expect(sources).toContain('app/src/platform/phone/phone-services.ts');
  });

  test('holds no dev code', () => {
    expect(filterSources(sources, DEV_CODE_PATTERN)).toEqual([]);
  });

  test('holds no browser code', () => {
    expect(filterSources(sources, BROWSER_CODE_PATTERN)).toEqual([]);
  });

  test('holds no TypeBox schema', () => {
    expect(filterSources(sources, SCHEMA_PATTERN)).toEqual([]);
  });

  test('holds react-native-maps only on iOS', () => {
    const hasMaps = filterSources(sources, /react-native-maps/).length > 0;
    expect(hasMaps).toBe(platform === 'ios');
  });

  test.runIf(CAN_RUN_HERMES_COMPILER)('compiles to Hermes bytecode', async () => {
    const bytecodePath = join(outputDirectory, 'bundle.hbc');
    await runCommand(HERMES_COMPILER, [
      '-O0',
      '-w',
      '-emit-binary',
      '-out',
      bytecodePath,
      bundlePath,
    ]);
    expect(readFileSync(bytecodePath).toString('hex', 0, 8)).toBe(HERMES_MAGIC_NUMBER);
  });
});

describe('the browser bundle', () => {
  const outputDirectory = createOutputDirectory();
  let sources: string[];

  beforeAll(async () => {
    await runCommand('npm', ['run', 'build', '--', '--sourcemap', '--outDir', outputDirectory]);
    sources = listSources(outputDirectory);
  });

  test("holds the browser's services", () => {
    expect(sources).toContain('app/src/platform/browser/browser-services.ts');
  });

  test('holds no dev code', () => {
    expect(filterSources(sources, DEV_CODE_PATTERN)).toEqual([]);
  });
});

describe('the server bundle', () => {
  const serverWorkspace = join(ROOT_DIRECTORY, 'server');
  let sources: string[];

  beforeAll(async () => {
    await runCommand('npm', ['run', 'build'], serverWorkspace);
    sources = listSources(join(serverWorkspace, 'dist'));
  });

  test("holds the server's entry point", () => {
    expect(sources).toContain('server/src/main.ts');
  });

  test('holds no dev code', () => {
    expect(filterSources(sources, DEV_CODE_PATTERN)).toEqual([]);
  });
});
