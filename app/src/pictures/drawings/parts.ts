/** Parts that several drawings share. */

import {
  fillPath,
  OUTLINE_WIDTH,
  outlinePath,
  strokeDetail,
  strokePath,
  traceCircle,
  type Drawing,
  type Layer,
} from '../drawing';
import { palette, type PaletteColour } from '../palette';

type ColouredPath = readonly [colour: PaletteColour, d: string];

/** A fish in side view, facing left. */
interface FishParts {
  rotation?: number;
  /** Painted behind the body, which hides their bases. */
  fins: ColouredPath;
  body: ColouredPath;
  /** Painted over the body's fill and under its outline. */
  markings: readonly Layer[];
  /** A beak or lips, painted over the body's outline. */
  mouth?: ColouredPath;
  /** Path data for the gape, gill cover and other thin lines. */
  details: string;
  eye: readonly [x: number, y: number, radius?: number];
}

export function drawFish(parts: FishParts): Drawing {
  const { rotation, fins, body, markings, mouth, details, eye } = parts;
  const [bodyColour, bodyPath] = body;
  return {
    rotation,
    layers: [
      outlinePath(...fins),
      fillPath(bodyColour, bodyPath),
      ...markings,
      strokeDetail(details),
      drawEye(...eye),
      strokePath('sea', OUTLINE_WIDTH, bodyPath),
      ...(mouth ? [outlinePath(...mouth)] : []),
    ],
  };
}

export function drawEye(x: number, y: number, radius = 2.2): Layer {
  return {
    d: traceCircle(x, y, radius),
    fill: palette.sea,
    stroke: palette.white,
    strokeWidth: 1.2,
  };
}

/** Full-width water, from a wavy surface at `surfaceY` to the bottom of the view box. */
export function drawWater(surfaceY: number, colour: PaletteColour = 'water'): Layer {
  return fillPath(
    colour,
    `M1 ${surfaceY}q5.2-4 10.3 0t10.4 0 10.3 0 10.3 0 10.4 0 10.3 0V58q0 5-5 5H6q-5 0-5-5Z`,
  );
}

/** Full-width sand, from `surfaceY` to the bottom of the view box. */
export function drawSeabed(surfaceY: number): Layer {
  return fillPath('straw', `M1 ${surfaceY}q15-4 31 0t31 0V58q0 5-5 5H6q-5 0-5-5Z`);
}

/** Path data for a plain left-facing fish whose snout is at (`x`, `y`). */
export function traceSmallFish(x: number, y: number, length: number): string {
  const scale = (...twentieths: number[]) =>
    twentieths.map((value) => (value * length) / 20).join(' ');
  return `M${x} ${y}c${scale(3, -5.5, 10, -5.5, 15, -1)}l${scale(5, -3.5, -1, 4.5, 1, 4.5, -5, -3.5)}c${scale(-5, 4.5, -12, 4.5, -15, -1)}Z`;
}

interface MeshOptions {
  x: number;
  y: number;
  columnCount: number;
  rowCount: number;
  cellSize: number;
}

/** Path data for a rectangle of diamond netting whose top left corner is at (`x`, `y`). */
export function traceMesh({ x, y, columnCount, rowCount, cellSize }: MeshOptions): string {
  const half = cellSize / 2;
  const upperEdges = `l${half} ${-half} ${half} ${half}`.repeat(columnCount);
  const lowerEdges = `l${-half} ${half} ${-half} ${-half}`.repeat(columnCount);
  return Array.from(
    { length: rowCount },
    (_, rowIndex) => `M${x} ${y + half + rowIndex * cellSize}${upperEdges}${lowerEdges}`,
  ).join('');
}
