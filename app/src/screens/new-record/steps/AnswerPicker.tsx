import { listOfferedChoices, type Question } from '@catch/client/entry/questions';
import { findSpeciesQualifier } from '@catch/client/entry/species-qualifier';
import { getChoiceLabel } from '@catch/domain/forms/form';
import { getSpeciesName } from '@catch/domain/taxonomy/species';
import { useTranslation } from 'react-i18next';
import { DEFAULT_CHOICE_ICON } from '../../../records/use-record-text';
import { useCatalogue, useClient } from '../../../state/app-context';
import { useStepper } from '../stepper-context';
import { SpeciesLookUp } from './SpeciesLookUp';
import { TilePicker, type PickerProps } from './TilePicker';

/** The tiles of a choice, multiChoice or species question. */
export function AnswerPicker({ question, ...props }: PickerProps & { question: Question }) {
  const { language } = useTranslation().i18n;
  if (question.field.type === 'species') return <SpeciesPicker {...props} />;
  const choices = listOfferedChoices(question);
  const hasPictures = choices.some(({ icon }) => icon !== DEFAULT_CHOICE_ICON);
  return (
    <TilePicker
      {...props}
      items={choices}
      describeItem={(choice) => ({
        value: choice.value,
        label: getChoiceLabel(choice, language),
        picture: hasPictures ? choice.icon : undefined,
      })}
    />
  );
}

function SpeciesPicker(props: PickerProps) {
  const { language } = useTranslation().i18n;
  const { catalogue } = useClient();
  const { onAddTaxon } = useStepper();
  const speciesList = useCatalogue().species;
  const activeSpecies = speciesList.filter(({ active }) => active);
  return (
    <TilePicker
      {...props}
      items={activeSpecies}
      searchItems={(query) => catalogue.searchSpecies(query)}
      describeItem={(species, isSearchResult) => ({
        value: species.id,
        label: getSpeciesName(species, language),
        caption:
          (isSearchResult && species.scientificName) ||
          findSpeciesQualifier(species, speciesList, language),
        picture: species.icon,
      })}
      renderSearchFooter={(query) =>
        onAddTaxon && (
          <SpeciesLookUp
            key={query}
            query={query}
            onAddTaxon={onAddTaxon}
            onSelect={props.onSelect}
          />
        )
      }
    />
  );
}
