import {
  fillPath,
  outlinePath,
  outlineStroke,
  strokeDetail,
  strokePath,
  traceCircle,
} from '../drawing';
import { drawSeabed, drawWater, traceMesh, traceSmallFish } from './parts';

const BADGE_PATH = traceCircle(32, 32, 28);

export const QUESTION_DRAWINGS = {
  // A thatched landing shed and a boat at the water's edge.
  site: {
    layers: [
      drawSeabed(36),
      drawWater(51),
      outlinePath('white', 'M9 22H37V41H9Z'),
      outlinePath('sea', 'M19 41V29H27V41ZM50 40V5'),
      outlinePath('brown', 'M2 24L23 5 44 24ZM22 49Q42 53 61 47Q58 58 50 58H32Q25 58 22 49Z'),
      outlinePath('red', 'M50 5L62 11 50 17Z'),
    ],
  },
  date: {
    layers: [
      outlinePath('white', 'M6 22H58V55Q58 60 53 60H11Q6 60 6 55Z'),
      outlinePath('red', 'M6 23V14Q6 9 11 9H53Q58 9 58 14V23Z'),
      strokePath(
        'sea',
        4.4,
        'M19 4V14M45 4V14M15 32h1M26 32h1M37 32h1M48 32h1M15 42h1M26 42h1M15 52h1M26 52h1',
      ),
      outlinePath('yellow', 'M35 39H52V55H35Z'),
      strokePath('sea', 2.4, 'M39 47L42 51 48 43'),
    ],
  },
  gps: {
    layers: [
      outlinePath('water', 'M10 38H54L62 61H2Z'),
      outlinePath('straw', 'M10 38H28Q16 48 24 53Q28 57 22 61H2Z'),
      outlinePath('red', 'M33 52C26 40 16 31 16 20A17 17 0 0 1 50 20C50 31 40 40 33 52Z'),
      outlinePath('white', traceCircle(33, 20, 7)),
    ],
  },
  gear: {
    layers: [
      outlinePath('water', 'M3 13H33V53H3Z'),
      strokeDetail(traceMesh({ x: 3, y: 13, columnCount: 3, rowCount: 4, cellSize: 10 })),
      outlinePath('orange', [6, 18, 30].map((x) => traceCircle(x, 11, 4)).join('')),
      strokePath('sea', 3.6, `M57 17V46C57 60 40 60 40 46V38L46 44${traceCircle(57, 12, 4)}`),
    ],
  },
  boat: {
    layers: [
      drawWater(52),
      outlinePath('white', 'M30 3Q50 15 54 35H30ZM25 11V35H8Z'),
      strokePath('sea', 2.4, 'M30 3V42'),
      outlinePath('red', 'M3 41H61Q57 56 46 56H18Q7 56 3 41Z'),
    ],
  },
  // A location marker over the seabed.
  habitat: {
    layers: [
      drawWater(24),
      ...outlineStroke('green', 2, 'M7 58C3 48 11 44 7 34M14 58C11 51 18 48 15 41'),
      drawSeabed(56),
      outlinePath('grey', 'M41 60Q42 51 49 53Q59 45 60 60Z'),
      outlinePath('yellow', traceSmallFish(22, 45, 23)),
      outlinePath('red', 'M32 36C27 27 20 22 20 14A12 12 0 0 1 44 14C44 22 37 27 32 36Z'),
      outlinePath('white', traceCircle(32, 14, 4.5)),
    ],
  },
  fishers: {
    layers: [
      outlinePath('blue', 'M2 48V36Q2 27 13 27Q24 27 24 36V48Z'),
      outlinePath('red', 'M40 48V36Q40 27 51 27Q62 27 62 36V48Z'),
      outlinePath('yellow', 'M17 59V47Q17 36 32 36Q47 36 47 47V59Z'),
      outlinePath(
        'brown',
        traceCircle(13, 17, 7.5) + traceCircle(51, 17, 7.5) + traceCircle(32, 25, 9),
      ),
    ],
  },
  hours: {
    layers: [
      outlinePath('lagoon', traceCircle(32, 32, 29)),
      outlinePath('white', traceCircle(32, 32, 24)),
      fillPath('yellow', 'M32 32V9A23 23 0 0 1 52 43.5Z'),
      strokePath('sea', 2.2, 'M32 9v3M55 32h-4M32 55v-4M9 32h4'),
      strokePath('sea', 3.6, 'M32 17V32L43 38.5'),
    ],
  },
  // A fish and a question mark.
  species: {
    layers: [
      outlinePath('red', 'M16 38Q21 26 31 28L31 38ZM19 54Q23 62 30 62V54Z'),
      outlinePath('orange', traceSmallFish(2, 46, 54)),
      strokeDetail('M16 38Q20 46 16 54'),
      outlinePath('white', traceCircle(47, 16, 14)),
      strokePath('sea', 3.4, 'M42 12C42 5 52 5 52 12C52 16 47 15 47 19M47 24.5h.1M11 44h.1'),
    ],
  },
  // Three like fish and their tally.
  count: {
    layers: [
      outlinePath('water', [12, 32, 52].map((y) => traceSmallFish(2, y, 35)).join('')),
      strokePath(
        'sea',
        3.2,
        'M9 11h.1M9 31h.1M9 51h.1M46 6V18M46 26V38M53 26V38M46 46V58M53 46V58M60 46V58',
      ),
    ],
  },
  // A hanging scale with a fish in its pan.
  weight: {
    layers: [
      strokePath('sea', 1.8, 'M32 28L6 53M32 28L58 53'),
      outlinePath('red', traceCircle(32, 16, 14.5)),
      outlinePath('white', traceCircle(32, 16, 10.5)),
      strokeDetail('M32 6v3M42 16h-3M22 16h3M25 9l2 2M25 23l2-2M39 23l-2-2'),
      outlinePath('water', traceSmallFish(15, 47, 33)),
      outlinePath('grey', 'M4 53H60Q55 62 42 62H22Q9 62 4 53Z'),
      strokePath('sea', 2.8, 'M32 16L37 11M22 46h.1'),
    ],
  },
  price: {
    layers: [
      outlinePath('green', 'M3 14L52 4 57 29 8 39Z'),
      outlinePath('white', traceCircle(30, 21, 7)),
      outlinePath('yellow', 'M34 33V55C34 62 61 62 61 55V33C61 26 34 26 34 33Z'),
      strokeDetail(
        'M34 33C34 39 61 39 61 33M34 40C34 46 61 46 61 40M34 47.5C34 53.5 61 53.5 61 47.5',
      ),
      outlinePath('yellow', traceCircle(19, 46, 15)),
      outlinePath('amber', traceCircle(19, 46, 9.5)),
    ],
  },
  // A fish on a measuring board.
  length: {
    layers: [
      outlinePath('yellow', 'M2 18H7V44H62V59H2Z'),
      strokePath('sea', 1.8, 'M14 44v8M21 44v5M28 44v8M35 44v5M42 44v8M49 44v5M56 44v8'),
      outlinePath('water', traceSmallFish(8, 31, 52)),
      strokeDetail('M22 23Q26 31 22 39'),
      strokePath('sea', 2.4, 'M9 10H60M14 5L9 10 14 15M55 5L60 10 55 15'),
      strokePath('sea', 3.4, 'M17 29h.1'),
    ],
  },
  note: {
    layers: [
      outlinePath('white', 'M7 4H47V60H7Z'),
      strokePath('lagoon', 2.6, 'M14 15H40M14 25H36M14 35H28M14 50q3-5 5-1t6 1'),
      outlinePath('yellow', 'M28 50L31 38 53 14 62 22 40 46Z'),
      outlinePath('red', 'M48 19.5L53 14 62 22 57 27.5Z'),
      outlinePath('sea', 'M28 50L29.5 44 34 48ZM31 38L40 46'),
    ],
  },
  number: {
    layers: [
      outlinePath('white', 'M8 12H56Q62 12 62 18V46Q62 52 56 52H8Q2 52 2 46V18Q2 12 8 12Z'),
      strokePath(
        'sea',
        3.6,
        'M9 26L14 22V42M23 26C24 19 36 21 34 29L23 42H35M43 24C52 17 58 30 48 31.5C59 32 54 47 43 40',
      ),
    ],
  },
  question: {
    layers: [
      outlinePath('water', BADGE_PATH),
      strokePath('sea', 6, 'M23 24C23 12 41 12 41 24C41 31 32 30 32 37M32 48h.1'),
    ],
  },
  yes: {
    layers: [
      outlinePath('green', BADGE_PATH),
      ...outlineStroke('white', 6.5, 'M18 33L28 43 46 22'),
    ],
  },
  no: {
    layers: [
      outlinePath('red', BADGE_PATH),
      ...outlineStroke('white', 6.5, 'M21 21L43 43M43 21L21 43'),
    ],
  },
  other: {
    layers: [
      outlinePath('silver', BADGE_PATH),
      strokePath('sea', 9, 'M18 32h.1M32 32h.1M46 32h.1'),
    ],
  },
  // An empty basket. A fish in a barred circle would read as a fishing ban.
  'nothing-caught': {
    layers: [
      outlinePath('straw', 'M3 28L10 56Q29 66 48 56L55 28Z'),
      strokeDetail('M7 44Q29 58 51 44M16 39L19 60M29 41V61M42 39L39 60'),
      outlinePath('brown', 'M3 28A26 13 0 1 1 55 28A26 13 0 1 1 3 28Z'),
      outlinePath('white', 'M8 28A21 9 0 1 1 50 28A21 9 0 1 1 8 28Z'),
      ...outlineStroke('red', 4.4, 'M42 5L59 22M59 5L42 22'),
    ],
  },
  woman: {
    layers: [
      ...outlineStroke('brown', 2.8, 'M25 25L16 39M39 25L48 39M28 52V60M36 52V60'),
      outlinePath('red', 'M24 23Q32 20 40 23L38 34 47 55H17L26 34Z'),
      outlinePath('brown', traceCircle(32, 14.5, 7)),
      outlinePath('yellow', 'M24 14Q21 3 33 4L40 2 43 7 39 8 40 14Q32 8 24 14ZM21 45H43L45 50H19Z'),
    ],
  },
  man: {
    layers: [
      ...outlineStroke('brown', 2.8, 'M21 27L19 42M43 27L45 42'),
      outlinePath('sea', 'M25 40H39L40 61H34.5L32 47 29.5 61H24Z'),
      outlinePath('blue', 'M21 21Q32 18 43 21L46 30H40V42H24V30H18Z'),
      outlinePath('brown', traceCircle(32, 11.5, 7)),
      outlinePath('white', 'M25 9V3H39V9Z'),
    ],
  },
  // A fish with roe, under the female symbol.
  female: {
    layers: [
      ...outlineStroke('red', 3, `${traceCircle(32, 13, 8.5)}M32 22V34M26 28.5H38`),
      outlinePath('pink', traceSmallFish(6, 50, 53)),
      strokePath('red', 3.6, 'M23 48h.1M28 47h.1M33 48h.1M21 53h.1M26 52h.1M31 53h.1M36 52h.1'),
      strokePath('sea', 3.4, 'M14 48h.1'),
    ],
  },
  male: {
    layers: [
      ...outlineStroke('blue', 3, `${traceCircle(27, 23, 9)}M34 16L45 5M36 5H45V14`),
      outlinePath('water', traceSmallFish(6, 50, 53)),
      strokeDetail('M20 42Q24 50 20 58'),
      strokePath('sea', 3.4, 'M14 48h.1'),
    ],
  },
  // A fish exchanged for a banknote.
  sold: {
    layers: [
      outlinePath('water', traceSmallFish(2, 15, 40)),
      outlinePath('green', 'M24 38H62V60H24Z'),
      outlinePath('yellow', traceCircle(43, 49, 6.5)),
      strokePath(
        'sea',
        3,
        'M10 14h.1M47 14Q56 16 55 31M50 26L55 32 61 27M18 50Q8 48 9 32M3 37L9 31 14 37M30 49h.1M56 49h.1',
      ),
    ],
  },
  // A fish in a cooking pot over a fire.
  eaten: {
    layers: [
      outlinePath('water', 'M29 28Q32 17 41 13L40 2 47 8 56 8 47 17Q48 23 45 28Z'),
      strokePath('sea', 2.2, 'M14 19q-3-4 0-7t0-7M23 19q-3-4 0-7t0-7'),
      outlinePath('silver', 'M9 29H55V39Q55 50 44 50H20Q9 50 9 39ZM4 25H60V30H4Z'),
      outlinePath('orange', 'M21 62Q13 56 20 47L25 52Q26 44 32 40Q38 45 39 52L44 47Q51 56 43 62Z'),
      fillPath('yellow', 'M28 61Q26 55 32 50Q38 55 36 61Z'),
    ],
  },
  weather: {
    layers: [
      strokePath('sea', 2.2, 'M21 2v4M2 21h4M7 7l3 3M35 7l-3 3M7 35l3-3'),
      outlinePath('yellow', traceCircle(21, 21, 11)),
      outlinePath('white', 'M21 47C9 47 10 32 21 32C22 17 44 15 48 29C65 27 66 47 52 47Z'),
      strokePath('blue', 3.2, 'M24 53l-3 7M37 53l-3 7M50 53l-3 7'),
    ],
  },
  tide: {
    layers: [
      drawWater(36, 'blue'),
      outlinePath('white', 'M18 4L31 20H23V48H13V20H5ZM46 58L33 42H41V14H51V42H59Z'),
    ],
  },
};
