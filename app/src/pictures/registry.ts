import type { PictureName } from '@catch/domain/pictures';
import type { Drawing } from './drawing';
import { BOAT_DRAWINGS } from './drawings/boats';
import { COASTAL_FISH_DRAWINGS } from './drawings/coastal-fish';
import { GEAR_DRAWINGS } from './drawings/gears';
import { HABITAT_DRAWINGS } from './drawings/habitats';
import { NET_DRAWINGS } from './drawings/nets';
import { OTHER_ANIMAL_DRAWINGS } from './drawings/other-animals';
import { PELAGIC_FISH_DRAWINGS } from './drawings/pelagic-fish';
import { QUESTION_DRAWINGS } from './drawings/questions';
import { REEF_FISH_DRAWINGS } from './drawings/reef-fish';

const DRAWINGS: Record<PictureName, Drawing> = {
  ...QUESTION_DRAWINGS,
  ...GEAR_DRAWINGS,
  ...NET_DRAWINGS,
  ...BOAT_DRAWINGS,
  ...HABITAT_DRAWINGS,
  ...REEF_FISH_DRAWINGS,
  ...PELAGIC_FISH_DRAWINGS,
  ...COASTAL_FISH_DRAWINGS,
  ...OTHER_ANIMAL_DRAWINGS,
};

// A Map, because `name` is user input and may match a key of Object.prototype.
const DRAWINGS_BY_NAME = new Map(Object.entries(DRAWINGS));

/** Returns the drawing for `name`, or the question mark when `name` is unknown. */
export function getDrawing(name: string): Drawing {
  return DRAWINGS_BY_NAME.get(name) ?? DRAWINGS.question;
}
