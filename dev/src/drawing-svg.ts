import { getTransform, VIEW_BOX, type Drawing, type Layer } from '@catch/app/src/pictures/drawing';

function renderLayer({ d, fill, stroke = 'none', strokeWidth = 0 }: Layer): string {
  return `<path d="${d}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}"/>`;
}

/** SVG markup for `drawing` at `size` pixels square, equivalent to the app's DrawingView. */
export function renderDrawingSvg(drawing: Drawing, size: number): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="${VIEW_BOX}">
    <g transform="${getTransform(drawing) ?? ''}" stroke-linecap="round" stroke-linejoin="round">
      ${drawing.layers.map(renderLayer).join('')}
    </g>
  </svg>`;
}
