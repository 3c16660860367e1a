import { fillPath, outlinePath, strokePath } from '../drawing';
import { drawFish } from './parts';

export const PELAGIC_FISH_DRAWINGS = {
  // Spindle body, sickle fins, finlets, crescent tail.
  tuna: drawFish({
    fins: [
      'yellow',
      'M18 22L22 13Q25 19 30 21ZM31 22Q35 11 43 8Q38 17 39 24L43 21 44 26 48 24 48 30ZM31 42Q35 53 43 56Q38 47 39 40L43 43 44 38 48 40 48 34ZM52 31Q55 20 62.5 15Q58 26 58 32Q58 38 62.5 49Q55 44 52 33Z',
    ],
    body: ['silver', 'M1.5 32C10 18 34 16 50 30L54 31V33L50 34C34 49 10 46 1.5 32Z'],
    markings: [
      fillPath('blue', 'M1.5 32C10 18 34 16 50 30L54 32Q28 30 1.5 32Z'),
      fillPath('sea', 'M18 31Q28 30 36 35Q26 36 18 35Z'),
    ],
    details: 'M2 32.5L8 34.5M15 25Q19 32 15 40',
    eye: [10, 30],
  }),
  // Long body, narrow wavy bars, finlets.
  kingfish: drawFish({
    rotation: -38,
    fins: [
      'grey',
      'M12 26L15 21 29 25 35 17 37 26 42 24 43 28 48 26 49 30ZM30 38L36 46 38 38 42 40 43 36 48 38 49 34ZM54 31Q56 23 62 21L59 32 62 43Q56 41 54 33Z',
    ],
    body: ['silver', 'M-6 32Q8 24 26 24.5Q42 25 57 31V33Q42 39 26 39.5Q8 40 -6 32Z'],
    markings: [
      fillPath('blue', 'M-6 32Q8 24 26 24.5Q42 25 57 31Q26 26 -6 32Z'),
      strokePath(
        'sea',
        1.5,
        'M16 29q-2 2 0 4t0 4M21 29q-2 2 0 4t0 4M26 29q-2 2 0 4t0 4M31 29q-2 2 0 4t0 4M36 29q-2 2 0 4t0 3M41 30v5M46 31v3',
      ),
    ],
    details: 'M-5 32L3 34M9 28Q12 33 9 37',
    eye: [4, 30.5, 1.9],
  }),
  // Green back with dark zigzags, two widely spaced dorsal fins.
  mackerel: drawFish({
    rotation: 25,
    fins: [
      'silver',
      'M17 24L22 15 28 24ZM35 25L39 19 43 28ZM35 39L39 45 43 36ZM18 40L23 46 25 40ZM51 31L61 22 57 32 61 42 51 33Z',
    ],
    body: ['white', 'M-1 32Q8 22 24 22.5Q40 23 53 31V33Q40 41 24 41.5Q8 42 -1 32Z'],
    markings: [
      fillPath('green', 'M-1 32Q8 22 24 22.5Q40 23 53 31V32Z'),
      strokePath('yellow', 2.4, 'M15 33.5H47'),
      strokePath(
        'sea',
        1.7,
        'M18 23l3 3-2 2 2 2M24 23l3 3-2 2 2 2M30 24l3 2-2 2 2 2M36 25l3 2-1 3M43 28l1 2',
      ),
    ],
    details: 'M0 32.5L6 35M12 26Q16 32 12 39',
    eye: [7, 30],
  }),
  // One central dorsal fin, deep belly, a row of spots.
  sardine: {
    layers: [
      outlinePath(
        'silver',
        'M23 12L28 5 35 13ZM48 18L59 10 55 19 59 27 48 20ZM26 41L31 34 38 42ZM51 47L62 39 58 48 62 56 51 49Z',
      ),
      outlinePath(
        'white',
        'M2 17Q20 6 50 18V20C30 29 11 28 2 17ZM5 46Q23 35 53 47V49C33 58 14 57 5 46Z',
      ),
      fillPath('blue', 'M12 14Q28 10.5 47 18Q28 16 13 17ZM15 43Q31 39.5 50 47Q31 45 16 46Z'),
      strokePath('sea', 1.3, 'M12 14Q16 18 13 23M15 43Q19 47 16 52'),
      strokePath(
        'sea',
        2.2,
        'M20 20h.1M25 20h.1M30 20h.1M35 20h.1M23 49h.1M28 49h.1M33 49h.1M38 49h.1',
      ),
      strokePath('sea', 3.2, 'M9 17.5h.1M12 46.5h.1'),
    ],
  },
  // A school of tiny fish with a rounded snout and a lateral stripe.
  anchovy: {
    rotation: 20,
    layers: [
      outlinePath(
        'straw',
        ['M9 12', 'M1 26', 'M21 38', 'M13 52']
          .map((start) => `${start}c1-6 18-5 33-1l7-4-2 5 2 5-7-4c-15 4-31 5-33-1Z`)
          .join(''),
      ),
      strokePath('white', 2, 'M20 12h19M12 26h19M32 38h19M24 52h19'),
      strokePath('sea', 2.8, 'M14 11.5h.1M6 25.5h.1M26 37.5h.1M18 51.5h.1'),
    ],
  },
  // Underbite with fangs, two small distant dorsal fins, dark bars.
  barracuda: drawFish({
    rotation: 42,
    fins: [
      'grey',
      'M22 26L25 18 30 26ZM42 27L46 19 49 28ZM42 35L46 43 49 34ZM21 37L25 43 27 37ZM55 29L64 22.5 60.5 31 64 40 55 33Z',
    ],
    body: ['silver', 'M0 26Q12 23.5 26 24.5Q44 25 57 29V33Q44 37 26 38Q3 40 -7 33L10 32Z'],
    markings: [
      strokePath('sea', 2.2, 'M23 25l-2 6M29 25l-2 6M35 26l-2 5M41 27l-2 4M47 28l-1.5 3'),
      fillPath('sea', 'M-6 33L-4.5 28 -2.5 33ZM-1 33L.5 29.5 2 33ZM2 27L3 31.5 5.5 29Z'),
    ],
    details: 'M16 27Q19 32 15 37',
    eye: [11.5, 28, 1.9],
  }),
  // Steep blunt head, scutes, sickle pectoral fin, deep fork.
  trevally: drawFish({
    fins: [
      'blue',
      'M19 18L23 12 27 18ZM28 18L37 8Q36 18 48 29ZM28 45L37 55Q36 46 48 35ZM51 31Q55 21 62.5 16L57 32 62.5 48Q55 43 51 33Z',
    ],
    body: ['silver', 'M2 35C3 22 13 16 24 17Q38 18 49 30L53 31V33L49 34Q38 46 24 46Q9 46 2 38Z'],
    markings: [
      fillPath('grey', 'M4 28C8 19 16 16 24 17Q38 18 49 30L36 31Q26 20 4 28Z'),
      outlinePath('yellow', 'M18 34Q26 37 36 36Q27 43 18 38Z'),
    ],
    details: 'M2 36L9 38M15 26Q19 34 14 43M17 26Q28 22 34 32H52M38 30v4M41 30v4M44 30v4M47 31v2',
    eye: [10, 29, 2.5],
  }),
  // Both jaws form a long beak; the fins sit far back.
  needlefish: drawFish({
    rotation: 45,
    fins: [
      'lagoon',
      'M45 29L49 22 52 27 58 31ZM45 35L49 42 52 37 58 33ZM60 31L68 26 66 32 68 38 60 33Z',
    ],
    body: [
      'white',
      'M-8 29L10 29.5Q20 27 36 27.5Q50 28 62 31V33Q50 36 36 36.5Q20 37 10 34.5L-8 35 10 32Z',
    ],
    markings: [fillPath('green', 'M10 29.5Q20 27 36 27.5Q50 28 62 31V32H10Z')],
    details: 'M19 29Q21 32 19 35',
    eye: [14.5, 31.6, 1.9],
  }),
  // Only the lower jaw is long, with a red tip; the lower tail lobe is longer.
  halfbeak: drawFish({
    rotation: -42,
    fins: ['yellow', 'M44 28L48 21 55 30ZM45 36L49 41 54 34ZM56 31L64 25 62 32 66 40 56 34Z'],
    body: ['white', 'M0 33.5L10 32.5 9 30.5Q18 25.5 32 26Q47 26 58 31V34Q46 38 32 38Q18 38 10 35Z'],
    markings: [
      fillPath('blue', 'M9 30.5Q18 25.5 32 26Q47 26 58 31Z'),
      strokePath('sea', 2.6, 'M27 30v2M34 30v2M41 30v2'),
      strokePath('red', 2.8, 'M-8 33.5H0'),
    ],
    details: 'M20 28Q23 32 20 36',
    eye: [15.5, 31.5],
  }),
  // Sailfish: bill and sail.
  billfish: drawFish({
    rotation: 38,
    fins: [
      'blue',
      'M14 29L13 16Q19 8 25 11Q31 7 35 12Q42 12 43 19L48 31ZM39 38L44 44 46 36ZM18 39L27 49 23 39ZM54 33Q56 25 61.5 20.5L59 34 63 44Q57 42 54 35Z',
    ],
    body: ['white', 'M-6.5 32.5L8 32Q14 26 24 27Q41 28 56 33V35Q40 40 24 40.5Q13 40 5 36.5L11 35Z'],
    markings: [fillPath('lagoon', 'M-6.5 32.5L8 32Q14 26 24 27Q41 28 56 33V34H11Z')],
    details: 'M19 27L18 14M25 26V12M31 27L33 13M37 28L40 17M18 30Q21 34 18 39',
    eye: [14, 32.3, 1.8],
  }),
  // Vertical forehead, dorsal fin along the whole back.
  dolphinfish: drawFish({
    rotation: 30,
    fins: [
      'blue',
      'M6 23Q7 15 16 15Q36 16 51 27V31ZM28 38L31 44 50 36V33ZM12 39L19 47 20 39ZM51 31L61 21.5 56 32 61 42 51 34Z',
    ],
    body: ['yellow', 'M1 35C0 24 4 21 12 22Q34 23 53 31V34Q32 40 15 41Q4 41 1 35Z'],
    markings: [
      fillPath('green', 'M1 30Q2 21 12 22Q34 23 53 31V32Q26 32 1 30Z'),
      strokePath('blue', 1.8, 'M27 35h.1M33 34h.1M39 34h.1'),
    ],
    details: 'M1.5 36L7 37M12 28Q16 34 12 40M16 34L23 35 16 37',
    eye: [7.5, 32.5, 2],
  }),
  // Ribbon body, drawn arched, with a long black spiny dorsal fin.
  snoek: drawFish({
    fins: [
      'sea',
      'M14 25L12 17 17 19 18 13 22 16 25 11 28 15 32 11 34 16 39 13 40 19 49 18 47 27ZM42 32L42 39 47 37ZM53 41L62 48 54 47 48 54 51 42Z',
    ],
    body: ['silver', 'M2 37C9 24 22 17 34 19Q49 22 54 42L51 43C44 28 32 27 22 32Q12 37 2 43L9 35Z'],
    markings: [fillPath('blue', 'M15 24Q24 17 34 19Q49 22 54 42C44 22 29 21 18 28Z')],
    details: 'M16 25Q20 28 19 33M23 28L29 26.5',
    eye: [12.5, 30.5, 2],
  }),
};
