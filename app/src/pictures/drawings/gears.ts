/** Gears other than nets. */

import {
  fillPath,
  outlinePath,
  outlineStroke,
  strokeDetail,
  strokePath,
  traceCircle,
} from '../drawing';
import { drawSeabed, drawWater } from './parts';

export const GEAR_DRAWINGS = {
  // A hand holds a line with a sinker and one hook.
  handline: {
    layers: [
      drawWater(34),
      strokePath('sea', 1.8, 'M41 18V44'),
      outlinePath(
        'brown',
        'M8 7L19 6Q28 1 35 5L44 14Q46 19 41 19L33 13 29 15Q32 19 39 19Q44 22 39 24Q27 27 18 19H8Z',
      ),
      outlinePath('blue', 'M2 4H11V22H2Z'),
      outlinePath('grey', 'M41 30Q48 39 41 40Q34 39 41 30Z'),
      strokePath('sea', 3, 'M41 44V53C41 62 27 62 27 53V47L31.5 51.5'),
    ],
  },
  longline: {
    layers: [
      drawWater(16),
      strokeDetail('M7 16V26Q32 34 57 26V16M16 28V42M29 30V46M42 29V46M55 27V42'),
      outlinePath('orange', traceCircle(7.5, 12, 5.5) + traceCircle(56.5, 12, 5.5)),
      strokePath(
        'sea',
        2.2,
        ['M16 41', 'M29 46', 'M42 46', 'M55 41']
          .map((start) => `${start}v7c0 6-8 6-8 0v-3l2.5 2.5`)
          .join('') + 'M7 26Q32 34 57 26',
      ),
    ],
  },
  // A moving boat tows a lure.
  'troll-line': {
    layers: [
      drawWater(26),
      strokePath('sea', 2.2, 'M25 18L33 4'),
      outlinePath('red', 'M2 14L31 18V27H11Q5 23 2 14Z'),
      strokePath('white', 2.2, 'M12 33H30M20 38H34'),
      strokeDetail('M33 4Q58 20 58 34Q58 42 46 46'),
      outlinePath('yellow', 'M47 46Q40 38 30 44L20 43 25 48 20 54 31 52Q42 55 47 46Z'),
      strokePath('sea', 2.2, 'M24 48H12C5 48 5 57 12 57H15L13 54.5M41 46h.1'),
    ],
  },
  rod: {
    layers: [
      drawWater(42),
      ...outlineStroke('straw', 1.8, 'M6 58Q18 12 52 4'),
      strokePath('sea', 5.5, 'M6 58L9 47'),
      strokeDetail('M52 4V49'),
      outlinePath('red', traceCircle(52, 36, 4.5) + traceCircle(17, 44, 5.5)),
      strokePath('sea', 2.2, 'M52 48v6c0 6-8 6-8 0v-3l2.5 2.5M17 44L24 49'),
    ],
  },
  // Madema: a flat hexagonal woven trap with a funnel entrance.
  'basket-trap': {
    layers: [
      outlinePath('brown', 'M2 25L16 42H48L62 25V39L48 57H16L2 39Z'),
      outlinePath('straw', 'M2 25L16 8H48L62 25 48 42H16Z'),
      strokePath(
        'brown',
        1.4,
        'M10 17H54M4 25H60M10 33H54M17 9L43 41M28 9L51 37M39 9L56 30M11 16L32 41M6 22L21 41M47 9L21 41M36 9L13 37M25 9L8 30M53 16L32 41M58 22L43 41',
      ),
      strokePath('sea', 1.8, 'M16 42V57M48 42V57M7 31V45M11.5 37V51M57 31V45M52.5 37V51'),
      outlinePath('straw', 'M16 42H48V57H16Z'),
      outlinePath('sea', 'M25 49.5A7 4 0 1 1 39 49.5A7 4 0 1 1 25 49.5ZM16 42L48 57M48 42L16 57'),
    ],
  },
  // Uzio: rows of stakes that converge in the shallows.
  'fence-trap': {
    layers: [
      drawWater(22),
      ...outlineStroke(
        'straw',
        2.2,
        'M5 28V57M11 22V49M17 16V41M23 10V33M29 5V27M35 5V27M41 10V33M47 16V41M53 22V49M59 28V57',
      ),
      strokePath('sea', 2, 'M3 42L29 13H35L61 42'),
      outlinePath('orange', 'M32 34Q42 43 34 53L38 60H26L30 53Q22 43 32 34Z'),
      strokePath('sea', 2.4, 'M31 40h.1'),
    ],
  },
  spear: {
    rotation: -45,
    layers: [
      ...outlineStroke('brown', 2.8, 'M12 32H72'),
      outlinePath('silver', 'M-9 32L12 24 9 30H16V34H9L12 40Z'),
      outlinePath('water', 'M32 9C44 17 42 36 34 45L40 55 32 52 24 55 30 45C22 36 20 17 32 9Z'),
      strokeDetail('M25 23Q32 27 39 23'),
      strokePath('sea', 3, 'M33 17h.1'),
    ],
  },
  speargun: {
    rotation: 42,
    layers: [
      strokePath('sea', 1.8, 'M0 29H54'),
      outlinePath('silver', 'M-8 29L3 25 1 29 3 33Z'),
      outlinePath('sea', 'M52 35L55 46H60L58 35Z'),
      outlinePath('brown', 'M13 32L68 30V37L13 36Z'),
      ...outlineStroke('red', 1.8, 'M16 33Q18 12 42 28'),
      strokeDetail('M46 37Q46 43 54 42M14 36C12 54 28 56 26 46C24 38 16 52 32 52Q40 50 40 37'),
    ],
  },
  // A hooked stick, used for octopus.
  'hook-stick': {
    layers: [
      ...outlineStroke(
        'red',
        2.4,
        'M43 48Q38 57 32 53M45 49Q45 57 40 60M49 49Q49 57 53 60M51 48Q56 55 60 51',
      ),
      outlinePath('red', 'M42 49C32 27 62 27 52 49Q47 52 42 49Z'),
      strokePath('sea', 3.2, 'M26 27L7 44C0 52 10 61 17 54L21 49M44.5 44h.1M49.5 44h.1'),
      ...outlineStroke('brown', 4, 'M25 28L52 5'),
    ],
  },
  // A woman with a bucket stoops for shells on the reef flat.
  gleaning: {
    layers: [
      drawSeabed(48),
      ...outlineStroke(
        'brown',
        2.4,
        'M33 48L32 58H29M42 48L43 58H40M25 24L20 36 13 45M34 20L47 27 54 39',
      ),
      outlinePath('red', 'M30 32L41 26Q49 36 47 52H27Q26 42 30 32Z'),
      outlinePath('brown', traceCircle(18, 15, 6.5)),
      outlinePath(
        'yellow',
        'M11 13Q11 4 21 6L26 3 29 8 25 10 25 16Q19 9 11 13ZM22 22Q26 16 33 17L41 26 30 33ZM27 43H47V47H27Z',
      ),
      outlinePath('blue', 'M49 44H62L60 56H51ZM50 44Q55 34 61 44Q55 34 50 44Z'),
      outlinePath('white', 'M10 59L4 54Q10 45 16 54ZM21 60L17 56Q21 50 25 56Z'),
    ],
  },
  // Mask and snorkel.
  diving: {
    layers: [
      drawWater(13),
      outlinePath('brown', 'M10 34C8 10 46 10 44 34Q43 57 27 57Q11 57 10 34Z'),
      fillPath('sea', 'M10 30C9 10 45 10 44 30Q27 18 10 30Z'),
      ...outlineStroke('orange', 3.6, 'M28 51C46 60 54 54 54 40V5'),
      outlinePath(
        'yellow',
        'M13 26H41Q47 26 47 33V38Q47 45 39 45H33L27 40 21 45H15Q7 45 7 38V33Q7 26 13 26Z',
      ),
      outlinePath(
        'white',
        'M14 30H40Q43 30 43 34Q44 41 38 41H34L27 35 20 41H16Q10 41 11 34Q11 30 14 30Z',
      ),
      strokePath('sea', 3.4, 'M19 35h.1M35 35h.1'),
    ],
  },
};
