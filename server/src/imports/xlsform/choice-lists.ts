/** Reads the choices of the site and species questions as entries of the organisation's lists. */
import { parsePosition } from '@catch/domain/coordinates';
import type { SpeciesCandidate } from '../lists/match-species';
import { cleanSpeciesName, extractScientificName, looksScientific } from '../lists/scientific-name';
import type { SiteCandidate } from '../lists/site-list';
import type { ChoiceRow, Question } from './survey';

export type FromChoice<Candidate> = Candidate & { choiceName: string };

export function readSiteChoices(question: Question): FromChoice<SiteCandidate>[] {
  return question.choices.map((choice) => {
    const coordinates = `${findCell(choice, /^lat(itude)?$/)};${findCell(choice, /^(lon|long|lng|longitude)$/)}`;
    return {
      choiceName: choice.name,
      location: choice.location,
      name: choice.labels.en ?? Object.values(choice.labels)[0] ?? choice.name,
      position: parsePosition(choice.cells.get('geometry') ?? coordinates),
    };
  });
}

export function readSpeciesChoices({
  name,
  listName,
  choices,
}: Question): FromChoice<SpeciesCandidate>[] {
  // A programme's own three-letter codes collide with FAO's, so the form must say that they are FAO's.
  const hasFaoNames = /fao|asfis|alpha/i.test(`${name} ${listName}`);
  return choices.map((choice) => {
    const { scientificName, localNames } = extractScientificName(choice.labels);
    return {
      choiceName: choice.name,
      location: choice.location,
      name: findCell(choice, /scien|cientif|latin/) || scientificName || findScientificName(choice),
      aphiaId: findCell(choice, /aphia/),
      faoCode:
        findCell(choice, /fao|asfis|alpha/) ||
        (hasFaoNames && /^[A-Z]{3}$/.test(choice.name) ? choice.name : ''),
      localNames: Object.keys(localNames).length > 0 ? localNames : { en: choice.name },
    };
  });
}

/** Looks in labels such as "Tafi, Siganus sutor" and in names such as "siganus_sutor". */
function findScientificName({ name, labels }: ChoiceRow): string {
  const parts = [
    ...Object.values(labels).flatMap((label) => label.split(/[(),/|:]| [-–] /)),
    name,
  ].map(cleanSpeciesName);
  const scientificNames = parts.filter(looksScientific);
  // In "Octopus, Octopus cyanea" both parts are taxa, and the binomial is meant.
  return scientificNames.findLast((part) => part.includes(' ')) ?? scientificNames[0] ?? '';
}

function findCell({ cells }: ChoiceRow, columnPattern: RegExp): string {
  return [...cells].find(([column]) => columnPattern.test(column))?.[1] ?? '';
}
