import { readdirSync, readFileSync } from 'node:fs';
import { join, posix, sep } from 'node:path';
import { LANGUAGES, type Language } from '@catch/domain/languages';
import { describe, expect, it } from 'vitest';
import { createI18n, loadLanguage } from '../i18n/create-i18n';

/**
 * Only `FULLY_TRANSLATED_LANGUAGES` must have every key of these areas. The other languages need
 * the keys that are used outside the Manage screens, and fall back to English for the rest.
 */
const MANAGE_AREAS = ['catalogue', 'dataOut', 'editor', 'manage', 'reports', 'review', 'team'];
const FULLY_TRANSLATED_LANGUAGES: Language[] = ['en', 'sw', 'pt', 'fr'];

/** The modules through which the navigator imports the screens that may use `MANAGE_AREAS`. */
const MANAGE_ENTRY_MODULES = [
  'screens/catalogue/routes',
  'screens/data-out/routes',
  'screens/form-editor/routes',
  'screens/home/ManageScreen',
  'screens/review/routes',
  'screens/summary/ReportsScreen',
  'screens/summary/SharedReportScreen',
];

/** In characters, for a screen 320 px wide. */
const MAX_TAB_CAPTION_LENGTH = 11;
const MAX_STEPPER_BUTTON_LENGTH = 10;

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const PLACEHOLDER = /(\{+[^{}]*\}*)/g;
const STRING_LITERAL = /'(\w+\.[\w.-]+)'/g;
const DYNAMIC_KEY_GROUP = /\bt\(\s*`([\w.]+)\.\$\{/g;
const RELATIVE_IMPORT = /(?:from |import\()'(\.[^']+)'/g;

const i18n = createI18n();
await Promise.all(LANGUAGES.map((language) => loadLanguage(i18n, language)));
const englishStrings = getStrings('en');
const sourceByModule = readSources(join(import.meta.dirname, '..'));

function flattenStrings(group: object, prefix = ''): [string, string][] {
  return Object.entries(group).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flattenStrings(value, `${prefix}${name}.`),
  );
}

function getStrings(language: Language): Map<string, string> {
  return new Map(flattenStrings(i18n.getResourceBundle(language, 'translation')));
}

/** Keyed by the path relative to `directory`, without its extension. */
function readSources(directory: string): Map<string, string> {
  return new Map(
    readdirSync(directory, { recursive: true, encoding: 'utf8' })
      .filter((path) => /(?<!\.test)\.tsx?$/.test(path))
      .map((path) => [
        path.replaceAll(sep, '/').replace(/\.tsx?$/, ''),
        readFileSync(join(directory, path), 'utf8'),
      ]),
  );
}

function findMatches(text: string, pattern: RegExp): string[] {
  return [...new Set(Array.from(text.matchAll(pattern), ([, capture = '']) => capture))];
}

const getArea = (key: string) => key.slice(0, key.indexOf('.'));
const getGroup = (key: string) => key.slice(0, key.lastIndexOf('.'));
const getEnglishKey = (key: string) => key.replace(PLURAL_SUFFIX, '_other');
const getPlaceholders = (text = '') => findMatches(text, PLACEHOLDER).sort().join();

/** A dynamic key counts as a use of every key in its group. */
function findUsedKeys(source: string): string[] {
  const literals = new Set(findMatches(source, STRING_LITERAL));
  const dynamicGroups = new Set(findMatches(source, DYNAMIC_KEY_GROUP));
  return [...englishStrings.keys()].filter(
    (key) => literals.has(key.replace(PLURAL_SUFFIX, '')) || dynamicGroups.has(getGroup(key)),
  );
}

/** Follows imports from `rootModule`, without entering `excludedModules`. */
function findReachableModules(rootModule: string, excludedModules: string[]): string[] {
  const modules = new Set([rootModule]);
  for (const importer of modules) {
    for (const specifier of findMatches(sourceByModule.get(importer) ?? '', RELATIVE_IMPORT)) {
      const imported = posix.join(posix.dirname(importer), specifier);
      if (!excludedModules.includes(imported)) modules.add(imported);
    }
  }
  return [...modules];
}

/** The English keys, with each plural in the forms that the CLDR rules of `language` select. */
function getTranslatableKeys(language: Language): string[] {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const keys = [...englishStrings.keys()].flatMap((key) =>
    pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`)),
  );
  return [...new Set(keys)];
}

