import {
  fillPath,
  outlinePath,
  outlineStroke,
  strokeDetail,
  strokePath,
  traceCircle,
} from '../drawing';
import { drawSeabed, drawWater, traceMesh, traceSmallFish } from './parts';

export const NET_DRAWINGS = {
  // Anchored on the seabed, with a fish in the mesh.
  gillnet: {
    layers: [
      drawWater(6),
      drawSeabed(55),
      strokeDetail(traceMesh({ x: 5, y: 18, columnCount: 6, rowCount: 4, cellSize: 9 })),
      strokePath('sea', 2.2, 'M5 18H59V54H5Z'),
      outlinePath('orange', [9, 24, 40, 55].map((x) => traceCircle(x, 16, 3.5)).join('')),
      strokePath('sea', 6, 'M8 56h2M23 56h2M39 56h2M54 56h2'),
      outlinePath('white', traceSmallFish(17, 36, 30)),
      strokePath('sea', 2.6, 'M23 35h.1'),
    ],
  },
  // Hangs from the surface behind a boat, at night.
  driftnet: {
    layers: [
      drawWater(24, 'blue'),
      strokePath(
        'white',
        1.4,
        traceMesh({ x: 16, y: 28, columnCount: 5, rowCount: 3, cellSize: 9 }),
      ),
      strokePath('sea', 2, 'M14 18V3M16 27H61'),
      outlinePath('brown', 'M2 16L27 18 24 27H9Z'),
      outlinePath('orange', [35, 46, 57].map((x) => traceCircle(x, 24, 3.5)).join('')),
      outlinePath('yellow', 'M48 2A7 7 0 1 0 56 11Q47 12 48 2ZM14 3L23 7 14 11Z'),
    ],
  },
  // Two people on the beach haul a net ashore.
  'beach-seine': {
    layers: [
      drawWater(4),
      drawSeabed(43),
      outlinePath('white', 'M5 30C2 -1 62 -1 59 30Q32 16 5 30Z'),
      strokeDetail(
        'M8 18L16 26 33 7 49 26 56 18M14 12L26 23 42 9M24 8L38 23 50 12M22 9L6 27M42 9L58 27M5 30L12 46M59 30L52 46',
      ),
      outlinePath(
        'orange',
        traceCircle(7, 19, 2.8) +
          traceCircle(21, 8, 2.8) +
          traceCircle(43, 8, 2.8) +
          traceCircle(57, 19, 2.8),
      ),
      strokePath(
        'sea',
        3,
        'M20 43L11 44M19 52L14 60M23 52L24 60M44 43L53 44M45 52L50 60M41 52L40 60',
      ),
      outlinePath('red', 'M19 40L27 42 25 53 16 51ZM45 40L37 42 39 53 48 51Z'),
      outlinePath('brown', traceCircle(24.5, 35.5, 4.5) + traceCircle(39.5, 35.5, 4.5)),
    ],
  },
  // A boat encircles a school with a ring of floats.
  'ring-net': {
    layers: [
      drawWater(14, 'blue'),
      outlinePath('white', 'M5 33L8 50Q32 69 56 50L59 33Z'),
      strokeDetail('M6 40L24 58 37 45 48 55 58 40M58 40L40 58 27 45 16 55 6 40M17 43L32 59 47 43'),
      outlinePath('water', 'M5 33A27 12 0 1 1 59 33A27 12 0 1 1 5 33Z'),
      outlinePath(
        'orange',
        [
          traceCircle(5, 33, 2.8),
          traceCircle(14, 24, 2.8),
          traceCircle(50, 24, 2.8),
          traceCircle(59, 33, 2.8),
          traceCircle(49, 42, 2.8),
          traceCircle(32, 45, 2.8),
          traceCircle(15, 42, 2.8),
        ].join(''),
      ),
      fillPath('sea', traceSmallFish(14, 32, 17) + traceSmallFish(33, 34, 17)),
      outlinePath('red', 'M10 5Q30 12 53 8L49 20H21Q13 15 10 5Z'),
    ],
  },
  // Thrown by one person, with weights round the rim.
  'cast-net': {
    layers: [
      drawWater(52),
      outlinePath('white', 'M22 24Q30 6 50 4Q65 22 57 44Q36 42 22 24Z'),
      strokeDetail(
        'M22 24Q38 13 56 14M22 24Q42 22 59 25M22 24Q40 33 59 35M32 12Q39 22 35 36M41 7Q51 22 46 41',
      ),
      strokePath(
        'sea',
        4.4,
        'M50 4h.1M56.5 14h.1M59.5 25h.1M59.5 35h.1M57 44h.1M10 32L21 25M10 44L5 58M10 44L17 49 18 58',
      ),
      outlinePath('red', 'M6 30H14L15 45H5Z'),
      outlinePath('brown', traceCircle(9, 23, 5)),
    ],
  },
  'scoop-net': {
    layers: [
      ...outlineStroke('brown', 3, 'M39 22L60 4'),
      outlinePath('white', 'M4 27Q6 60 22 61Q38 60 42 27Z'),
      strokeDetail('M6 37L29 58M14 34L35 51M27 35L39 43M40 36L15 58M31 34L10 51M19 35L7 43'),
      outlinePath('orange', 'M2 26A21 10 0 1 1 44 26A21 10 0 1 1 2 26Z'),
      outlinePath('water', 'M7 26A16 6 0 1 1 39 26A16 6 0 1 1 7 26Z'),
    ],
  },
  // A baited hoop on a bridle, below a buoy.
  'hoop-net': {
    layers: [
      drawWater(10),
      outlinePath('white', 'M7 40Q12 60 32 60Q52 60 57 40Z'),
      strokeDetail('M12 46L26 59 38 47 47 55M52 46L38 59 26 47 17 55'),
      ...outlineStroke('yellow', 2, 'M7 40A25 7 0 1 1 57 40A25 7 0 1 1 7 40Z'),
      strokePath('sea', 1.8, 'M32 10V33M8 38L32 19 56 38'),
      outlinePath('red', traceCircle(32, 7.5, 5.5) + traceSmallFish(24, 40, 16)),
    ],
  },
};
