import { useRoute, type RouteProp } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { Screen } from '../../../ui/Screen';
import { Heading } from '../../../ui/Text';
import { findField } from '../draft/edit-fields';
import { getItemName } from '../draft/translations';
import { useEditor } from '../editor-context';
import { EditorProvider } from '../EditorProvider';
import { useEditorNavigation } from '../use-editor-navigation';
import { WriteErrorNotice } from '../WriteErrorNotice';
import { QuestionEditor } from './QuestionEditor';

type QuestionRoute = RouteProp<{ FormQuestion: { question?: string } | undefined }>;

export function QuestionScreen() {
  return (
    <EditorProvider>
      <QuestionPage />
    </EditorProvider>
  );
}

function QuestionPage() {
  const { t, i18n } = useTranslation();
  const { params } = useRoute<QuestionRoute>();
  const { returnToEditor } = useEditorNavigation();
  const field = findField(useEditor().draft.fields, params?.question);
  return (
    <Screen
      title={t('editor.question.title')}
      onBack={returnToEditor}
      banner={<WriteErrorNotice />}
      footer={<Button variant="primary" label={t('editor.done')} onPress={returnToEditor} />}
    >
      {field ? (
        <>
          <Heading variant="prompt">{getItemName(field, i18n.language)}</Heading>
          <QuestionEditor key={field.key} field={field} onRemoved={returnToEditor} />
        </>
      ) : (
        <EmptyState icon={SearchX} title={t('editor.question.missing')} />
      )}
    </Screen>
  );
}
