/** The usual ranges that the server learns from an organisation's history and sends to devices. */

/** Both ends are usual. A tuple keeps the download small. */
export type UsualRange = [low: number, high: number];

export interface SpeciesBounds {
  /** Kilograms for one animal: a line's weight divided by its count. */
  unitWeight?: UsualRange;
  /** For one kilogram. */
  price?: UsualRange;
  /** Centimetres. */
  length?: UsualRange;
}

interface ScopeBounds {
  /** Kilograms for one fisher on one trip. */
  catchPerFisher?: UsualRange;
  /** By species id. */
  species: Record<string, SpeciesBounds>;
}

/** Reply of `GET /bounds`. The most specific range that exists applies. */
export interface PlausibilityBounds {
  /** By landing site id. */
  sites: Record<string, ScopeBounds>;
  organisation: ScopeBounds;
  /** By the picture name that a group of species shares. */
  groups: Record<string, SpeciesBounds>;
}
