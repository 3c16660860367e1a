import { useNavigation } from '@react-navigation/native';
import FileUp from 'lucide-react-native/icons/file-up';
import { useTranslation } from 'react-i18next';
import type { ButtonProps } from '../../ui/Button';

/** The button is in the header, or among the list's tools where the title needs the header. */
export function useImportButtonProps(): ButtonProps {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return {
    icon: FileUp,
    label: t('editor.import.open'),
    onPress: () => navigation.navigate('FormImport'),
  };
}
