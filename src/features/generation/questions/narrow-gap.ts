import type { Fact, Frame } from '@/features/generation/facts/fact';
import type { NotesProfile } from '@/features/generation/facts/notes-profile';
import { splitCompound } from '@/features/generation/facts/term-families';
import { isContentWord } from '@/features/generation/language/text';
import { createWordSet } from '@/features/generation/language/word-lists';
import {
  countRevealedWords,
  revealsMostOfAnswer,
} from '@/features/generation/questions/answer-cues';
import { fillFrame, neutralizeArticle } from '@/features/generation/questions/wording';
import { isRareWord } from '@/features/generation/terms/technical-terms';
import type { Term } from '@/features/generation/terms/term';
import { getHeadNoun } from '@/features/generation/terms/term-classes';
import { CLOZE_GAP } from '@/features/questions/question-format';

type NarrowQuestion = { prompt: string; term: Term };

const SUBJECT_QUESTION = /^What (?=[a-z])/;
/** These name a family even where the notes describe only one of its members. */
const FAMILY_NOUNS = createWordSet(
  'algorithm command cycle effect layer method mode model phase protocol stage test theory',
);

/** Shows a part of the answer, where that makes a fairer question than a gap for all of it. */
export function narrowGap(fact: Fact, profile: NotesProfile): NarrowQuestion | null {
  if (!fact.frame || fact.isRemark) return null;
  return fact.specificity === 'descriptive'
    ? askForSubtype(fact, fact.frame, profile)
    : askForUnseenWords(fact, fact.frame, profile);
}

/** Many things "come twice a month", but only one kind of tide, so the prompt names the family. */
function askForSubtype(
  { term, question, isAboutTerm }: Fact,
  frame: Frame,
  { subtypeKeys }: NotesProfile,
): NarrowQuestion | null {
  const compound = isAboutTerm ? splitCompound(term) : null;
  if (!compound) return null;
  const { modifier, head } = compound;
  if (!subtypeKeys.has(term.key) && !FAMILY_NOUNS.has(head)) return null;

  const cloze = cutPart(term, modifier, frame);
  if (!question || !SUBJECT_QUESTION.test(question) || term.isPlural) return cloze;
  const family = term.article === 'the' || FAMILY_NOUNS.has(head) ? head : `type of ${head}`;
  return { ...cloze, prompt: question.replace(SUBJECT_QUESTION, () => `Which ${family} `) };
}

/** A definition of "tidal bore" that says "tide" is still a fair clue to "bore". */
function askForUnseenWords(
  fact: Fact,
  frame: Frame,
  { subtypeKeys }: NotesProfile,
): NarrowQuestion | null {
  const { term } = fact;
  if (term.kind !== 'concept' || fact.specificity !== 'defining' || !revealsMostOfAnswer(fact))
    return null;
  const unseenWords = term.midSentenceText
    .split(' ')
    .filter((word) => isContentWord(word) && countRevealedWords(word, fact) === 0);
  const part = unseenWords.join(' ');
  const isFamilyName = subtypeKeys.has(term.key) && part === getHeadNoun(term.midSentenceText);
  const isWorthRecalling = unseenWords.some(isRareWord) && !isFamilyName;
  return isWorthRecalling && term.midSentenceText.includes(part)
    ? cutPart(term, part, frame)
    : null;
}

/** The whole term is accepted too. */
function cutPart(term: Term, part: string, frame: Frame): NarrowQuestion {
  const text = term.midSentenceText.replace(part, CLOZE_GAP);
  const article = text.startsWith(CLOZE_GAP) ? neutralizeArticle(term.article) : term.article;
  return {
    prompt: fillFrame(frame, article, text),
    term: { ...term, text: part, aliases: [term.text, ...term.aliases] },
  };
}
