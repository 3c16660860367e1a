/** What an entry point hands to the app. */
import type { ServerApi } from '@catch/client/client';
import type { LocationFix } from '@catch/client/entry/gps';
import type { ClientServices, Unsubscribe } from '@catch/client/services';
import type { SpeciesLookup } from '@catch/client/species-lookup';
import type { ComponentType, ReactElement } from 'react';

export interface LocationService {
  /** Asks for permission if needed, then reports fixes until unsubscribed. */
  watchPosition(
    onFix: (fix: LocationFix) => void,
    onFailure: (reason: 'denied' | 'unavailable') => void,
  ): Unsubscribe;
  /** Absent in a browser, where a page cannot open the settings. */
  openSettings?: () => void;
}

export interface PickedFile {
  name: string;
  bytes: Uint8Array<ArrayBuffer>;
}

export interface FileService {
  /** Resolves to undefined if the user cancels, and does not read a file above `maxBytes`. */
  pickFile(maxBytes: number): Promise<PickedFile | 'too_large' | undefined>;
  /** Hands `url` to the browser, which streams the reply to a file. */
  downloadUrl(url: string): Promise<void>;
  /** Prints the view whose `id` is `viewId`. Absent on phones, which print from the browser app. */
  printView?: (viewId: string) => void;
  /**
   * Makes the browser's own Print command print the view `viewId`, as it renders after
   * `setIsPrinting(true)`. Returns a function that undoes this.
   */
  setPrintableView?: (viewId: string, setIsPrinting?: (isPrinting: boolean) => void) => () => void;
  /** Offers `text` to other apps on a phone, or copies it in a browser. */
  shareText(text: string): Promise<'shared' | 'copied'>;
}

export interface TileMapProps {
  lat: number;
  lon: number;
  accuracyM: number | undefined;
  /** Shown if the tiles do not load. */
  fallback: ReactElement;
}

export interface AppServices {
  /** Opens the local database. Rejects with `DatabaseInUseError` in a second browser tab. */
  openClientServices(): Promise<ClientServices>;
  location: LocationService;
  files: FileService;
  createSpeciesLookup(api: ServerApi): SpeciesLookup;
  /** Present only where the platform has a map, which is iOS. */
  TileMap?: ComponentType<TileMapProps>;
  /** The user's text size, where the renderer does not apply it itself; 1 on phones. */
  textScale: number;
  /** BCP-47 tag of the system's language. */
  systemLanguage: string;
  /** Lets a page declare its language to screen readers. */
  onLanguageChange?: (language: string) => void;
  /** The path that precedes every screen's own in a link. */
  linkBasePath?: string;
  appVersion: string;
}

export class DatabaseInUseError extends Error {}
export class InsecurePageError extends Error {}