function findManageOnlyKeys(): string[] {
  const modules = findReachableModules('App', MANAGE_ENTRY_MODULES);
  const usedKeys = findUsedKeys(modules.map((name) => sourceByModule.get(name)).join('\n'));
  return [...englishStrings.keys()].filter(
    (key) => MANAGE_AREAS.includes(getArea(key)) && !usedKeys.includes(key),
  );
}

const manageOnlyKeys = new Set(findManageOnlyKeys());

describe.each(LANGUAGES)('the %s locale', (language) => {
  const strings = getStrings(language);
  const translatableKeys = getTranslatableKeys(language);
  const requiredKeys = FULLY_TRANSLATED_LANGUAGES.includes(language)
    ? translatableKeys
    : translatableKeys.filter((key) => !manageOnlyKeys.has(getEnglishKey(key)));
  const missingKeys = requiredKeys.filter((key) => !strings.get(key));

  function findKeys(predicate: (key: string, text: string) => boolean): string[] {
    return [...strings].filter(([key, text]) => predicate(key, text)).map(([key]) => key);
  }

  it('has no missing or empty string', () => {
    expect(missingKeys.filter((key) => !PLURAL_SUFFIX.test(key))).toEqual([]);
  });

  it('has every plural form that its CLDR rules select', () => {
    expect(missingKeys.filter((key) => PLURAL_SUFFIX.test(key))).toEqual([]);
  });

  // i18next accepts an optional `_zero` form in every language.
  it('has no key that English lacks', () => {
    const allowedKeys = new Set(translatableKeys);
    expect(findKeys((key) => !allowedKeys.has(key.replace(/_zero$/, '_other')))).toEqual([]);
  });

  // A `_one` form needs the count too, since it is selected for 0 in fr, mg, pt and zu.
  it('has the English placeholders in every string and plural form', () => {
    const mismatchedKeys = findKeys((key, text) => {
      const englishText = englishStrings.get(getEnglishKey(key));
      return getPlaceholders(text) !== getPlaceholders(englishText);
    });
    expect(mismatchedKeys).toEqual([]);
  });

  it('names twelve different months', () => {
    expect(new Set(strings.get('formats.shortMonths')?.split(',')).size).toBe(12);
  });

  it(`has tab captions of at most ${MAX_TAB_CAPTION_LENGTH} characters`, () => {
    const overlongKeys = findKeys(
      (key, text) => getGroup(key) === 'home.tabs' && text.length > MAX_TAB_CAPTION_LENGTH,
    );
    expect(overlongKeys).toEqual([]);
  });

  it(`has stepper buttons of at most ${MAX_STEPPER_BUTTON_LENGTH} characters`, () => {
    const isStepperButton = (key: string) =>
      key === 'entry.back' || getGroup(key) === 'entry.forward';
    const overlongKeys = findKeys(
      (key, text) => isStepperButton(key) && text.length > MAX_STEPPER_BUTTON_LENGTH,
    );
    expect(overlongKeys).toEqual([]);
  });
});

describe('the app source', () => {
  it('uses every English string', () => {
    const usedKeys = new Set(findUsedKeys([...sourceByModule.values()].join('\n')));
    expect([...englishStrings.keys()].filter((key) => !usedKeys.has(key))).toEqual([]);
  });
});

describe('findManageOnlyKeys', () => {
  it('includes a key that only the review queue uses', () => {
    expect(manageOnlyKeys).toContain('review.queue.title');
  });

  it("excludes a review key that a member's activity log uses", () => {
    expect(manageOnlyKeys).not.toContain('review.states.possibleDuplicate');
  });
});
