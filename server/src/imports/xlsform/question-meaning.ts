/** Judges from a question's name and texts what it asks, and in which unit. */
import type { QuestionRole } from '@catch/domain/imports/roles';
import { SITE_WORDS } from '../lists/site-columns';
import { createWordSet, hasAnyWord, splitWords } from '../words';
import type { Question } from './survey';

type WordRule = Record<'matching' | 'excluded', ReadonlySet<string>>;

function createRule(matching: string, excluded: string): WordRule {
  return {
    matching: createWordSet(matching),
    excluded: createWordSet(`other nyingine outro outra autre ${excluded}`),
  };
}

/** A number of containers is no count of fish, and one container's weight is not the line's. */
const CONTAINER_WORDS = `bucket buckets basket baskets box boxes crate crates bag bags ndoo vikapu
  balde baldes cesto cestos caixa caixas seau seaux panier paniers caisse caisses`;

const WORD_RULES: Record<QuestionRole, WordRule> = {
  site: createRule(
    'site landing bmu port village bandari diko kijiji desembarque aldeia debarquement',
    'ground type',
  ),
  date: createRule('date tarehe data', 'birth nascimento naissance'),
  position: createRule('gps position location geopoint', 'ground'),
  gear: createRule('gear gears zana arte artes engin engins', 'secondary owner'),
  fishers: createRule(
    'fishers fishermen crew wavuvi pescadores tripulacao tripulantes pecheurs equipage',
    `age female male men women children id wanaume wanawake watoto
     homens mulheres criancas hommes femmes enfants`,
  ),
  hours: createRule('hours hrs duration masaa saa horas duracao heures duree', 'travel'),
  species: createRule(
    'species taxon fish spishi samaki especie especies peixe espece especes poisson',
    'target sex did yesterday buyer',
  ),
  count: createRule(
    'count number many individuals pieces idadi numero quantos nombre combien',
    `boat boats crew fishers fishermen wavuvi pescadores pecheurs days nets hooks traps gear phone
     ${CONTAINER_WORDS}`,
  ),
  weight: createRule(
    'weight kg kgs kilos wt uzito peso poids',
    `price bei preco prix ice ${CONTAINER_WORDS}`,
  ),
  price: createRule('price bei preco prix', 'fuel ice bait'),
  length: createRule(
    'length urefu comprimento longueur taille',
    'boat vessel net line trip barco rede bateau filet',
  ),
};

/** Words for the fixed key's own unit, and for other units. */
const UNIT_RULES: Partial<Record<QuestionRole, Record<'own' | 'other', RegExp>>> = {
  hours: {
    own: /\b(h|hrs?|hours?|(ma)?saa|horas?|heures?)\b/,
    other: /\b(mins?|minut[eo]s?|dakika|days|nights|siku|dias|jours)\b/,
  },
  weight: {
    own: /\b(kgs?|(k|qu)ilo\w*)\b/,
    other: /\b(g|gr|gram\w*|lbs?|pounds?|oz|ounces?|tons?|tonnes?|toneladas?|tani)\b/,
  },
  length: {
    own: /\b(cm|[cs]entim[ei]t\w*)\b/,
    other: /\b(mm|m|mill?im[ei]t\w*|met(re|er|ro)s?|mita|inch(es)?|ft|feet)\b/,
  },
  price: {
    own: /\b(kgs?|(k|qu)ilo\w*)\b/,
    other: /\b(total|jumla|lbs?|pound|piece|basket|bucket|bunch|each|per fish)\b/,
  },
};

/** Codes that are also everyday words, such as ALL and TOP, are absent. */
const CURRENCY_CODE = /\b(usd|eur|gbp|kes|tzs|mzn|mga|zar|sos|ugx|xof|xaf|idr|php)\b/;

const EXACT_NAME_SCORE = 5;
const TOTAL_WORDS = createWordSet('total totale jumla');
/** Ranks "Total weight" above "Weight sold", and below an exact name. */
const TOTAL_SCORE_FACTOR = 1.2;
const NUMBER_TYPES = ['integer', 'int', 'decimal', 'range'];
const SOURCE_TYPES: Partial<Record<QuestionRole, string[]>> = {
  site: ['select_one', 'text'],
  date: ['date', 'datetime'],
  position: ['geopoint'],
  gear: ['select_one', 'select_multiple'],
  species: ['select_one', 'text'],
};

export function fitsType({ sourceType, choices }: Question, role: QuestionRole): boolean {
  if (role === 'gear' && choices.length === 0) return false;
  return (SOURCE_TYPES[role] ?? NUMBER_TYPES).includes(sourceType);
}

/** 0 if the question does not seem to ask for `role`. */
export function scoreMeaning(question: Question, role: QuestionRole): number {
  if (!fitsType(question, role)) return 0;
  const { matching, excluded } = WORD_RULES[role];
  const nameWords = splitWords(
    `${question.name} ${question.listName ?? ''} ${question.sourceType}`,
  );
  const labelWords = Object.values(question.labels).flatMap(splitWords);
  const name = question.name.toLowerCase();
  if (name === role || (role === 'site' && SITE_WORDS.has(name))) return EXACT_NAME_SCORE;
  if (hasAnyWord([...nameWords, ...labelWords], excluded) || isYesOrNo(question)) return 0;
  const labelScore = hasAnyWord(labelWords, matching) ? 1 + 1 / labelWords.length : 0;
  const score = labelScore + (hasAnyWord(nameWords, matching) ? 2 : 0);
  return hasAnyWord(labelWords, TOTAL_WORDS) ? score * TOTAL_SCORE_FACTOR : score;
}

function isYesOrNo({ choices }: Question): boolean {
  return choices
    .slice(0, 2)
    .some(({ name, labels }) => /^(yes|ndiy?o|sim|oui)$/i.test(labels.en ?? name));
}

/** Returns undefined for a role that has no unit. */
export function compareUnit(
  question: Question,
  role: QuestionRole,
  currency: string,
): 'same' | 'different' | 'unstated' | undefined {
  const rule = UNIT_RULES[role];
  if (!rule) return undefined;
  const texts = [
    question.name,
    ...Object.values(question.labels),
    ...Object.values(question.hints),
  ];
  const text = texts.flatMap((part) => splitWords(part.replace(/\be\.g\b/gi, ''))).join(' ');
  if (rule.other.test(text)) return 'different';
  if (role === 'price') {
    const [statedCurrency] = CURRENCY_CODE.exec(text) ?? [];
    if (statedCurrency !== currency.toLowerCase()) return statedCurrency ? 'different' : 'unstated';
  }
  return rule.own.test(text) ? 'same' : 'unstated';
}
