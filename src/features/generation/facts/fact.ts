import type { NoteSentence } from '@/features/generation/analyze-notes';
import type { FalseStatement } from '@/features/generation/facts/false-statement';
import type { OutlineNode } from '@/features/generation/outline/outline-node';
import type { Term } from '@/features/generation/terms/term';
import type { Vocabulary } from '@/features/generation/terms/vocabulary';
import type { Span } from '@/features/notes/note-structure';
import type { QuestionSpan, QuestionType } from '@/types/question';

/** Finds the facts of one shape in a sentence. fact-patterns.ts lists every pattern. */
export type FactPattern = (sentence: NoteSentence, vocabulary: Vocabulary) => FactMatch[];

/** How surely a clue rules out every other term. */
export type Specificity =
  /** Only one thing can fit, even among near twins: a superlative, a capital, a date. */
  | 'unique'
  /** The notes give the clue as what the term means. */
  | 'defining'
  /** The clue is true of the term, and might be true of others. */
  | 'descriptive';

/** A statement with its term, and the term's article, cut out. */
export type Frame = { before: string; after: string; takesArticle: boolean };

/** The fact turned round: the term is shown, and `text` is one of four options. */
export type Converse = {
  question: string;
  text: string;
  /** A predicate as it would follow a subject of the other grammatical number. */
  textForOtherNumber?: string;
  isPast?: boolean;
  /** Texts of one group are worded alike, and so can be options of one question. */
  group: string;
};

/** What a comparison says of one of its terms. */
export type ComparedPoint = { term: Term; text: string };

/** A question whose options are all the outcomes that there are, and so need no other terms. */
export type ClosedChoice = {
  prompt: string;
  answer: string;
  wrongOptions: string[];
  /** What the notes say of the terms among `wrongOptions`. */
  counterparts?: ComparedPoint[];
};

export type FactMatch = {
  /** The answer. */
  term: Term;
  /** What the learner is told about the answer. */
  clue: string;
  /** A direct question. Without one, `frame` is asked as a cloze. */
  question: string | null;
  /** Without a frame, the fact gives no true/false question. */
  frame: Frame | null;
  converse?: Converse;
  specificity: Specificity;
  /** How good a question it makes, from about 3 (passable) to 10. */
  score: number;
  /** The types that suit the fact. The default is all. */
  types?: readonly QuestionType[];
  /** The statement keeps its term. It is stated as it is or, where there is one, as its reversal. */
  claim?: {
    reversal: FalseStatement | null;
    /** The statement is true unless it says "not". */
    isPredictable: boolean;
    /** The notes give only the reversal. */
    isAlwaysReversed?: boolean;
    /** Without it, the claim gives no multiple-choice question. */
    choice?: ClosedChoice;
  };
  /** The clue may fit other things, but none of the answer's own kind: "Nansen was born in _____". */
  isExclusive?: boolean;
  /** The term is the subject of the clue, stated or understood, and not merely mentioned. */
  isAboutTerm?: boolean;
  /** The clue tells its term from the others of its own list or table, and from nothing else. */
  isRemark?: boolean;
  /** The clue is the first thing said of an entry, and so sets it apart from its peers in a few words. */
  isRole?: boolean;
  /** The question is the learner's own. */
  isCard?: boolean;
  /** Only a short list of facts asks it, where a round needs nearly every sentence. */
  isLastResort?: boolean;
  /** The bullet, heading or table row that names the term. The entries beside it are its peers. */
  entry?: OutlineNode;
  /** Facts of a pool take their distractors only from each other. */
  pool?: string;
  /** Another sentence of the same page that the span must cover. */
  relatedSpan?: Span;
  /** The fact in the notes' words. The default is the sentence. */
  quote?: string;
};

export type Fact = FactMatch & {
  pattern: FactPattern;
  sentence: NoteSentence;
  span: QuestionSpan;
  quote: string;
  termStems: string[];
  clueStems: string[];
};

export function suitsType({ types }: Fact, type: QuestionType): boolean {
  return types?.includes(type) ?? true;
}
