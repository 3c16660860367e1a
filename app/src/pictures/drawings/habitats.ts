import {
  fillPath,
  outlinePath,
  outlineStroke,
  strokeDetail,
  strokePath,
  traceCircle,
} from '../drawing';
import { drawSeabed, drawWater, traceSmallFish } from './parts';

export const HABITAT_DRAWINGS = {
  reef: {
    layers: [
      drawWater(5),
      drawSeabed(56),
      ...outlineStroke(
        'pink',
        3,
        'M21 56L19 45 10 37 5 36M10 37L9 28M19 45L20 33 15 22M20 33L25 26 24 19M25 26L30 23M20 50L29 40 30 33M29 40L36 37M20 53L7 48',
      ),
      outlinePath('purple', 'M31 59C29 38 61 38 59 59Z'),
      strokeDetail('M36 55q0-7 4-5t4-3M43 56q0-5 4-4t3-4M51 56q4 0 3-4'),
      outlinePath('yellow', traceSmallFish(37, 16, 19) + traceSmallFish(43, 30, 17)),
    ],
  },
  // Exposed at low tide: pools and a starfish, with the sea far out.
  'reef-flat': {
    layers: [
      drawWater(6, 'blue'),
      drawSeabed(19),
      strokePath('white', 2.4, 'M6 13q4-4 8 0M26 13q4-4 8 0M47 15q4-4 8 0'),
      outlinePath(
        'water',
        'M5 30C8 23 32 24 31 30C29 37 4 37 5 30ZM36 53C36 46 60 45 59 52C58 59 38 60 36 53Z',
      ),
      outlinePath('grey', 'M38 37Q38 27 46 28Q50 28 51 32Q58 30 58 37Z'),
      outlinePath('red', 'M18 38L21 46 30 46 23 51 26 59 18 54 11 59 13 51 6 46 15 46Z'),
    ],
  },
  // Calm water between the beach and the surf on the reef.
  lagoon: {
    layers: [
      drawWater(6, 'blue'),
      drawWater(22),
      outlinePath(
        'white',
        'M2 24Q2 15 9 17Q13 11 19 16Q25 11 30 16Q36 11 41 16Q47 11 52 17Q62 14 62 24Q32 24 2 24Z',
      ),
      outlinePath('straw', 'M2 42Q12 55 34 55Q52 55 62 48V57Q62 62 57 62H7Q2 62 2 57Z'),
      outlinePath(
        'brown',
        'M31 36Q45 40 59 36Q56 44 51 44H39Q34 44 31 36ZM8 56Q8 43 13 34H15Q12 44 13 56Z',
      ),
      outlinePath(
        'green',
        'M14 35Q7 35 2 40Q2 31 10 31L6 26Q13 25 15 31Q21 24 27 29L20 32Q28 34 26 42Q21 35 14 35Z',
      ),
    ],
  },
  seagrass: {
    layers: [
      drawWater(5),
      ...outlineStroke(
        'green',
        2.4,
        'M7 58C2 46 11 40 7 28M15 58C10 42 21 34 16 18M23 58C19 46 28 40 25 29M31 58C28 49 36 44 34 35M39 58C36 50 45 46 43 39M47 58C44 48 54 43 52 32M55 58Q54 50 59 44',
      ),
      drawSeabed(55),
      outlinePath('yellow', traceSmallFish(33, 19, 23)),
    ],
  },
  // Prop roots standing in water.
  mangrove: {
    layers: [
      drawWater(47),
      ...outlineStroke(
        'brown',
        2.4,
        'M32 38Q10 36 7 58M32 38Q54 36 57 58M31 36Q20 44 19 59M33 36Q44 44 45 59M32 24V58M32 34L22 24M32 34L42 24',
      ),
      outlinePath(
        'green',
        'M12 27C1 27 1 13 11 13C11 4 21 2 25 6C29 0 39 1 41 6C48 3 54 8 53 13C63 13 63 27 52 27Q46 30 41 26Q32 30 23 26Q18 30 12 27Z',
      ),
      strokeDetail('M15 18q3 3 6 0M29 13q3 3 6 0M42 18q3 3 6 0'),
    ],
  },
  // A river winds through land and widens into the sea.
  estuary: {
    layers: [
      drawWater(36, 'blue'),
      fillPath('water', 'M20 3H46V28L58 44Q32 53 6 44Z'),
      outlinePath(
        'green',
        'M7 3H31C16 14 36 20 26 30Q18 42 2 43V8Q2 3 7 3ZM39 3H57Q62 3 62 8V43C46 42 40 36 42 26C44 14 30 13 39 3Z',
      ),
      strokePath('white', 2.2, 'M8 55q4-4 8 0t8 0M38 56q4-4 8 0t8 0M33 30Q33 37 30 42'),
      strokeDetail('M12 27V18M12 27L8 21M12 27L16 21M52 25V16M52 25L48 19M52 25L56 19'),
    ],
  },
  'open-sea': {
    layers: [
      outlinePath('yellow', traceCircle(52, 11, 7)),
      outlinePath(
        'blue',
        'M2 36C10 32 12 14 28 14Q39 15 40 25C30 21 28 36 40 38Q52 39 62 31V57Q62 62 57 62H7Q2 62 2 57Z',
      ),
      outlinePath('white', 'M15 21Q20 14 28 14Q39 15 40 25Q36 23 33 25Q30 20 26 24Q23 19 20 23Z'),
      strokePath('white', 2.2, 'M8 46q4-4 8 0t8 0 8 0M30 55q4-4 8 0t8 0 8 0'),
    ],
  },
  'sandy-shore': {
    layers: [
      drawWater(38),
      outlinePath('straw', 'M2 36Q22 33 30 44Q36 54 54 62H7Q2 62 2 57Z'),
      ...outlineStroke('brown', 3, 'M14 48Q13 28 23 15'),
      outlinePath(
        'green',
        'M23 15Q12 13 4 22Q3 8 18 10L11 3Q21 1 24 9Q32 0 41 6L30 11Q43 13 41 25Q33 16 23 15Z',
      ),
      strokePath('white', 2.4, 'M37 44Q43 52 57 56M48 44Q52 48 58 49'),
      strokePath('brown', 1.8, 'M8 54h.1M16 57h.1M23 50h.1M27 56h.1M35 58h.1'),
    ],
  },
  'rocky-shore': {
    layers: [
      drawWater(38, 'blue'),
      outlinePath(
        'white',
        'M36 46Q30 30 38 28Q36 18 45 20Q52 16 53 24Q46 26 49 33Q53 39 62 38Q54 48 36 46Z',
      ),
      outlinePath('grey', 'M2 56V20L12 8 24 13 28 27 36 33 40 56Z'),
      outlinePath('silver', 'M17 61L21 46 33 41 44 48 47 61ZM49 60L52 52 58 52 61 60Z'),
      strokeDetail('M12 8L14 24 7 34M14 24L28 27M20 26L18 38M33 41L32 52 38 57'),
    ],
  },
  // Long brown fronds that sway from the rocks to the surface.
  kelp: {
    layers: [
      drawWater(5),
      outlinePath(
        'olive',
        'M14 57C2 46 14 38 7 28Q2 17 14 9C11 20 22 24 19 35Q15 46 16 57ZM48 57C38 47 50 40 45 32Q41 22 55 15C51 25 60 29 57 39Q52 48 50 57Z',
      ),
      outlinePath('brown', 'M31 58C19 44 32 36 26 25Q22 12 37 4C32 16 42 22 38 34Q33 46 33 58Z'),
      strokeDetail('M15 56C9 42 18 36 12 22M32 56C27 40 37 34 31 18M49 56C46 44 55 40 50 27'),
      outlinePath('grey', 'M6 62Q8 54 16 55Q22 55 24 59Q32 52 40 59Q44 54 50 55Q57 55 58 62Z'),
    ],
  },
};
