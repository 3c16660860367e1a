/** Derives the labels, prompts and picture of a question or choice. */
import { MAX_LABEL_LENGTH, truncateText } from '@catch/domain/text';
import type { FieldDef } from '@catch/domain/forms/form';
import type { Translations } from '@catch/domain/languages';
import { PICTURE_NAMES } from '@catch/domain/pictures';
import { PRESETS } from '@catch/domain/presets/presets';
import { splitWords } from '../words';
import type { ReportNote } from './question-notes';
import type { ChoiceRow, Question } from './survey';

const PICTURES_BY_WORD = new Map<string, string>([
  ...listPresetPictures(),
  ...Object.values(PICTURE_NAMES)
    .flat()
    .map((name) => [name.replaceAll('-', ''), name] as const),
  ['ndiyo', 'yes'],
  ['sim', 'yes'],
  ['oui', 'yes'],
  ['hapana', 'no'],
  ['nao', 'no'],
  ['trap', 'basket-trap'],
  ['canoe', 'dugout'],
]);
/** In a longer label, one word says little about the whole. */
const MAX_PICTURE_WORD_COUNT = 3;

export function convertQuestionTexts(
  question: Question,
  report: ReportNote,
): Pick<FieldDef, 'labels' | 'prompts'> {
  const prompts = { ...question.labels };
  for (const [language, hint] of Object.entries(question.hints)) {
    const prompt = `${prompts[language] ?? ''}\n${hint}`.trim();
    prompts[language] = truncateText(prompt, MAX_LABEL_LENGTH);
    report(prompts[language] === prompt ? 'hint_merged' : 'label_changed');
  }
  if (question.isTextChanged) report('label_changed');
  return {
    labels: addEnglishText(question.labels, question.name, report),
    prompts: addEnglishText(prompts, question.name, report),
  };
}

/** The app falls back to English and then to the key, so a text without English could go unseen. */
export function addEnglishText(
  texts: Translations,
  name: string,
  report: ReportNote,
): Translations {
  if (texts.en) return texts;
  const [language, text = name] = Object.entries(texts)[0] ?? [];
  if (language) report('english_missing', { language });
  return { ...texts, en: truncateText(text, MAX_LABEL_LENGTH) };
}

export function guessChoicePicture({ name, labels }: ChoiceRow): string | undefined {
  return [...Object.values(labels), name]
    .map(splitWords)
    .filter((words) => words.length <= MAX_PICTURE_WORD_COUNT)
    .flatMap((words) => [words.join(''), words.at(-1) ?? ''])
    .map((word) => PICTURES_BY_WORD.get(word) ?? PICTURES_BY_WORD.get(word.replace(/s$/, '')))
    .find(Boolean);
}

/** Pairs each label of the presets' choices, in every language, with its picture. */
function listPresetPictures(): [string, string][] {
  return Object.values(PRESETS)
    .flatMap(({ fields }) => fields)
    .flatMap(({ choices = [] }) => choices)
    .flatMap(({ labels, icon }) =>
      Object.values(labels).map((label): [string, string] => [splitWords(label).join(''), icon]),
    );
}
