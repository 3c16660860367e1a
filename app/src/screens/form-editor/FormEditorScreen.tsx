import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { Heading } from '../../ui/Text';
import { useIsCompact, useIsWideLayout } from '../../ui/text-scale';
import { colours, spacing } from '../../ui/theme';
import { countChanges } from './draft/diff';
import { findField } from './draft/edit-fields';
import { getItemName } from './draft/translations';
import { useEditor } from './editor-context';
import { EditorProvider } from './EditorProvider';
import { PreviewButton } from './PreviewButton';
import { QuestionEditor } from './question/QuestionEditor';
import { QuestionList } from './QuestionList';
import { useImportButtonProps } from './use-import-button-props';
import { WriteErrorNotice } from './WriteErrorNotice';

type EditorRoute = RouteProp<{ FormEditor: { question?: string } | undefined }>;

export function FormEditorScreen() {
  return (
    <EditorProvider>
      <FormEditor />
    </EditorProvider>
  );
}

function FormEditor() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { diff } = useEditor();
  const isWide = useIsWideLayout();
  const isCompact = useIsCompact();
  const importButtonProps = useImportButtonProps();
  const buttonStyle = isWide ? styles.wideButton : styles.narrowButton;

  return (
    <Screen
      title={t('editor.title')}
      width="wide"
      scrolls={false}
      banner={<WriteErrorNotice />}
      headerAccessory={!isCompact && <Button variant="header" {...importButtonProps} />}
      footer={
        <Row gap="sm" justify="flex-end" wrap>
          <PreviewButton iconPosition={isCompact ? 'only' : 'start'} style={buttonStyle} />
          <Button
            variant="primary"
            label={t('editor.publish.title')}
            disabled={countChanges(diff) === 0}
            onPress={() => navigation.navigate('FormPublish')}
            style={buttonStyle}
          />
        </Row>
      }
    >
      {isWide ? <SplitView /> : <QuestionList />}
    </Screen>
  );
}

function SplitView() {
  const { i18n } = useTranslation();
  const { params } = useRoute<EditorRoute>();
  const { fields } = useEditor().draft;
  const field = findField(fields, params?.question) ?? fields[0];
  return (
    <View style={styles.splitView}>
      <View style={styles.listPane}>
        <QuestionList selectedKey={field?.key} />
      </View>
      {field && (
        <ScrollView
          key={field.key}
          keyboardShouldPersistTaps="handled"
          style={styles.questionPane}
          contentContainerStyle={styles.questionContent}
        >
          <Heading variant="prompt">{getItemName(field, i18n.language)}</Heading>
          <QuestionEditor field={field} />
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  narrowButton: { flexGrow: 1 },
  wideButton: { minWidth: 200 },
  splitView: { flex: 1, flexDirection: 'row' },
  listPane: { width: '40%' },
  questionPane: { flex: 1, borderLeftWidth: 1, borderLeftColor: colours.dune },
  questionContent: { padding: spacing.lg, gap: spacing.lg },
});
