/** Invertebrates, reptiles and mammals. */

import {
  fillPath,
  outlinePath,
  outlineStroke,
  strokeDetail,
  strokePath,
  traceCircle,
} from '../drawing';
import { drawEye, drawFish } from './parts';

export const OTHER_ANIMAL_DRAWINGS = {
  octopus: {
    layers: [
      ...outlineStroke(
        'red',
        3.4,
        'M26 31C15 36 5 32 6 24Q8 19 12 23M26 34C18 43 9 38 5 44Q4 49 9 49M29 35C27 46 16 48 16 56Q18 60 21 58M31 36C32 46 25 52 29 59M38 31C49 36 59 32 58 24Q56 19 52 23M38 34C46 43 55 38 59 44Q60 49 55 49M35 35C38 46 49 48 49 56Q47 60 44 58M33 36C35 46 39 51 36 59',
      ),
      outlinePath('red', 'M24 33Q24 29 22 26C11 -4 53 -4 42 26Q40 29 40 33'),
      fillPath('red', 'M25 31H39Q41 39 32 39Q23 39 25 31Z'),
      strokePath('pink', 2.4, 'M25 14Q26 9 31 8.5'),
      drawEye(27.5, 26, 2.6),
      drawEye(36.5, 26, 2.6),
    ],
  },
  // Narrow mantle, arrowhead fins, two long tentacles.
  squid: {
    rotation: 45,
    layers: [
      ...outlineStroke(
        'pink',
        1.8,
        'M28 44Q21 52 23 61M36 44Q43 52 41 61M29.5 45Q27 52 28 58M32 45V61M34.5 45Q37 52 36 58',
      ),
      outlinePath(
        'red',
        'M32 -8L46 12 32 22 18 12ZM23 58q-4 4 1 8q3-4-1-8ZM41 58q4 4-1 8q-3-4 1-8Z',
      ),
      outlinePath('pink', 'M27 35Q23 44 29 47H35Q41 44 37 35Z'),
      outlinePath('pink', 'M32 -6Q41 12 39 36Q32 34 25 36Q23 12 32 -6Z'),
      strokePath('red', 2, 'M32 10h.1M30 17h.1M34 22h.1M29 27h.1M35 30h.1'),
      strokePath('sea', 3.4, 'M29 40.5h.1M35 40.5h.1'),
    ],
  },
  // Broad striped mantle with a fin all round, short arms.
  cuttlefish: {
    layers: [
      ...outlineStroke(
        'straw',
        2.2,
        'M15 27Q7 26 5 19M14 30Q7 31 3.5 27M14 34Q7 33 3.5 37M15 37Q7 38 5 45',
      ),
      outlinePath(
        'straw',
        'M23 22Q25 13 32 15Q37 11 43 15Q50 14 53 20Q61 22 60 28Q64 32 60 36Q61 42 53 44Q50 50 43 49Q37 53 32 49Q25 51 23 42Z',
      ),
      outlinePath('straw', 'M25 23C7 18 7 46 25 41Z'),
      outlinePath('brown', 'M23 22C38 16 56 21 57 32C56 43 38 48 23 42Q26 32 23 22Z'),
      strokePath(
        'white',
        1.7,
        'M30 23q3 4 1 9t0 9M36 22q3 5 1 10t0 10M42 23q3 4 1 9t0 9M48 26q3 3 1 6t0 6',
      ),
      drawEye(18, 27),
      drawEye(18, 37),
    ],
  },
  // Spiny lobster: long antennae and no claws.
  lobster: {
    layers: [
      strokePath(
        'sea',
        2.2,
        'M26 24L18 21 13 26M25 28L17 28 12 34M25 32L18 35 15 42M38 24L46 21 51 26M39 28L47 28 52 34M39 32L46 35 49 42',
      ),
      ...outlineStroke('orange', 1.3, 'M29 18C22 -4 2 0 4 30M35 18C42 -4 62 0 60 30'),
      outlinePath('orange', 'M29 52L21 59Q25 63 29 60Q32 64 35 60Q39 63 43 59L35 52Z'),
      outlinePath(
        'red',
        'M25 35Q24 47 28 54H36Q40 47 39 35ZM32 14C22 16 22 29 25 36H39C42 29 42 16 32 14Z',
      ),
      strokeDetail('M25 41H39M26 45.5H38M27 50H37'),
      strokePath('yellow', 2, 'M29 25h.1M35 25h.1M32 28h.1M28.5 31h.1M35.5 31h.1'),
      strokePath('sea', 3, 'M29 19.5h.1M35 19.5h.1'),
    ],
  },
  crab: {
    layers: [
      ...outlineStroke(
        'orange',
        2,
        'M18 39L8 38 3 44M19 43L10 46 7 53M23 47L17 52 17 58M46 39L56 38 61 44M45 43L54 46 57 53M41 47L47 52 47 58M20 34L11 30 10 24M44 34L53 30 54 24',
      ),
      outlinePath(
        'red',
        'M11 26C-1 22 2 7 13 5L11 16 21 10C24 19 19 26 11 26ZM53 26C65 22 62 7 51 5L53 16 43 10C40 19 45 26 53 26Z',
      ),
      outlinePath(
        'sea',
        `M27 29V25M37 29V25${traceCircle(27, 24, 1.5)}${traceCircle(37, 24, 1.5)}`,
      ),
      outlinePath('orange', 'M14 37C18 25 46 25 50 37Q46 50 32 50Q18 50 14 37Z'),
      strokeDetail('M25 35Q28 39 26 43M39 35Q36 39 38 43M28 39H36'),
    ],
  },
  prawn: {
    layers: [
      strokeDetail(
        'M12 20C-2 26 2 46 12 54M12 17C14 4 36 2 54 6M20 28L15 36M25 30L21 39M30 30L28 39M36 31L34 37M41 33L37 39M43 38L38 42',
      ),
      outlinePath('red', 'M35 50L22 46 25 53 21 60 36 57Z'),
      outlinePath('pink', 'M33 13C66 12 68 56 35 58L33 50C48 47 48 31 33 30Z'),
      outlinePath('orange', 'M2 12L17 15Q25 11 35 13Q39 22 33 31Q17 31 11 20Z'),
      strokeDetail(
        'M47 16Q46 26 39 32M56 26Q51 33 43 36M58 39Q51 42 44 41M52 51Q46 50 41 46M43 56L38 49',
      ),
      drawEye(18, 20),
    ],
  },
  'sea-cucumber': {
    rotation: -25,
    layers: [
      outlinePath(
        'orange',
        'M6 30L5 22 12 25 14 17 20 22 25 14 29 21 35 14 38 21 45 16 47 24 55 21 54 28 61 28 57 35ZM10 42L13 48 17 42 22 46 25 40 31 45 34 40 39 46 42 41 48 48 51 42Z',
      ),
      outlinePath('brown', 'M2 37C2 18 56 14 61 36C62 45 52 45 46 43Q32 38 18 42C10 45 2 44 2 37Z'),
      strokePath(
        'straw',
        3,
        'M14 31h.1M21 27h.1M22 35h.1M29 31h.1M35 26h.1M38 34h.1M44 29h.1M48 37h.1M53 33h.1',
      ),
      strokeDetail('M6 34Q9 37 7 40'),
    ],
  },
  urchin: {
    layers: [
      strokePath(
        'sea',
        2,
        'M32 2V62M2 32H62M11 11L53 53M53 11L11 53M21 5L43 59M43 5L21 59M5 21L59 43M5 43L59 21M28 10L36 54M36 10L28 54M10 28L54 36M10 36L54 28M19 13L45 51M45 13L19 51M13 19L51 45M13 45L51 19',
      ),
      outlinePath('purple', traceCircle(32, 32, 14)),
      strokePath(
        'white',
        2,
        'M32 26h.1M32 22h.1M38 30h.1M41.5 29h.1M35.5 37h.1M38 40h.1M28.5 37h.1M26 40h.1M26 30h.1M22.5 29h.1',
      ),
      outlinePath('orange', traceCircle(32, 32, 2.6)),
    ],
  },
  // Ribbed cockle.
  bivalve: {
    layers: [
      outlinePath('orange', 'M21 46L19 57H45L43 46Z'),
      outlinePath(
        'straw',
        'M32 56L6 37Q0 30 6 25Q5 16 14 15Q17 7 26 9Q32 4 38 9Q47 7 50 15Q59 16 58 25Q64 30 58 37Z',
      ),
      strokePath('orange', 3, 'M11 33C18 13 46 13 53 33'),
      strokeDetail('M6 25L32 56 14 15M26 9L32 56 38 9M50 15L32 56 58 25'),
    ],
  },
  // Conch: pointed spire and flared aperture.
  gastropod: {
    rotation: 35,
    layers: [
      outlinePath(
        'straw',
        'M32 -3L37 6 40 8 41 14 47 17 46 23C53 36 43 50 35 57L32 67 28 56C22 47 16 39 16 31L10 24 19 22 18 15 24 13 24 7 28 5Z',
      ),
      strokePath('brown', 2.4, 'M20 31L29 33M22 39L28 41M27 48H29M26 17L37 18'),
      outlinePath('pink', 'M44 22C62 25 54 48 34 60C30 46 31 27 44 22Z'),
      fillPath('sea', 'M42 29C48 35 42 46 36 53Q35 37 42 29Z'),
      strokeDetail('M28 5L37 6M24 12L41 14M19 22Q30 25 44 22'),
    ],
  },
  turtle: {
    rotation: -35,
    layers: [
      outlinePath(
        'olive',
        'M27 17C21 -3 43 -3 37 17ZM24 19Q6 12 1 36Q11 27 21 29ZM40 19Q58 12 63 36Q53 27 43 29ZM22 45Q14 51 17 59Q25 57 27 50ZM42 45Q50 51 47 59Q39 57 37 50Z',
      ),
      outlinePath('green', 'M32 15C53 15 51 46 32 57C13 46 11 15 32 15Z'),
      strokeDetail(
        'M28 23H36L39 29 36 35H28L25 29ZM28 35L26 41 32 47 38 41 36 35M28 23L25 17M36 23L39 17M25 29H17M39 29H47M26 41L21 43M38 41L43 43M32 47V56',
      ),
      strokePath('sea', 2.2, 'M29 8h.1M35 8h.1'),
    ],
  },
  // Leaping, with a beak and horizontal flukes.
  dolphin: drawFish({
    fins: ['blue', 'M29 14Q37 4 46 6Q41 11 43 20ZM21 29Q22 39 31 42L29 29Z'],
    body: [
      'blue',
      'M2 27L8 23C10 12 26 10 38 15Q55 23 55 46Q61 49 62 57Q56 56 52 52Q48 57 41 56Q43 49 49 46C45 34 32 32 20 31Q10 30 3 30Z',
    ],
    markings: [fillPath('white', 'M3 29Q26 22 39 29Q47 34 49 46C45 34 32 32 20 31Z')],
    details: 'M3 28.5Q9 28 13 26',
    eye: [16, 22, 1.9],
  }),
};
