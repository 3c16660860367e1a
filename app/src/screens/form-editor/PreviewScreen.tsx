import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { I18nextProvider, useTranslation } from 'react-i18next';
import { loadLanguage, resolveLanguage } from '../../i18n/create-i18n';
import { QueryState } from '../../ui/QueryState';
import { PreviewStepper } from '../new-record/PreviewStepper';
import { useEditor } from './editor-context';
import { EditorProvider } from './EditorProvider';

type PreviewRoute = RouteProp<{ FormPreview: { language?: string } | undefined }>;

export function PreviewScreen() {
  return (
    <EditorProvider>
      <DraftPreview />
    </EditorProvider>
  );
}

function DraftPreview() {
  const { i18n } = useTranslation();
  const navigation = useNavigation();
  const { params } = useRoute<PreviewRoute>();
  const { draft } = useEditor();
  const language = resolveLanguage(undefined, params?.language ?? i18n.language);
  // A clone, so that the rest of the app stays in the admin's language.
  const i18nQuery = useQuery({
    queryKey: ['form-preview-i18n', language],
    queryFn: async () => {
      await loadLanguage(i18n, language);
      return i18n.cloneInstance({ lng: language });
    },
    staleTime: 'static',
  });

  return (
    <QueryState query={i18nQuery}>
      {(previewI18n) => (
        <I18nextProvider i18n={previewI18n}>
          <PreviewStepper fields={draft.fields} onClose={() => navigation.goBack()} />
        </I18nextProvider>
      )}
    </QueryState>
  );
}
