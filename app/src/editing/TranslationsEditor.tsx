import { LANGUAGES, type Translations } from '@catch/domain/languages';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../ui/layout';
import { Select } from '../ui/Select';
import { Tag } from '../ui/Tag';
import { TextField } from '../ui/TextField';
import { createLanguageOptions, getLanguageName } from './language-options';

interface TranslationsEditorProps {
  label: string;
  value: Translations;
  /** An emptied language is removed from the value. */
  onChange: (value: Translations) => void;
  /** Always shown, before any others that `value` holds. */
  languages: readonly string[];
  /** Marks each language that has no text. */
  marksMissing?: boolean;
  maxLength?: number;
  multiline?: boolean;
}

/** One text field for each language. */
export function TranslationsEditor({
  label,
  value,
  onChange,
  languages,
  marksMissing,
  ...inputProps
}: TranslationsEditorProps) {
  const { t } = useTranslation();
  // Held in state so that a field stays on screen while its text is emptied.
  const [addedLanguages, setAddedLanguages] = useState(Object.keys(value));
  const shownLanguages = [...new Set([...languages, ...addedLanguages, ...Object.keys(value)])];
  const otherLanguages = LANGUAGES.filter((language) => !shownLanguages.includes(language));

  function changeText(language: string, text: string) {
    const entries = Object.entries({ ...value, [language]: text });
    onChange(Object.fromEntries(entries.filter(([, translation]) => translation !== '')));
  }

  return (
    <Column>
      {shownLanguages.map((language) => (
        <Column key={language} gap="xs">
          <TextField
            {...inputProps}
            label={t('catalogue.translationLabel', { label, language: getLanguageName(language) })}
            value={value[language] ?? ''}
            onChangeText={(text) => changeText(language, text)}
            autoCorrect={false}
          />
          {marksMissing && !value[language]?.trim() && (
            <Tag tone="warning" icon={TriangleAlert} label={t('catalogue.translationMissing')} />
          )}
        </Column>
      ))}
      {otherLanguages.length > 0 && (
        <Select
          label={t('catalogue.addLanguage', { label })}
          options={createLanguageOptions(otherLanguages)}
          value={undefined}
          onChange={(language) => setAddedLanguages([...addedLanguages, language])}
        />
      )}
    </Column>
  );
}
