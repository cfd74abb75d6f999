import { hasTag, type Word } from '@/features/generation/language/word';
import { AMBIGUOUS_VERBS, createWordSet } from '@/features/generation/language/word-lists';

export const IRREGULAR_PAST_FORMS = createWordSet(`
  arose ate became began bought broke brought built came caught chose drew drove dug fell fled flew fought found gave got grew
  held kept knew laid led left lost made met overthrew paid ran rode rose said sang sank sat saw sent sought shot sold spent spoke spread stole stood struck swam swore taught threw told took went withdrew won wore wrote
`);
const PAST_AUXILIARIES = createWordSet('did had was were');

export function isPastTense(word: Word): boolean {
  return /[^e]ed$/.test(word.lowercase) || IRREGULAR_PAST_FORMS.has(word.lowercase);
}

/** Like `isPastTense`, but also true for an auxiliary. */
export function isPastVerb(word: Word): boolean {
  return isPastTense(word) || PAST_AUXILIARIES.has(word.lowercase);
}

/** True for "sailing", but not for "bring". */
export function isGerund(word: Word): boolean {
  return /[aeiouy].*ing$/.test(word.lowercase);
}

export function isThirdPersonSingular(word: Word): boolean {
  return /[^s]s$/.test(word.text);
}

export function isPassiveParticiple(word: Word | undefined): boolean {
  return word?.tag === 'VERB' && !isThirdPersonSingular(word) && !isGerund(word);
}

/** Tells whether `word` is a verb, or one that the tagger may have taken for a noun. */
export function canBeVerb(word: Word | undefined): boolean {
  return word !== undefined && (hasTag(word, 'VERB', 'AUX') || isAmbiguousVerb(word));
}

export function isAmbiguousVerb(word: Word): boolean {
  return AMBIGUOUS_VERBS.has(word.lowercase) || AMBIGUOUS_VERBS.has(getBaseForm(word));
}

/** "carries" gives "carry", and "pushes" gives "push". */
export function getBaseForm({ lowercase }: Word): string {
  return lowercase.replace(/ies$/, 'y').replace(/(?<=ss|[cs]h|x)es$|(?<!s)s$/, '');
}

export function isFiniteVerb(word: Word): boolean {
  return canBeVerb(word) && !isGerund(word);
}
