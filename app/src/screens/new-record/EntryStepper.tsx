import { isEditDraft } from '@catch/client/entry/draft';
import type { Entry } from '@catch/client/entry/open-entry';
import { ClientError } from '@catch/client/errors';
import type { RecordInput } from '@catch/client/model';
import { StackActions, useNavigation, type NavigationProp } from '@react-navigation/native';
import { useEffect, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import useLatestCallback from 'use-latest-callback';
import { describeError } from '../../i18n/describe-error';
import { useRecordText } from '../../records/use-record-text';
import { useClient, useProfile } from '../../state/app-context';
import { ExitActions } from './ExitActions';
import type { NewRecordParams } from './routes';
import { Stepper } from './Stepper';
import type { SaveAction } from './step-context';
import { GpsContext, useGpsCapture } from './use-gps-capture';

interface EntryStepperProps {
  entry: Entry;
  onNextBoat: (siteId: string) => void;
}

/** Connects the `Stepper` to the device's store, GPS and navigation. */
export function EntryStepper({ entry, onNextBoat }: EntryStepperProps) {
  const { t } = useTranslation();
  const navigation = useNavigation<NavigationProp<NewRecordParams, 'NewRecord'>>();
  const { getRejectionReason } = useRecordText();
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

  const parkDraft = useLatestCallback(async () => {
    if (await session.parkDraft())
      navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Home' }));
  });
  const discardDraft = useLatestCallback(() => exitAfter(session.discardDraft));

  async function exitAfter(closeSession: () => Promise<boolean>) {
    if (await closeSession()) navigation.goBack();
  }

  function describeWriteError(): string {
    const rejection = error instanceof ClientError ? error.rejection : undefined;
    return rejection
      ? getRejectionReason({ configId: draft.configId, rejection })
      : describeError(error, t);
  }

  return (
    <GpsContext value={gps}>
      <Stepper
        title={isEdit ? t('entry.editTitle') : t('entry.title')}
        form={form}
        draft={draft}
        status={{
          errorMessage: error ? describeWriteError() : undefined,
          successMessage: isNextBoat && !isChanged ? t('entry.previousSaved') : undefined,
          isSaving: phase !== 'open',
        }}
        headerAccessory={
          <ExitActions
            isEdit={isEdit}
            hasContent={hasContent}
            onPark={parkDraft}
            onDiscard={discardDraft}
          />
        }
        onChange={session.updateDraft}
        onSave={saveRecord}
        onExit={() => exitAfter(session.parkDraft)}
        onAddSite={isAdmin ? catalogue.addSite : undefined}
        onAddTaxon={catalogue.cacheTaxon}
      />
    </GpsContext>
  );
}
