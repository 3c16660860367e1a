import { outlinePath, strokePath, traceCircle, type Drawing } from './drawing';

const FALLBACK_DRAWING: Drawing = {
  layers: [
    outlinePath('water', traceCircle(32, 32, 27)),
    strokePath('sea', 6, 'M23 24C23 13 41 13 41 24C41 31 32 30 32 37M32 47h.1'),
  ],
};

const DRAWINGS = new Map<string, Drawing>();

export function getDrawing(name: string): Drawing {
  return DRAWINGS.get(name) ?? FALLBACK_DRAWING;
}
