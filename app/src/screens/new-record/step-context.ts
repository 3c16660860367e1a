/** What a page gives to its step. Values that change apart have separate contexts. */
import type { Draft, Step } from '@catch/client/entry/draft';
import type { EntryForm } from '@catch/client/entry/entry-form';
import type { LandingSite } from '@catch/domain/api/sites';
import type { Species, Taxon } from '@catch/domain/api/species';
import { createContext } from 'react';
import { useRequiredContext } from '../../state/app-context';

export type DraftUpdate = (draft: Draft) => Draft;
export type SaveAction = 'save' | 'saveAndNext';

/** The same for every step. A new value of any of these renders every mounted page again. */
export interface StepSettings {
  form: EntryForm;
  /** Without it, the site step does not offer to add one. */
  onAddSite?: (site: Pick<LandingSite, 'name'>) => Promise<LandingSite>;
  /** Without it, species cannot be looked up. */
  onAddTaxon?: (taxon: Taxon) => Promise<Species>;
}

export interface StepStatus {
  /** Explains the failure of the latest write. */
  errorMessage?: string;
  successMessage?: string;
  isSaving?: boolean;
}

export interface StepCommands {
  changeDraft: (update: DraftUpdate) => void;
  /** Applies `update`, asks about any unusual value, then opens the next step. */
  goNext: (update?: DraftUpdate) => void;
  goBack: () => void;
  openStep: (step: Step) => void;
  requestSave: (action: SaveAction) => void;
}

export interface StepContextValue extends StepSettings, StepStatus, StepCommands {
  /** New each time a step is opened. The page then drops its state, such as a search. */
  visitKey: string;
}

export interface LineSubject {
  title: string;
  picture: string;
}

export const StepContext = createContext<StepContextValue | undefined>(undefined);
/** False while the page is mounted but hidden. */
export const IsActiveContext = createContext(false);
/** The line of the catch that the step's question is about, if any. */
export const LineSubjectContext = createContext<LineSubject | undefined>(undefined);

export function useStep(): StepContextValue {
  return useRequiredContext(StepContext, 'StepContext');
}
