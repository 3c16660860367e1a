import { findSpeciesQualifier } from '@catch/client/entry/species-qualifier';
import type { StepQuestion } from '@catch/client/entry/step-content';
import { getChoiceLabel } from '@catch/domain/forms/form';
import { getSpeciesName } from '@catch/domain/taxonomy/species';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { DEFAULT_CHOICE_ICON } from '../../../records/use-record-text';
import { useCatalogue, useClient } from '../../../state/app-context';
import { useStep } from '../step-context';
import { SpeciesLookUp } from './SpeciesLookUp';
import { TilePicker, type PickerProps } from './TilePicker';

/** The tiles of a choice, multiChoice or species question. */
export function AnswerPicker({ question, ...props }: PickerProps & { question: StepQuestion }) {
  const { language } = useTranslation().i18n;
  if (question.field.type === 'species') return <SpeciesPicker {...props} />;
  const { choices } = question;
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
  const { onAddTaxon } = useStep();
  const speciesList = useCatalogue().species;
  const activeSpecies = useMemo(() => speciesList.filter(({ active }) => active), [speciesList]);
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
          <SpeciesLookUp query={query} onAddTaxon={onAddTaxon} onSelect={props.onSelect} />
        )
      }
    />
  );
}
