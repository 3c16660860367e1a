import { isLanguage, LANGUAGE_NAMES, LANGUAGES, type Language } from '@catch/domain/languages';
import { useMutation } from '@tanstack/react-query';
import Languages from 'lucide-react-native/icons/languages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useClient } from '../../state/app-context';
import { Dialog } from '../../ui/Dialog';
import { Grid } from '../../ui/Grid';
import { Icon } from '../../ui/Icon';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { ErrorNotice } from '../../ui/Notice';
import { Option } from '../../ui/Option';

export function LanguagePicker({ onChosen }: { onChosen?: () => void }) {
  const { t, i18n } = useTranslation();
  const { device } = useClient();
  const { mutate, error } = useMutation({
    mutationFn: (language: Language) => device.setLanguage(language),
    onSuccess: onChosen,
  });

  return (
    <Column role="radiogroup" aria-label={t('settings.language')}>
      <Grid minColumnWidth={145} maxColumnCount={4}>
        {LANGUAGES.map((language) => (
          <Option
            key={language}
            role="radio"
            label={LANGUAGE_NAMES[language]}
            selected={language === i18n.language}
            onPress={() => mutate(language)}
          />
        ))}
      </Grid>
      <ErrorNotice error={error} />
    </Column>
  );
}

/** Shows the current language and opens the picker. */
export function LanguageButton() {
  const { t, i18n } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        title={LANGUAGE_NAMES[isLanguage(i18n.language) ? i18n.language : 'en']}
        leading={<Icon icon={Languages} />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog title={t('settings.language')} onClose={() => setIsOpen(false)}>
          <LanguagePicker onChosen={() => setIsOpen(false)} />
        </Dialog>
      )}
    </>
  );
}
