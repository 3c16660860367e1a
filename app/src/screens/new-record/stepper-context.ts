import type { Draft, Step } from '@catch/client/entry/draft';
import type { EntryForm } from '@catch/client/entry/entry-form';
import type { ResolvedDraft } from '@catch/client/entry/questions';
import type { LandingSite } from '@catch/domain/api/sites';
import type { Species, Taxon } from '@catch/domain/api/species';
import { createContext, type ReactNode } from 'react';
import { useRequiredContext } from '../../state/app-context';
import type { GpsCapture } from './use-gps-capture';

export type DraftUpdate = (draft: Draft) => Draft;
export type SaveAction = 'save' | 'saveAndNext';

/** The props of `Stepper` that its steps read. */
export interface StepperData {
  title: string;
  form: EntryForm;
  draft: Draft;
  gps?: GpsCapture;
  /** The failure of the latest write. */
  error?: unknown;
  isSaving?: boolean;
  successMessage?: string;
  headerAccessory?: ReactNode;
  /** Without it, the site step does not offer to add one. */
  onAddSite?: (name: string) => Promise<LandingSite>;
  /** Without it, species cannot be looked up. */
  onAddTaxon?: (taxon: Taxon) => Promise<Species>;
}

interface StepperContextValue extends StepperData {
  /** Differs for each step of each draft. */
  stepKey: string;
  resolved: ResolvedDraft;
  changeDraft: (update: DraftUpdate) => void;
  /** Applies `update`, asks about any unusual value, then opens the next step. */
  goNext: (update?: DraftUpdate) => void;
  goBack: () => void;
  openStep: (step: Step) => void;
  requestSave: (action: SaveAction) => void;
}

export const StepperContext = createContext<StepperContextValue | undefined>(undefined);

export function useStepper(): StepperContextValue {
  return useRequiredContext(StepperContext, 'StepperContext');
}
