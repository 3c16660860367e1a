import { outlinePath, outlineStroke, strokeDetail, strokePath, traceCircle } from '../drawing';
import { drawSeabed, drawWater } from './parts';

export const BOAT_DRAWINGS = {
  'on-foot': {
    layers: [
      drawWater(46),
      drawSeabed(56),
      ...outlineStroke(
        'brown',
        3,
        'M29 39L23 47 21 58H16M34 39L38 49 45 56 42 59M28 19L22 29 15 31M36 19L43 26 44 34',
      ),
      outlinePath('blue', 'M26 33H38L39 44 33 45 31 40 28 45 22 42Z'),
      outlinePath('red', 'M25 18Q32 14 38 18V35H26Z'),
      outlinePath('brown', traceCircle(30, 8.5, 6)),
    ],
  },
  // Mtumbwi: one hollowed log and a paddle.
  dugout: {
    layers: [
      drawWater(47),
      outlinePath('yellow', 'M29 23Q35 19 40 23L42 41H29Z'),
      outlinePath(
        'brown',
        `M2 34Q32 43 62 34Q58 51 46 51H18Q6 51 2 34Z${traceCircle(34, 14, 5.5)}`,
      ),
      strokePath('sea', 3, 'M31 25L25 22M33 27L28 33H22'),
      strokePath('sea', 2.4, 'M27 15L18 46'),
      outlinePath('straw', 'M19 42Q24 50 15 60Q10 49 19 42Z'),
    ],
  },
  // Three painted planks between a raised stem and stern, and no float.
  'planked-canoe': {
    layers: [
      drawWater(49),
      outlinePath('green', 'M27 17Q33 13 38 17L40 35H27Z'),
      outlinePath('straw', 'M4 25Q32 38 60 25L52 52Q32 57 12 52Z'),
      outlinePath('blue', 'M6.7 34Q32 44 57.3 34L54.7 43Q32 51 9.3 43Z'),
      strokeDetail('M42 31V38M33 39V47M43 46V54'),
      outlinePath('brown', `M2 20H6L14 52H10ZM62 20H58L50 52H54Z${traceCircle(32, 8.5, 5.5)}`),
      strokePath('sea', 2.6, 'M29 19L23 16M31 21L27 26H22M23.5 9L19 47'),
      outlinePath('white', 'M19.5 43Q26 51 17.5 62Q11 50 19.5 43Z'),
    ],
  },
  // Ngalawa: a narrow hull, two booms and a float on each side.
  outrigger: {
    layers: [
      drawWater(17),
      outlinePath('yellow', 'M20 21H61Q58 26 53 26H28Q23 26 20 21Z'),
      strokePath('sea', 2.6, 'M29 22L22 37M53 22L46 37'),
      outlinePath('red', 'M30 17Q35 14 40 17L41 37H29Z'),
      outlinePath(
        'brown',
        `M2 27Q9 35 32 35Q54 35 62 31Q58 45 47 45H18Q6 44 2 27Z${traceCircle(35, 9, 5.5)}`,
      ),
      ...outlineStroke('straw', 1.6, 'M23 35L14 55M47 35L38 55'),
      outlinePath('yellow', 'M4 53H49Q46 59 40 59H13Q7 59 4 53Z'),
    ],
  },
  // Vezo pirogue: a square sail between two spars, and one float.
  'sailing-outrigger': {
    layers: [
      drawWater(46),
      outlinePath('white', 'M12 4Q32 8 53 3L48 34Q32 30 17 34Z'),
      outlinePath('straw', 'M22 11H31V19H22ZM33 19H41V26H33Z'),
      strokePath('sea', 2, 'M11.5 2L18 41M53.5 2L47 41'),
      outlinePath('red', 'M2 34Q10 41 32 40Q54 41 62 34Q57 49 46 49H18Q7 49 2 34Z'),
      strokePath('sea', 2.6, 'M24 41L19 56M42 41L45 56'),
      outlinePath('straw', 'M8 54H56Q53 60 46 60H18Q11 60 8 54Z'),
    ],
  },
  // Lateen sail on a long slanted yard.
  dhow: {
    layers: [
      drawWater(54),
      strokePath('sea', 2.4, 'M31 48L28 16'),
      outlinePath('white', 'M5 36Q24 14 52 3Q47 22 56 39Q30 33 5 36Z'),
      strokePath('sea', 2.6, 'M3 38Q24 14 54 2'),
      strokeDetail('M25 19Q23 27 26 35M38 10Q35 24 41 36'),
      outlinePath('brown', 'M2 41Q24 49 47 46V43H61L57 58H18Z'),
      strokePath('white', 1.8, 'M14 49Q34 53 56 50'),
    ],
  },
  rowboat: {
    layers: [
      drawWater(44),
      outlinePath('red', 'M25 20Q32 16 39 20L40 34H24Z'),
      outlinePath('brown', traceCircle(32, 11, 5.5)),
      outlinePath('white', 'M13 33L32 29 51 33Q50 50 32 55Q14 50 13 33Z'),
      outlinePath('green', 'M13 33L32 29 51 33 49.5 40 32 36 14.5 40ZM32 29V55'),
      strokePath('sea', 2.6, 'M25 21L21 27M39 21L43 27M24 24L8 44M40 24L56 44'),
      outlinePath('straw', 'M9 40L13 43 6 55 1.5 51ZM55 40L51 43 58 55 62.5 51Z'),
    ],
  },
  // Open fibreglass boat with an outboard engine.
  motorboat: {
    layers: [
      drawWater(44),
      strokePath('sea', 3.4, 'M55 28V52H58M50 24L41 22'),
      outlinePath('white', 'M2 24Q24 32 51 32V47H19Q7 41 2 24Z'),
      outlinePath('blue', 'M2 24Q24 32 51 32V38Q24 38 5 32Z'),
      outlinePath('red', 'M48 19Q48 15 53 15H58Q62 15 62 20V28H48Z'),
      strokePath('sea', 2.6, 'M60 47V57'),
      strokePath('white', 2, 'M52 21H58M14 53H30M26 58H46'),
    ],
  },
  'deck-boat': {
    layers: [
      drawWater(52),
      strokePath('sea', 2.2, 'M42 38V5M42 30L60 12M24 17V8'),
      strokeDetail('M42 6L60 12V27'),
      outlinePath('white', 'M16 19H35V40H14ZM13 16H37V20H13Z'),
      outlinePath('water', 'M19 24H24V30H18.5ZM27 24H32V30H27Z'),
      outlinePath('blue', 'M2 32Q20 39 61 39L58 56H14Q5 46 2 32Z'),
      strokePath('white', 3.6, 'M17 45h.1M28 46.5h.1M39 47h.1M50 47h.1'),
    ],
  },
};
