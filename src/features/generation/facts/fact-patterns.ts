import type { FactPattern } from '@/features/generation/facts/fact';
import { matchAbbreviation } from '@/features/generation/facts/patterns/abbreviation';
import { matchAppositiveDefinition } from '@/features/generation/facts/patterns/appositive-definition';
import { matchAttributedDefinition } from '@/features/generation/facts/patterns/attributed-definition';
import { matchBracketedDefinition } from '@/features/generation/facts/patterns/bracketed-definition';
import { matchCauseAndEffect } from '@/features/generation/facts/patterns/cause-and-effect';
import { matchClosingName } from '@/features/generation/facts/patterns/closing-name';
import { matchClozeCard } from '@/features/generation/facts/patterns/cloze-card';
import { matchCopularDefinition } from '@/features/generation/facts/patterns/copular-definition';
import { matchCountedList } from '@/features/generation/facts/patterns/counted-list';
import { matchDatedEvent } from '@/features/generation/facts/patterns/dated-event';
import { matchEmphasizedTerm } from '@/features/generation/facts/patterns/emphasized-term';
import { matchExplainedAdjective } from '@/features/generation/facts/patterns/explained-adjective';
import { matchForeignYear } from '@/features/generation/facts/patterns/foreign-year';
import { matchIdentifiedTerm } from '@/features/generation/facts/patterns/identified-term';
import { matchLabelledDefinition } from '@/features/generation/facts/patterns/labelled-definition';
import { matchLabelledValue } from '@/features/generation/facts/patterns/labelled-value';
import { matchLinkedChange } from '@/features/generation/facts/patterns/linked-change';
import { matchNamedAfterwards } from '@/features/generation/facts/patterns/named-afterwards';
import { matchNamedTerm } from '@/features/generation/facts/patterns/named-term';
import { matchNestedDefinition } from '@/features/generation/facts/patterns/nested-definition';
import { matchOpeningTerm } from '@/features/generation/facts/patterns/opening-term';
import { matchPassiveAuthor } from '@/features/generation/facts/patterns/passive-author';
import { matchPlainClaim } from '@/features/generation/facts/patterns/plain-claim';
import { matchPredicateTerm } from '@/features/generation/facts/patterns/predicate-term';
import { matchQuantityStatement } from '@/features/generation/facts/patterns/quantity-statement';
import { matchQuestionAndAnswer } from '@/features/generation/facts/patterns/question-and-answer';
import { matchRecordField } from '@/features/generation/facts/patterns/record-field';
import { matchRecurringSubject } from '@/features/generation/facts/patterns/recurring-subject';
import { matchRelativeClause } from '@/features/generation/facts/patterns/relative-clause';
import { matchReversibleClaim } from '@/features/generation/facts/patterns/reversible-claim';
import { matchSecondName } from '@/features/generation/facts/patterns/second-name';
import { matchSubjectStatement } from '@/features/generation/facts/patterns/subject-statement';
import { matchTableCell } from '@/features/generation/facts/patterns/table-cell';
import { matchYearStatement } from '@/features/generation/facts/patterns/year-statement';

/** Patterns for the layout of the notes. They work in every language. */
export const STRUCTURE_PATTERNS: readonly FactPattern[] = [
  matchLabelledDefinition,
  matchLabelledValue,
  matchNestedDefinition,
  matchRecordField,
  matchTableCell,
  matchDatedEvent,
  matchQuestionAndAnswer,
  matchClozeCard,
  matchAbbreviation,
  matchCauseAndEffect,
];

/** Patterns for sentences that define or identify something, or give a number. */
export const SENTENCE_PATTERNS: readonly FactPattern[] = [
  matchCopularDefinition,
  matchAttributedDefinition,
  matchNamedTerm,
  matchNamedAfterwards,
  matchClosingName,
  matchAppositiveDefinition,
  matchBracketedDefinition,
  matchExplainedAdjective,
  matchIdentifiedTerm,
  matchCountedList,
  matchSecondName,
  matchPassiveAuthor,
  matchYearStatement,
  matchQuantityStatement,
  matchForeignYear,
];

/** Patterns that fit almost any sentence, and make the weakest questions. */
export const FALLBACK_PATTERNS: readonly FactPattern[] = [
  matchSubjectStatement,
  matchReversibleClaim,
  matchLinkedChange,
  matchPlainClaim,
  matchRelativeClause,
  matchOpeningTerm,
  matchPredicateTerm,
  matchEmphasizedTerm,
  matchRecurringSubject,
];
