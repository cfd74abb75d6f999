import type { FactPattern } from '@/features/generation/facts/fact';
import { matchAbbreviation } from '@/features/generation/facts/patterns/abbreviation';
import { matchAppositiveDefinition } from '@/features/generation/facts/patterns/appositive-definition';
import { matchAttributedDefinition } from '@/features/generation/facts/patterns/attributed-definition';
import { matchBracketedDefinition } from '@/features/generation/facts/patterns/bracketed-definition';
import { matchCauseAndEffect } from '@/features/generation/facts/patterns/cause-and-effect';
import { matchChoiceCard } from '@/features/generation/facts/patterns/choice-card';
import { matchClosedList } from '@/features/generation/facts/patterns/closed-list';
import { matchClosedSetWord } from '@/features/generation/facts/patterns/closed-set-word';
import { matchClosingLabel } from '@/features/generation/facts/patterns/closing-label';
import { matchClosingName } from '@/features/generation/facts/patterns/closing-name';
import { matchClozeCard } from '@/features/generation/facts/patterns/cloze-card';
import { matchComparedBullet } from '@/features/generation/facts/patterns/compared-bullet';
import { matchComparedCell } from '@/features/generation/facts/patterns/compared-cell';
import { matchContrastedAdjective } from '@/features/generation/facts/patterns/contrasted-adjective';
import { matchCopularDefinition } from '@/features/generation/facts/patterns/copular-definition';
import { matchCountedList } from '@/features/generation/facts/patterns/counted-list';
import { matchDatedEvent } from '@/features/generation/facts/patterns/dated-event';
import { matchDatedName } from '@/features/generation/facts/patterns/dated-name';
import { matchDeniedClaim } from '@/features/generation/facts/patterns/denied-claim';
import { matchEitherOrCard } from '@/features/generation/facts/patterns/either-or-card';
import { matchEmphasizedDefinition } from '@/features/generation/facts/patterns/emphasized-definition';
import { matchEmphasizedTerm } from '@/features/generation/facts/patterns/emphasized-term';
import { matchEventUnderYear } from '@/features/generation/facts/patterns/event-under-year';
import { matchExplainedAdjective } from '@/features/generation/facts/patterns/explained-adjective';
import { matchForeignYear } from '@/features/generation/facts/patterns/foreign-year';
import { matchIdentifiedTerm } from '@/features/generation/facts/patterns/identified-term';
import { matchLabelledDefinition } from '@/features/generation/facts/patterns/labelled-definition';
import { matchLabelledValue } from '@/features/generation/facts/patterns/labelled-value';
import { matchLeftoverSentence } from '@/features/generation/facts/patterns/leftover-sentence';
import { matchLinkedChange } from '@/features/generation/facts/patterns/linked-change';
import { matchListMember } from '@/features/generation/facts/patterns/list-member';
import { matchListedPerson } from '@/features/generation/facts/patterns/listed-person';
import { matchNamedAfterwards } from '@/features/generation/facts/patterns/named-afterwards';
import { matchNamedTerm } from '@/features/generation/facts/patterns/named-term';
import { matchNestedDefinition } from '@/features/generation/facts/patterns/nested-definition';
import { matchNextStage } from '@/features/generation/facts/patterns/next-stage';
import { matchOpeningTerm } from '@/features/generation/facts/patterns/opening-term';
import { matchParallelSentence } from '@/features/generation/facts/patterns/parallel-sentence';
import { matchPassingMention } from '@/features/generation/facts/patterns/passing-mention';
import { matchPassiveAuthor } from '@/features/generation/facts/patterns/passive-author';
import { matchPlainClaim } from '@/features/generation/facts/patterns/plain-claim';
import { matchPredicateTerm } from '@/features/generation/facts/patterns/predicate-term';
import { matchQuantityStatement } from '@/features/generation/facts/patterns/quantity-statement';
import { matchQuestionAndAnswer } from '@/features/generation/facts/patterns/question-and-answer';
import { matchQuotedTerm } from '@/features/generation/facts/patterns/quoted-term';
import { matchRecommendedTool } from '@/features/generation/facts/patterns/recommended-tool';
import { matchRecordField } from '@/features/generation/facts/patterns/record-field';
import { matchRecurringSubject } from '@/features/generation/facts/patterns/recurring-subject';
import { matchRelativeClause } from '@/features/generation/facts/patterns/relative-clause';
import { matchReversibleClaim } from '@/features/generation/facts/patterns/reversible-claim';
import { matchSecondName } from '@/features/generation/facts/patterns/second-name';
import { matchShorthandChange } from '@/features/generation/facts/patterns/shorthand-change';
import { matchSubjectStatement } from '@/features/generation/facts/patterns/subject-statement';
import { matchTableCell } from '@/features/generation/facts/patterns/table-cell';
import { matchVerdictCard } from '@/features/generation/facts/patterns/verdict-card';
import { matchYearStatement } from '@/features/generation/facts/patterns/year-statement';

/** Patterns for the layout of the notes. They work in every language. */
export const STRUCTURE_PATTERNS: readonly FactPattern[] = [
  matchLabelledDefinition,
  matchLabelledValue,
  matchClosingLabel,
  matchNestedDefinition,
  matchListedPerson,
  matchRecordField,
  matchTableCell,
  matchComparedCell,
  matchComparedBullet,
  matchDatedEvent,
  matchEventUnderYear,
  matchDatedName,
  matchClosedList,
  matchListMember,
  matchNextStage,
  matchQuestionAndAnswer,
  matchVerdictCard,
  matchEitherOrCard,
  matchChoiceCard,
  matchClozeCard,
  matchAbbreviation,
  matchCauseAndEffect,
  matchShorthandChange,
];

/** Patterns for sentences that define or identify something, or give a number. */
export const SENTENCE_PATTERNS: readonly FactPattern[] = [
  matchCopularDefinition,
  matchAttributedDefinition,
  matchNamedTerm,
  matchNamedAfterwards,
  matchClosingName,
  matchAppositiveDefinition,
  matchEmphasizedDefinition,
  matchBracketedDefinition,
  matchExplainedAdjective,
  matchIdentifiedTerm,
  matchCountedList,
  matchSecondName,
  matchPassiveAuthor,
  matchRecommendedTool,
  matchYearStatement,
  matchQuantityStatement,
  matchForeignYear,
];

/** Patterns that fit almost any sentence, and make the weakest questions. */
export const FALLBACK_PATTERNS: readonly FactPattern[] = [
  matchSubjectStatement,
  matchReversibleClaim,
  matchLinkedChange,
  matchDeniedClaim,
  matchPlainClaim,
  matchRelativeClause,
  matchOpeningTerm,
  matchEmphasizedTerm,
  matchQuotedTerm,
  matchContrastedAdjective,
  matchRecurringSubject,
];

/** Patterns for the other terms of a sentence, which short notes need as answers and options. */
export const MENTION_PATTERNS: readonly FactPattern[] = [
  matchParallelSentence,
  matchPredicateTerm,
  matchClosedSetWord,
  matchPassingMention,
];

/** Patterns for a sentence that gave no multiple-choice question. */
export const LAST_RESORT_PATTERNS: readonly FactPattern[] = [matchLeftoverSentence];
