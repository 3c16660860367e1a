import { join } from 'node:path';

export const ROOT_DIRECTORY = join(import.meta.dirname, '..', '..');
export const APP_DIRECTORY = join(ROOT_DIRECTORY, 'app', 'dist');
export const APP_SOURCE_DIRECTORY = join(ROOT_DIRECTORY, 'app', 'src');
