import { useMutation } from '@tanstack/react-query';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Languages from 'lucide-react-native/icons/languages';
import { useTranslation } from 'react-i18next';
import { useClient } from '../../../state/app-context';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { ListRow } from '../../../ui/ListRow';
import { ErrorNotice, Notice } from '../../../ui/Notice';
import { Screen } from '../../../ui/Screen';
import { Text } from '../../../ui/Text';
import { countChanges, diffItems } from '../draft/diff';
import { listMissingLanguages } from '../draft/translations';
import { useEditor } from '../editor-context';
import { EditorProvider } from '../EditorProvider';
import { PagedList } from '../PagedList';
import { useEditorNavigation } from '../use-editor-navigation';
import { useFormText } from '../use-form-text';
import { ChangeList } from './ChangeList';

export function PublishScreen() {
  return (
    <EditorProvider>
      <PublishPage />
    </EditorProvider>
  );
}

function PublishPage() {
  const { draft, diff } = useEditor();
  // The key scrolls back to the top, where another admin's version is explained.
  return countChanges(diff) === 0 ? <PublishedPage /> : <ReviewPage key={draft.base.id} />;
}

function PublishedPage() {
  const { t } = useTranslation();
  const { version } = useEditor().draft.base;
  const { returnToEditor } = useEditorNavigation();
  return (
    <Screen
      title={t('editor.publish.title')}
      onBack={returnToEditor}
      footer={<Button variant="primary" label={t('editor.done')} onPress={returnToEditor} />}
    >
      <EmptyState
        icon={CircleCheck}
        tone="success"
        title={t('editor.status.published', { version })}
        message={t('editor.publish.delivery')}
      />
    </Screen>
  );
}

function ReviewPage() {
  const { t } = useTranslation();
  const { sync } = useClient();
  const { session, draft, diff, problems, languages } = useEditor();
  const publication = useMutation({
    mutationFn: session.publishDraft,
    onSuccess: () => void sync.syncNow(),
  });
  const untranslatedCount = draft.fields.filter(
    (field) => listMissingLanguages(field, languages).length > 0,
  ).length;

  return (
    <Screen
      title={t('editor.publish.title')}
      footer={
        <>
          <ErrorNotice error={publication.error} />
          <Button
            variant="primary"
            label={t('editor.publish.confirm', { version: draft.base.version + 1 })}
            disabled={problems.length > 0}
            busy={publication.isPending}
            onPress={publication.mutate}
          />
        </>
      }
    >
      <MergedChanges />
      <ProblemList />
      <ChangeList title={t('editor.publish.ownChanges')} diff={diff} />
      {untranslatedCount > 0 && (
        <Notice
          tone="warning"
          icon={Languages}
          message={t('editor.publish.untranslated', { count: untranslatedCount })}
        />
      )}
    </Screen>
  );
}

function MergedChanges() {
  const { t } = useTranslation();
  const { getTargetName } = useFormText();
  const { base, merge } = useEditor().draft;
  if (!merge) return null;
  const names = merge.conflictKeys.map(getTargetName).join(', ');
  return (
    <>
      <Notice tone="warning" message={t('editor.merge.notice', { version: base.version })}>
        {names !== '' && <Text variant="label">{t('editor.merge.conflicts', { names })}</Text>}
      </Notice>
      <ChangeList
        title={t('editor.merge.changes')}
        diff={diffItems(merge.previousBaseFields, base.fields)}
      />
    </>
  );
}

function ProblemList() {
  const { t } = useTranslation();
  const { problems } = useEditor();
  const { getTargetName, describeProblems } = useFormText();
  const { openQuestion } = useEditorNavigation();
  if (problems.length === 0) return null;
  const [formProblem] = describeProblems('');
  if (formProblem !== undefined) return <Notice tone="danger" message={formProblem} />;
  return (
    <Notice tone="danger" message={t('editor.publish.blocked')}>
      <PagedList
        items={[...new Set(problems.map((problem) => problem.field))]}
        renderItem={(key) => (
          <ListRow
            key={key}
            title={getTargetName(key)}
            subtitle={describeProblems(key)[0]}
            onPress={() => openQuestion(key)}
          />
        )}
      />
    </Notice>
  );
}
