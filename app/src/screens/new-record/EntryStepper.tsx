import { isEditDraft } from '@catch/client/entry/draft';
import type { Entry } from '@catch/client/entry/open-entry';
import type { RecordInput } from '@catch/client/model';
import { StackActions, useNavigation, type NavigationProp } from '@react-navigation/native';
import { useEffect, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { useClient, useProfile } from '../../state/app-context';
import { ExitActions } from './ExitActions';
import type { NewRecordParams } from './routes';
import { Stepper } from './Stepper';
import type { SaveAction } from './stepper-context';
import { useGpsCapture } from './use-gps-capture';

interface EntryStepperProps {
  entry: Entry;
  onNextBoat: (siteId: string) => void;
}

/** Connects the `Stepper` to the device's store, GPS and navigation. */
export function EntryStepper({ entry, onNextBoat }: EntryStepperProps) {
  const { t } = useTranslation();
  const navigation = useNavigation<NavigationProp<NewRecordParams, 'NewRecord'>>();
  const { catalogue } = useClient();
  const isAdmin = useProfile().member.role === 'admin';
  const { isNextBoat, form, session } = entry;
  const { draft, isChanged, hasContent, phase, error } = useSyncExternalStore(
    session.subscribe,
    session.getSnapshot,
  );
  const gps = useGpsCapture(session);
  const isEdit = isEditDraft(draft);

  // With the draft's id in the address, a reloaded page resumes it.
  useEffect(() => {
    // It renders every navigator again, so it waits until the first page is drawn.
    const timer = setTimeout(() => navigation.setParams({ draftId: draft.id }), 0);
    return () => clearTimeout(timer);
  }, [navigation, draft.id]);
  // Covers the browser's Back button and the swipe on iOS.
  useEffect(
    () => navigation.addListener('beforeRemove', () => void session.parkDraft()),
    [navigation, session],
  );

  async function saveRecord(input: RecordInput, action: SaveAction) {
    if (!(await session.saveRecord(input))) return;
    if (action === 'saveAndNext') onNextBoat(input.landingSiteId);
    else navigation.dispatch(StackActions.popTo('Tabs', { screen: 'MyRecords' }));
  }

  async function parkDraft() {
    if (await session.parkDraft())
      navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Home' }));
  }

  async function exitAfter(closeSession: () => Promise<boolean>) {
    if (await closeSession()) navigation.goBack();
  }

  return (
    <Stepper
      title={isEdit ? t('entry.editTitle') : t('entry.title')}
      form={form}
      draft={draft}
      gps={gps}
      error={error}
      isSaving={phase !== 'open'}
      successMessage={isNextBoat && !isChanged ? t('entry.previousSaved') : undefined}
      headerAccessory={
        <ExitActions
          isEdit={isEdit}
          hasContent={hasContent}
          onPark={parkDraft}
          onDiscard={() => exitAfter(session.discardDraft)}
        />
      }
      onChange={session.updateDraft}
      onSave={saveRecord}
      onExit={() => exitAfter(session.parkDraft)}
      onAddSite={isAdmin ? (name) => catalogue.addSite({ name }) : undefined}
      onAddTaxon={(taxon) => catalogue.cacheTaxon(taxon)}
    />
  );
}
