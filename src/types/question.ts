export type QuestionType = 'mcq' | 'tf' | 'short';

/** What the notes say about a wrong option, shown when the learner picks it. */
type OptionExplanation = { option: string; explanation: string };

/** The passage that grounds a question: `page.text.slice(spanStart, spanEnd)`. */
export type QuestionSpan = { pageIndex: number; spanStart: number; spanEnd: number };

/** A generated question before it is stored. */
export type QuestionDraft = QuestionSpan & {
  type: QuestionType;
  /** The heading or parent bullet that gives the prompt its context. */
  topic: string | null;
  /** A cloze prompt marks its gap with `CLOZE_GAP`. */
  prompt: string;
  /** Four options for `mcq`, `TRUE_FALSE_OPTIONS` for `tf` and none for `short`. */
  options: string[];
  answer: string;
  /** Every response that is graded correct, `answer` included. */
  acceptedAnswers: string[];
  explanation: string;
  optionExplanations: OptionExplanation[];
  generator: 'onDeviceModel' | 'ruleBased';
};

export type Question = QuestionDraft & {
  id: string;
  sourceId: string;
  /** Identifies the question across devices. It is fixed at creation and unique in its source. */
  hash: string;
  flagged: boolean;
  editedByUser: boolean;
};
