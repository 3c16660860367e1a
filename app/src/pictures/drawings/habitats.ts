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
        'red',
        3.8,
        'M20 57V24M20 48Q8 46 8 33M20 41Q31 39 31 28M20 33Q13 30 12 21M20 28L25 18',
      ),
      outlinePath('purple', 'M31 58C29 36 61 36 59 58Z'),
      strokeDetail('M36 54q0-7 4-5t4-3M43 55q0-5 4-4t3-4M51 55q4 0 3-4'),
      outlinePath('yellow', traceSmallFish(38, 22, 21)),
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
  // Calm water within a ring of sand and reef.
  lagoon: {
    layers: [
      drawWater(22, 'blue'),
      outlinePath('straw', 'M4 42A28 16 0 1 1 60 42A28 16 0 1 1 4 42Z'),
      outlinePath('water', 'M11 43A21 10 0 1 1 53 43A21 10 0 1 1 11 43Z'),
      ...outlineStroke('brown', 2, 'M45 29Q47 20 44 11'),
      outlinePath(
        'green',
        'M44 11Q35 10 30 17Q30 5 41 7L36 2Q43 1 45 7Q52 0 58 6L50 8Q59 10 58 18Q52 11 44 11Z',
      ),
      fillPath('sea', traceSmallFish(22, 43, 20)),
    ],
  },
  seagrass: {
    layers: [
      drawWater(5),
      drawSeabed(55),
      outlinePath(
        'green',
        ['M13 58', 'M32 56', 'M51 58']
          .map((start) => `${start}q-9-10-9-26q6 8 8 18q-4-16 2-29q3 14 1 29q2-11 8-17q0 15-8 25Z`)
          .join(''),
      ),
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
      outlinePath('white', 'M36 46L35 26 41 31 44 18 49 29 57 23 55 34 62 35Q54 47 36 46Z'),
      outlinePath('grey', 'M2 56V20L12 8 24 13 28 27 36 33 40 56Z'),
      outlinePath('silver', 'M17 61L21 46 33 41 44 48 47 61ZM49 60L52 52 58 52 61 60Z'),
      strokeDetail('M12 8L14 24 7 34M14 24L28 27M20 26L18 38M33 41L32 52 38 57'),
    ],
  },
  // Tall stipes with fronds at the surface.
  kelp: {
    layers: [
      drawWater(5),
      ...outlineStroke('brown', 2, 'M19 58Q14 42 19 26M44 58Q49 46 44 34'),
      outlinePath(
        'olive',
        ['M19 27', 'M44 36']
          .map(
            (start) =>
              `${start}q-10 2-15-8q8-1 12 4q-8-8-5-18q8 6 8 16q0-12 9-16q2 11-6 18q6-6 14-3q-6 9-17 7Z`,
          )
          .join(''),
      ),
      outlinePath('grey', 'M8 62Q10 53 20 54Q28 54 31 62Q35 54 44 54Q54 53 56 62Z'),
    ],
  },
};
