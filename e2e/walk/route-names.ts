import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { APP_SOURCE_DIRECTORY } from '../support/directories';

/** An entry of a `RouteTable`, and a screen of the tab navigator. */
const ROUTE_PATTERNS = [
  /\b([A-Z]\w+): \{\s*(?:path|access|component):/g,
  /<Tabs\.Screen\s+name="(\w+)"/g,
];

/** Reads the names from the app's source, because Node cannot import React Native. */
export function listRouteNames(): string[] {
  const source = readdirSync(APP_SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((path) => /(?<!\.test)\.tsx?$/.test(path))
    .map((path) => readFileSync(join(APP_SOURCE_DIRECTORY, path), 'utf8'))
    .join('\n');
  return ROUTE_PATTERNS.flatMap((pattern) =>
    Array.from(source.matchAll(pattern), ([, routeName]) => routeName!),
  );
}
