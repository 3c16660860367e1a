import type { FieldDef } from '@catch/domain/forms/form';
import { validateForm } from '@catch/domain/forms/validate-form';
import { useQuery } from '@tanstack/react-query';
import { useMemo, useSyncExternalStore, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCatalogue, useClient, useProfile } from '../../state/app-context';
import { ErrorState, LoadingState } from '../../ui/QueryState';
import { Screen } from '../../ui/Screen';
import { diffItems } from './draft/diff';
import { openEditorSession, type EditorSession } from './draft/editor-session';
import { prepareFields, type FormDraft } from './draft/form-draft';
import { updateItem } from './draft/items';
import { EditorContext } from './editor-context';

/** Opens the profile's editor session. The query cache gives every screen the same one. */
export function EditorProvider({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const { api } = useClient();
  const profile = useProfile();
  const { config } = useCatalogue();
  const {
    data: session,
    error,
    refetch,
  } = useQuery({
    queryKey: ['form-editor-session'],
    queryFn: () => openEditorSession(api, profile, config),
    staleTime: 'static',
    gcTime: Infinity,
  });

  if (session) return <DraftProvider session={session}>{children}</DraftProvider>;
  return (
    <Screen title={t('editor.title')}>
      {error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />}
    </Screen>
  );
}

function DraftProvider({ session, children }: { session: EditorSession; children: ReactNode }) {
  const { i18n } = useTranslation();
  const { currency, languages } = useProfile().organisation;
  const { sites } = useCatalogue();
  const draft = useSyncExternalStore(session.subscribe, () => session.getSnapshot().draft);
  const inputLanguage = languages.includes(i18n.language) ? i18n.language : 'en';

  const editor = useMemo(() => {
    const formContext = { siteIds: sites.map((site) => site.id), currency };
    const editFields = (edit: (current: FormDraft) => FieldDef[]) =>
      session.updateDraft((current) => ({ ...current, fields: edit(current) }));
    return {
      session,
      draft,
      diff: diffItems(draft.base.fields, draft.fields),
      problems: validateForm(
        prepareFields(draft.fields, currency),
        [{ fields: draft.history }],
        formContext,
      ),
      // English is what a monitor sees where a translation is missing.
      languages: [...new Set([inputLanguage, 'en', ...languages])],
      inputLanguage,
      editFields,
      updateField: (key: string, changes: Partial<FieldDef>) =>
        editFields(({ fields }) => updateItem(fields, key, changes)),
    };
  }, [session, draft, sites, currency, languages, inputLanguage]);

  return <EditorContext value={editor}>{children}</EditorContext>;
}
