import { fillPath, outlinePath, outlineStroke, strokeDetail, strokePath } from '../drawing';
import { drawEye, drawFish } from './parts';

const THICK_LIPS_PATH = 'M11 37C8 29 -1 31 2 37ZM11 37C8 45 0 43 2.5 37Z';

export const REEF_FISH_DRAWINGS = {
  // Oval body, small blunt snout, long spiny dorsal and anal fins.
  rabbitfish: drawFish({
    fins: [
      'yellow',
      'M14 24L18 15 20 17.5 24 12.5 26 15.5 31 12 32 15.5 37.5 13.5 38 17 43 16Q50 20 48 31ZM27 44L32 52 33.5 49.5 38 51.5 39 48.5Q49 48 48 35ZM17 42L21 50 23 43ZM51 31L62.5 22 58.5 33 62.5 44 51 35Z',
    ],
    body: [
      'olive',
      'M2 34Q2 31 6 29C11 23 19 21 28 21C38 21 45 27 50 31.5H53V34.5H50C45 40 38 45 28 45C18 45 11 42 6 38Q2 37 2 34Z',
    ],
    markings: [
      fillPath('silver', 'M6 38Q28 40 50 34.5C45 40 38 45 28 45C18 45 11 42 6 38Z'),
      strokePath(
        'white',
        1.8,
        'M22 26h.1M28 25h.1M34 26h.1M25 30h.1M31 30h.1M37 30h.1M42 30h.1M34 34h.1M40 34h.1',
      ),
    ],
    details:
      'M2 34.5H5.5M16 27Q19 34 15 40M20 34L27 33Q26 38 20 37M24 13L22 21M31 12L28 21M37 14L34 22M43 16L40 24M32 52L30 45M38 51L36 44',
    eye: [11, 30.5],
  }),
  // Long sloping snout, blue streaks below the eye.
  emperor: drawFish({
    fins: [
      'orange',
      'M22 20L26 12Q38 12 48 22L48 30ZM36 44L43 50 48 38ZM21 45L27 54 29 45ZM51 31L62 21 58 34 62 46 51 36Z',
    ],
    body: ['straw', 'M1.5 40L18 22C25 15 40 19 50 31H53V36H50C42 44 32 47 22 46Q10 46 2.5 43Z'],
    markings: [
      fillPath('grey', 'M1.5 40L18 22 21 20Q29 34 21 46Q10 46 2.5 43Z'),
      strokePath('water', 1.5, 'M15 30L8 36M17 33L13 38M20 34L18 40'),
      strokePath('red', 2.6, 'M24 27Q26 34 24 39M3 41.5H9'),
    ],
    details: 'M2 41.5H10M23 25Q28 35 21 45M28 36L39 33Q36 40 28 39',
    eye: [19, 27.5, 2.5],
  }),
  // Blunt head, beak, large scales, lunate tail.
  parrotfish: drawFish({
    fins: [
      'purple',
      'M17 21L20 14Q35 12 46 20L46 28ZM31 44L33 50Q42 49 46 43V37ZM49 28Q54 19 62.5 17Q56 26 57 32Q56 38 62.5 47Q54 45 49 37Z',
    ],
    body: ['green', 'M6 31C6 21 16 18 26 19Q40 19 48 27L52 28V37H48Q39 46 25 46C15 46 8 43 6 37Z'],
    markings: [
      strokePath(
        'water',
        1.4,
        'M27 23q4 3 0 6M33 24q4 3 0 6q4 3 0 6q4 3 0 6M39 27q4 3 0 6q4 3 0 6M45 30q3 2.5 0 5',
      ),
      strokePath('pink', 2.2, 'M14 34L18 32.5M14 39L17 38'),
    ],
    mouth: ['white', 'M8 28Q1 28 1.5 34.5L11 35ZM2.5 37Q4 42 9 41L11 35Z'],
    details: 'M19 25Q23 33 19 42M23 34L30 32Q30 39 23 38',
    eye: [14, 26.5],
  }),
  // Large mouth, rounded tail, spots.
  grouper: drawFish({
    fins: [
      'orange',
      'M19 21L21 13 24 16 27 12 30 16 33 13 36 16C44 10 51 18 46 27ZM35 45C40 56 50 49 45 39ZM20 46Q23 57 29 52L28 46ZM50 29L57 23C64 26 64 41 57 44L50 38Z',
    ],
    body: [
      'brown',
      'M3 29C10 21 20 18 29 19Q41 20 48 28L52 29V38L48 39Q39 48 25 48Q10 48 1.5 38L13 36Z',
    ],
    markings: [
      strokePath(
        'straw',
        2.8,
        'M22 23.5h.1M29 24h.1M36 25h.1M26 29h.1M33 30h.1M41 29h.1M47 33h.1M39 35h.1M43 39h.1M36 42h.1M15 42h.1',
      ),
    ],
    details: 'M19 27Q24 36 19 45M24 36C34 31 35 45 24 41',
    eye: [13, 28],
  }),
  // Red body, triangular head, black flank spot, shallowly forked tail.
  snapper: drawFish({
    fins: [
      'pink',
      'M19 22L22 12 26 15 29 12 32 16 35 14 38 19Q48 16 47 29ZM36 42L42 51Q47 46 47 36ZM20 43L26 53 29 44ZM50 30L62.5 20Q57 33 62.5 46L50 36Z',
    ],
    body: ['red', 'M2 34Q12 21 25 20Q39 20 49 30H53V36H49Q39 45 26 45Q12 45 3 38L9 36Z'],
    markings: [
      strokePath('pink', 2.4, 'M22 41.5Q33 43 42 37.5'),
      strokePath('sea', 6.5, 'M38 29h.1'),
    ],
    details: 'M18 27Q22 35 17 42M23 34L34 35Q29 39 23 37',
    eye: [12.5, 30],
  }),
  // Chin barbels, two separate dorsal fins.
  goatfish: drawFish({
    fins: [
      'yellow',
      'M18 23L22 9 30 23ZM35 24L38 15 46 27ZM36 37L41 45 45 35ZM20 39L26 47 28 39ZM50 29L62 19 57 31 62 43 50 34Z',
    ],
    body: ['pink', 'M2 35Q8 22 22 21Q36 21 49 28L52 29V34Q36 40 21 40Q8 40 2 35Z'],
    markings: [
      strokePath('red', 3, 'M20 28Q35 27.5 50 31'),
      ...outlineStroke('yellow', 1.5, 'M5 38Q3 46 7 53M8 39Q9 47 15 51'),
    ],
    details: 'M2 35H7M16 26Q20 32 16 38M21 33L28 34 22 36',
    eye: [11.5, 29],
  }),
  // Disc-shaped body, stripes, scalpel at the tail base.
  surgeonfish: drawFish({
    fins: [
      'yellow',
      'M13 20C20 7 40 7 47 18L46 31ZM19 45C28 58 42 55 47 46L46 35ZM49 31Q53 22 62 17Q54 32 62 48Q53 43 49 35Z',
    ],
    body: [
      'blue',
      'M2 36L5 33C6 21 15 16 26 16Q41 17 47 29L52 30V36L47 37Q40 48 26 48Q13 48 6 39L2 38Z',
    ],
    markings: [
      strokePath('water', 1.4, 'M20 22Q30 20 38 24M22 27Q31 26 39 28M22 42Q31 43 38 39'),
      outlinePath('orange', 'M38 33L46 30.5 51 33 46 35.5ZM20 33L30 31Q29 39 20 37Z'),
    ],
    details: 'M16 29Q19 36 14 42',
    eye: [12.5, 26],
  }),
  // Forehead hump, thick lips, swept-back fins.
  wrasse: drawFish({
    fins: [
      'olive',
      'M22 20L26 15Q40 14 54 18L46 29ZM30 46L33 51Q44 52 54 48L46 38ZM20 46L24 55 27 46ZM50 30L59 25Q65 34 59 42L50 38Z',
    ],
    body: [
      'lagoon',
      'M5 34L10 27C4 17 15 11 22 19Q38 18 47 29L52 30V38H47Q39 48 26 48Q13 48 5 40Z',
    ],
    markings: [
      strokePath('water', 1.6, 'M28 24v5M33 24v7M38 26v6M43 31v6M33 36v7M38 36v5M28 42v2'),
    ],
    mouth: ['water', THICK_LIPS_PATH],
    details: 'M20 28Q24 37 18 45M24 35C31 31 31 41 24 39',
    eye: [15.5, 28],
  }),
  // Thick lips, black stripes, spotted yellow fins.
  sweetlips: drawFish({
    fins: [
      'yellow',
      'M17 21L21 12Q30 11 35 15Q49 12 48 29ZM35 43L41 52Q47 48 46 37ZM19 44L24 54 29 44ZM50 30L61 23Q64 33 61 44L50 37Z',
    ],
    body: ['white', 'M5 34C7 23 16 19 25 19Q40 20 48 29L52 30V37H48Q38 45 25 45Q12 45 5 40Z'],
    markings: [
      strokePath(
        'sea',
        2.6,
        'M18 24Q32 22 44 28M21 30Q36 29 51 33M21 36Q34 37 44 36.5M58 29h.1M56 34h.1M59 38h.1M25 15.5h.1M39 19h.1M44 22h.1M41 46h.1',
      ),
      fillPath('yellow', 'M5 34Q7 24 16 21Q23 32 16 44L5 40Z'),
    ],
    mouth: ['pink', THICK_LIPS_PATH],
    details: 'M16 21Q23 32 16 44',
    eye: [13, 29],
  }),
  // Rhomboid body, high-set eye, trigger spine, opposed rear fins.
  triggerfish: drawFish({
    fins: [
      'water',
      'M22 18L23 5 31 17ZM35 18L42 10Q51 18 49 30ZM35 46L42 54Q51 46 49 35ZM51 30L61 24Q63 33 61 41L51 35Z',
    ],
    body: ['yellow', 'M2 34L21 17Q29 14 36 18L49 30H53V35H49L36 46 28 52Q13 46 2 37Z'],
    markings: [
      fillPath('white', 'M5 39L25 35 49 33V35L36 46 28 52Q13 46 5 39Z'),
      strokePath('sea', 3.4, 'M22 18L21 37M37 21L31 31 28 43M33 30L35 43M36 29L42 38'),
      strokePath('orange', 2, 'M6 35L17 39'),
    ],
    details: 'M2 35.5H6',
    eye: [21.5, 23.5],
  }),
  // Steep forehead, deep body, dark bars.
  seabream: drawFish({
    fins: [
      'grey',
      'M16 18L19 9 23 12 27 8 30 13 35 11 37 16Q47 18 48 30ZM32 47L37 53Q46 47 48 37ZM18 47L23 56 27 48ZM50 31L62 20 57 34 62 47 50 36Z',
    ],
    body: ['silver', 'M3 37C5 24 13 15 24 15Q39 16 48 31H52V36H48Q40 49 25 49Q11 49 3 40Z'],
    markings: [
      fillPath(
        'sea',
        'M21 15H26L24 33ZM30 16L34 18 32 40ZM38 20L42 24 39 40ZM45 28L50 31V36L45 39Z',
      ),
      strokePath('amber', 2.4, 'M8 26L12 23'),
    ],
    details: 'M3 38.5H8M17 28Q21 37 15 45M21 37L30 41 21 41',
    eye: [12, 30, 2.5],
  }),
  // Downward protrusible mouth, long first dorsal ray.
  mojarra: drawFish({
    fins: [
      'yellow',
      'M23 22Q25 8 41 6Q31 12 33 19L47 27V31ZM34 43L37 50 47 37ZM21 44L26 52 28 44ZM49 31L62 19 55 34 62 48 49 36Z',
    ],
    body: ['white', 'M2 40L8 33Q14 24 24 20Q38 22 48 31H51V36H48Q37 46 25 45Q17 45 11 40L5 44Z'],
    markings: [
      fillPath('silver', 'M18 23L24 20Q38 22 48 31H51V33H21Z'),
      strokePath('grey', 1.8, 'M26 25v7M31 26v7M36 28v6M41 30v4'),
    ],
    details: 'M8 34L11 40M20 29Q23 36 18 42M24 37L33 38 24 40',
    eye: [15, 32.5, 2.9],
  }),
  // Moray: serpentine body, open jaws.
  eel: {
    layers: [
      outlinePath(
        'yellow',
        'M22 8C42 -2 60 8 57 23C55 37 28 37 24 43C26 48 46 39 62 50L40 54 16 46 40 20Z',
      ),
      outlinePath(
        'olive',
        'M3 13Q12 6 24 8C42 5 54 12 52 23C50 35 22 34 20 43C20 52 44 43 62 50C44 52 38 61 20 58C4 55 6 37 19 31C28 26 41 26 40 21C38 17 28 22 20 22Q11 24 5 21L14 16Z',
      ),
      strokePath(
        'sea',
        2.4,
        'M27 13h.1M34 12h.1M41 14h.1M46 20h.1M42 27h.1M33 30h.1M24 34h.1M16 39h.1M14 47h.1M20 53h.1M29 53h.1M38 52h.1',
      ),
      strokeDetail('M6 14v2M9 15v2'),
      drawEye(15, 12, 2),
    ],
  },
  // Both eyes on one side, a continuous fringe of fins.
  flatfish: {
    layers: [
      outlinePath(
        'straw',
        'M9 25C18 5 42 7 51 30V34C42 57 18 59 9 39ZM50 30L59 24Q65 32 59 40L50 34Z',
      ),
      strokeDetail(
        'M18 16l2 6M25 13v6M32 12l-1 7M39 15l-2 6M45 20l-3 5M18 48l2-6M25 51v-6M32 52l-1-7M39 49l-2-6M45 44l-3-5M54 31l6-2M54 33l6 2',
      ),
      outlinePath('brown', 'M2 32C10 14 38 13 49 29L53 30V34L49 35C38 51 10 50 2 32Z'),
      strokePath('straw', 2.8, 'M27 25h.1M35 27h.1M28 33h.1M42 32h.1M35 37h.1M25 40h.1'),
      strokeDetail('M3 33L8 36M19 27Q22 34 17 40'),
      drawEye(10, 30),
      drawEye(14.5, 25.5),
    ],
  },
};
