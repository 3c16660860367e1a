import { fillPath, outlinePath, strokeDetail, strokePath } from '../drawing';
import { drawEye, drawFish } from './parts';

export const COASTAL_FISH_DRAWINGS = {
  // Blunt flat head, two short dorsal fins, lengthwise stripes.
  mullet: drawFish({
    rotation: -20,
    fins: [
      'grey',
      'M22 24L24 14 27 18 29 16 32 24ZM39 25L42 17 47 28ZM38 39L43 46 46 36ZM21 40L26 47 28 40ZM51 29L61 22 58 32 61 42 51 35Z',
    ],
    body: ['silver', 'M0 31C1 25 14 23 26 23Q41 23 53 29V35Q40 41 25 41C12 41 1 38 0 31Z'],
    markings: [
      fillPath('grey', 'M1 29C5 24 16 23 26 23Q41 23 53 29Q26 25 1 29Z'),
      strokePath('sea', 1, 'M18 29.5Q34 28.5 49 30.5M18 33H49M18 36.5Q32 37.5 44 35.5'),
    ],
    details: 'M0 32L4 33M13 26Q17 32 12 38',
    eye: [7, 30.5, 2.4],
  }),
  // Notched dorsal fin, pearly lateral spots, pointed tail.
  kob: drawFish({
    rotation: 25,
    fins: [
      'brown',
      'M15 24L21 13 29 22 32 18Q42 19 48 25L47 30ZM37 38L42 46 46 36ZM16 40L22 48 24 40ZM52 29L59 25Q63 27 65.5 32Q63 38 59 40L52 35Z',
    ],
    body: ['grey', 'M-1 33Q6 23 21 22Q38 23 50 29H54V35H50Q36 41 20 41Q7 41 0 36L6 34.5Z'],
    markings: [
      fillPath('silver', 'M0 36L6 34.5 54 33V35H50Q36 41 20 41Q7 41 0 36Z'),
      strokePath('white', 2.4, 'M20 28h.1M25 28h.1M30 28.5h.1M35 29.5h.1M40 30.5h.1M45 31.5h.1'),
    ],
    details: 'M13 26Q18 33 13 39M18 34L27 36 18 37.5',
    eye: [7.5, 30],
  }),
  // Flat head, long whiskers, tall dorsal spine, adipose fin.
  catfish: drawFish({
    fins: [
      'grey',
      'M22 26L25 10Q31 17 32 26ZM41 28Q46 20 48 30ZM37 38L43 46 48 35ZM21 39L30 49 29 39ZM51 31Q55 23 62 20L57 33 62 44Q55 42 51 35Z',
    ],
    body: ['grey', 'M5 33Q12 25 25 24Q39 25 53 31V35Q38 41 24 41Q10 41 5 36Z'],
    markings: [
      fillPath('white', 'M5 35Q30 37 53 34Q38 41 24 41Q10 41 5 36Z'),
      strokePath(
        'sea',
        1.7,
        'M8 32C0 26 1 16 10 13M10 35C16 40 14 50 21 55M7 37Q2 43 3 50M10 39Q8 46 10 52',
      ),
    ],
    details: 'M5 34.5H11M20 28Q23 33 20 39',
    eye: [14.5, 31, 1.8],
  }),
  // Tall dorsal fin, gill slits, long upper tail lobe.
  shark: drawFish({
    rotation: 15,
    fins: [
      'grey',
      'M21 26Q25 14 33 11Q31 20 35 27ZM43 29L47 24 48 31ZM39 37L44 42 45 35ZM18 38Q22 49 31 52L28 38Z',
    ],
    body: [
      'grey',
      'M0 32Q12 24 27 24.5Q40 26 51 31Q53 20 59 15Q59 26 57 33L60 43Q54 40 51 35Q36 41 22 40Q8 39 0 32Z',
    ],
    markings: [fillPath('white', 'M2 33Q26 36 50 34Q36 41 22 40Q8 39 2 33Z')],
    details: 'M7 36.5L12 35M16 29q1 3 0 6M19 29q1 3 0 6M22 29q1 3 0 6',
    eye: [9.5, 30.8, 1.6],
  }),
  // Seen from above: wings, blue spots, whip tail.
  ray: {
    rotation: -40,
    layers: [
      outlinePath('sea', 'M30.5 42Q29 56 36 62Q38 66 33 72Q40 66 37 61Q32 55 33.5 42Z'),
      outlinePath(
        'straw',
        'M32 2Q38 9 46 13Q56 18 61 27Q47 31 39 41Q38 48 32 45Q26 48 25 41Q17 31 3 27Q8 18 18 13Q26 9 32 2Z',
      ),
      strokePath(
        'blue',
        3.4,
        'M14 23h.1M21 19h.1M21 28h.1M50 23h.1M43 19h.1M43 28h.1M32 25h.1M32 34h.1',
      ),
      strokeDetail('M27 20Q25 30 29 40M37 20Q39 30 35 40'),
      drawEye(28, 14),
      drawEye(36, 14),
    ],
  },
  fish: drawFish({
    fins: [
      'lagoon',
      'M20 21Q28 10 39 14L38 25ZM25 43Q29 52 37 51L36 40ZM46 30Q52 21 61 20Q57 32 61 44Q52 43 46 34Z',
    ],
    body: ['water', 'M3 32C12 16 36 16 49 30V34C36 48 12 48 3 32Z'],
    markings: [],
    details: 'M19 24Q24 32 19 40',
    eye: [13, 30],
  }),
  // A basket of different fish.
  mixed: {
    layers: [
      outlinePath('red', 'M14 40Q2 28 5 14Q20 19 26 38Z'),
      outlinePath('yellow', 'M37 38Q39 25 48 20L46 9 53 15 62 15 53 23Q55 32 50 40Z'),
      outlinePath('water', 'M25 40Q17 18 30 3Q44 17 38 40Z'),
      strokePath('sea', 3.2, 'M9.5 21h.1M29 12h.1'),
      outlinePath('straw', 'M7 39H57L51 61H13ZM5 35H59V41H5Z'),
      strokeDetail(
        'M24 18Q31 22 38 18M8 29Q14 29 17 23M10 48H54M12 54.5H52M19 41L22 61M32 41V61M45 41L42 61',
      ),
    ],
  },
};
