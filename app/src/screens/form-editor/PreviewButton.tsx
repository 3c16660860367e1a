import { isLanguage, LANGUAGE_NAMES, type Language } from '@catch/domain/languages';
import { useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { Text } from '../../ui/Text';
import { useEditor } from './editor-context';

export function PreviewButton(buttonProps: Pick<ButtonProps, 'iconPosition' | 'style'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { draft, languages } = useEditor();
  const [isOpen, setIsOpen] = useState(false);
  const labelLanguages = draft.fields.flatMap((field) => Object.keys(field.labels));
  const previewLanguages = [...new Set([...languages, ...labelLanguages])].filter(isLanguage);

  function openPreview(language: Language) {
    setIsOpen(false);
    navigation.navigate('FormPreview', { language });
  }

  return (
    <>
      <Button
        {...buttonProps}
        icon={Eye}
        label={t('editor.preview.title')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog title={t('editor.preview.title')} onClose={() => setIsOpen(false)}>
          <Text>{t('editor.preview.hint')}</Text>
          {previewLanguages.map((language) => (
            <Button
              key={language}
              label={LANGUAGE_NAMES[language]}
              onPress={() => openPreview(language)}
            />
          ))}
        </Dialog>
      )}
    </>
  );
}
