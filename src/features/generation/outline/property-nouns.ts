import { createWordSet, hasSingularIn } from '@/features/generation/language/word-lists';
import {
  isAttributeLabel,
  isDefinitionLabel,
  isStudyAid,
  removeLabelAside,
} from '@/features/generation/outline/labels';
import { getHeadNoun } from '@/features/generation/terms/term-classes';

/** What a thing has, besides the attributes of `isAttributeLabel`. */
const OWNED_NOUNS = createWordSet(`
  abbreviation age area author bandwidth capacity capital category charge color colour complexity
  connector cost currency date density diet distance duration education expectancy formula frequency goal growth hallmark height housing
  incidence innervation input insertion language leader length level lifespan localization mass metric mode mortality
  name number onset output point population port preference pressure price product range rate route scope shape site size source
  speed state substrate symbol temperature time unit usage valency value voltage volume weight width year
`);
/** What a table pairs a thing with. */
const PAIRED_NOUNS = createWordSet(`
  command condition deficiency disease disorder drug event hormone layer medication organ organism person protocol reagent remedy service
  test tool
`);

export function isOwnedNoun(noun: string): boolean {
  return isAttributeLabel(noun) || hasSingularIn(OWNED_NOUNS, noun);
}

export function isPairedNoun(noun: string): boolean {
  return hasSingularIn(PAIRED_NOUNS, noun);
}

/** True for "Top speed", "Definition" and "Exam tip", which label a table's values and not its subjects. */
export function isFieldName(text: string): boolean {
  const label = removeLabelAside(text);
  const head = getHeadNoun(label).toLowerCase();
  return isOwnedNoun(head) || isPairedNoun(head) || isDefinitionLabel(label) || isStudyAid(label);
}
