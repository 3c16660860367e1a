import { getSpeciesName } from '@catch/domain/taxonomy/species';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ImportErrorNotice, ImportNotes } from '../../../editing/ImportNotes';
import { useClient } from '../../../state/app-context';
import { Button } from '../../../ui/Button';
import { Column } from '../../../ui/layout';
import { Notice } from '../../../ui/Notice';
import { Option } from '../../../ui/Option';
import { Screen } from '../../../ui/Screen';
import { Heading, Text } from '../../../ui/Text';
import { countChanges } from '../draft/diff';
import { findField } from '../draft/edit-fields';
import { useEditor } from '../editor-context';
import { useEditorNavigation } from '../use-editor-navigation';
import { applyImport, LIST_NAMES, type ImportPreview, type ListName } from './form-import';

const FIRST_NAME_COUNT = 8;
const NAME_PAGE_SIZE = 200;

export function ConfirmStep({ preview, onBack }: { preview: ImportPreview; onBack: () => void }) {
  const { t } = useTranslation();
  const { api, sync } = useClient();
  const { session, diff } = useEditor();
  const { returnToEditor } = useEditorNavigation();
  const [consent, setConsent] = useState({ sites: false, species: false });

  async function replaceDraft() {
    const { fields, notes } = await applyImport(
      api,
      preview,
      LIST_NAMES.filter((list) => consent[list]),
    );
    // The draft's conditions are checked against the device's copy of the sites.
    await Promise.all([sync.syncNow(), session.refreshDraft()]);
    session.updateDraft(({ base, history }) => ({ base, history, fields, importNotes: notes }));
  }
  const replacement = useMutation({ mutationFn: replaceDraft });

  return (
    <Screen
      title={t('editor.import.title')}
      onBack={onBack}
      footer={
        <>
          <ImportErrorNotice error={replacement.error} />
          <Button
            variant="primary"
            label={t('editor.import.confirm')}
            busy={replacement.isPending}
            onPress={() => replacement.mutate(undefined, { onSuccess: () => returnToEditor() })}
          />
        </>
      }
    >
      <Column gap="xs">
        <Heading>{t('editor.import.questionCount', { count: preview.form.fields.length })}</Heading>
        <Text>{t('editor.import.replacesForm')}</Text>
      </Column>
      {countChanges(diff) > 0 && (
        <Notice tone="warning" message={t('editor.import.replacesDraft')} />
      )}
      {!findField(preview.form.fields, 'weight') && (
        <Notice tone="warning" message={t('editor.import.noWeight')} />
      )}
      {LIST_NAMES.map((list) => (
        <ListConsent
          key={list}
          list={list}
          preview={preview}
          isAccepted={consent[list]}
          onToggle={() => setConsent({ ...consent, [list]: !consent[list] })}
        />
      ))}
      <ImportNotes notes={preview.form.notes} />
    </Screen>
  );
}

interface ListConsentProps {
  list: ListName;
  preview: ImportPreview;
  isAccepted: boolean;
  onToggle: () => void;
}

function ListConsent({
  list,
  preview: { form, listCounts },
  isAccepted,
  onToggle,
}: ListConsentProps) {
  const { t, i18n } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(FIRST_NAME_COUNT);
  const { added, updated } = listCounts[list];
  if (added + updated === 0) return null;
  const names =
    list === 'sites'
      ? form.sites.map((site) => site.name)
      : form.species.map((species) => getSpeciesName(species, i18n.language));
  const hiddenCount = names.length - visibleCount;
  return (
    <Column gap="xs">
      <Option
        role="checkbox"
        label={t(`editor.import.consent.${list}`)}
        selected={isAccepted}
        onPress={onToggle}
      />
      <Text variant="label">{t('editor.import.listCounts', { added, updated })}</Text>
      <Text variant="caption">{names.slice(0, visibleCount).join(', ')}</Text>
      {hiddenCount > 0 && (
        <Button
          variant="quiet"
          label={t('catalogue.import.showMore', { hiddenCount })}
          onPress={() => setVisibleCount(visibleCount + NAME_PAGE_SIZE)}
        />
      )}
    </Column>
  );
}
