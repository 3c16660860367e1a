/** The data format of a drawing, and the functions that build its layers. */

import { palette, type PaletteColour } from './palette';

/** Coordinates of every drawing run from 0 to 64 on both axes. */
export const VIEW_BOX = '0 0 64 64';
export const OUTLINE_WIDTH = 1.8;
const DETAIL_WIDTH = 1.3;

/** The attributes of one SVG path. */
export interface Layer {
  readonly d: string;
  readonly fill: string;
  readonly stroke?: string;
  readonly strokeWidth?: number;
}

export interface Drawing {
  /** In paint order, back to front. */
  readonly layers: readonly Layer[];
  /** Degrees clockwise about the centre, so that a slender subject can span the diagonal. */
  readonly rotation?: number;
}

/** A filled shape with the standard outline. */
export function outlinePath(colour: PaletteColour, d: string): Layer {
  return { d, fill: palette[colour], stroke: palette.sea, strokeWidth: OUTLINE_WIDTH };
}

/** A filled shape with no outline. */
export function fillPath(colour: PaletteColour, d: string): Layer {
  return { d, fill: palette[colour] };
}

/** An unfilled line. Caps are round, so a segment of `h.1` draws a dot of diameter `width`. */
export function strokePath(colour: PaletteColour, width: number, d: string): Layer {
  return { d, fill: 'none', stroke: palette[colour], strokeWidth: width };
}

/** A thin line in the outline's colour, for details inside a shape. */
export function strokeDetail(d: string): Layer {
  return strokePath('sea', DETAIL_WIDTH, d);
}

/** A coloured line of `width` with an outline on both sides, which takes two layers. */
export function outlineStroke(colour: PaletteColour, width: number, d: string): Layer[] {
  return [strokePath('sea', width + 2 * DETAIL_WIDTH, d), strokePath(colour, width, d)];
}

/** Path data for a circle. */
export function traceCircle(x: number, y: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 1`;
  return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
}

/** The SVG `transform` attribute of the group that holds the layers of `drawing`. */
export function getTransform(drawing: Drawing): string | undefined {
  return drawing.rotation === undefined ? undefined : `rotate(${drawing.rotation} 32 32)`;
}
