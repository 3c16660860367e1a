import { LANGUAGES } from '@catch/domain/languages';
import { useTranslation } from 'react-i18next';
import { createLanguageOptions } from '../../editing/language-options';
import { Select } from '../../ui/Select';

const LANGUAGE_OPTIONS = createLanguageOptions(LANGUAGES);

export function MemberLanguageSelect(props: {
  value: string;
  onChange: (language: string) => void;
}) {
  const { t } = useTranslation();
  return <Select label={t('members.language')} options={LANGUAGE_OPTIONS} {...props} />;
}
