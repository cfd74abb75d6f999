import { countWords, isTitleCase } from '@/features/generation/language/text';
import { createWordSet, MONTHS, NUMBER_WORDS } from '@/features/generation/language/word-lists';
import { isProperName, type Term } from '@/features/generation/terms/term';
import { listMentions, type Vocabulary } from '@/features/generation/terms/vocabulary';

const MAX_TERM_WORD_COUNT = 6;
const RANKED_PHRASE =
  /^(?:first|second|third|last|top|original|\w+[^r]est) (?!law|amendment|world)/i;

/** Nouns that name nothing on their own. */
const GENERIC_NOUNS = createWordSet(`
  ability action activity adult advantage aim amount animal answer approach area aspect author basis
  benefit body bottom case category cause center centre change chapter choice component concept
  condition content country course day detail difference direction disadvantage effect end event
  example fact factor feature figure focus form goal group human idea individual information
  instance issue item job key kind lecture level life list location lot majority material method
  model name need number object one option order organism other outcome page part people period
  person piece place plant point possibility presence problem process purchase purpose question reason rest
  result right role rule section set side situation size solution sort source stage step structure
  student study stuff system task term text thing time today top topic trick type unit use
  usefulness user value variety version way word world year
`);

/** Words that make a phrase depend on its context, or a matter of opinion. */
const VAGUE_MODIFIERS = createWordSet(`
  actual additional all another any bad best better big both certain corresponding different each
  either entire every few fewer following former further given good her higher his important its
  larger latter less main major many more most much my neither new next no other others our overall
  own particular possible previous remaining resulting same several similar single some such that
  their these this those typical usual various what whole wide your
`);

/** Tells whether a term is too general or too dependent on its context to be an answer. */
export function isVagueTerm(term: Term): boolean {
  const words = term.text.toLowerCase().split(' ');
  const [firstWord = ''] = words;
  if (/^(?:.$|['’]|(?:example|step|chapter|section|page) \d)/i.test(term.text)) return true;
  if (isProperName(term)) {
    return (
      MONTHS.has(firstWord) ||
      /^(?:different|many|most|other|some)$/.test(firstWord) ||
      /^(?:figure|table)$/.test(firstWord)
    );
  }
  if (VAGUE_MODIFIERS.has(firstWord) || NUMBER_WORDS.includes(firstWord)) return true;
  if (
    /^(?:.$|[a-z] )| [k-z]$|^[a-z]+ [XYZ]$/.test(term.text) ||
    / (?:example|information|way|thing|kind|reason)s?$/.test(term.text) ||
    (RANKED_PHRASE.test(term.text) && !isTitleCase(term.text))
  ) {
    return true;
  }

  const isGeneric =
    GENERIC_NOUNS.has(firstWord) || GENERIC_NOUNS.has(firstWord.replace(/(?<=ss)es$|s$/, ''));
  return isGeneric && (words.length === 1 || (words[1] === 'of' && firstWord !== 'unit'));
}

/** "Medium of exchange" is a term where the notes repeat it; "wall of the heart" is a description. */
export function isEstablishedTerm(term: Term, vocabulary: Vocabulary): boolean {
  if (isVagueTerm(term) || countWords(term.text) > MAX_TERM_WORD_COUNT) return false;
  if (isProperName(term) || vocabulary.highlightedKeys.has(term.key)) return true;
  if (/^(?:law|theory|principle) of |['’]s (?:\w+ )?(?:law|theory|theorem)/i.test(term.text)) {
    return true;
  }
  if (/ of (?:the|an?) |['’]s /.test(term.text)) return false;
  return !term.text.includes(' of ') || listMentions(vocabulary, term.key).length > 1;
}
