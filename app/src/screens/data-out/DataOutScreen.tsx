import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { useIsWideLayout } from '../../ui/text-scale';
import { DownloadForm } from './DownloadForm';
import { ReadKeyList } from './ReadKeyList';

export function DataOutScreen() {
  const { t } = useTranslation();
  const isWide = useIsWideLayout();
  return (
    <Screen title={t('manage.titles.DataOut')} width="wide">
      <Column gap="xxl" style={isWide && styles.sideBySide}>
        <Column fill={isWide}>
          <DownloadForm />
        </Column>
        <Column fill={isWide}>
          <ReadKeyList />
        </Column>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({ sideBySide: { flexDirection: 'row' } });
