import type { FactPattern } from '@/features/generation/facts/fact';
import { matchAbbreviation } from '@/features/generation/facts/patterns/abbreviation';
import { matchAppositiveDefinition } from '@/features/generation/facts/patterns/appositive-definition';
import { matchClozeCard } from '@/features/generation/facts/patterns/cloze-card';
import { matchCopularDefinition } from '@/features/generation/facts/patterns/copular-definition';
import { matchDatedEvent } from '@/features/generation/facts/patterns/dated-event';
import { matchEmphasizedTerm } from '@/features/generation/facts/patterns/emphasized-term';
import { matchIdentifiedTerm } from '@/features/generation/facts/patterns/identified-term';
import { matchLabelledDefinition } from '@/features/generation/facts/patterns/labelled-definition';
import { matchLabelledValue } from '@/features/generation/facts/patterns/labelled-value';
import { matchListMember } from '@/features/generation/facts/patterns/list-member';
import { matchNameInFragment } from '@/features/generation/facts/patterns/name-in-fragment';
import { matchNamedTerm } from '@/features/generation/facts/patterns/named-term';
import { matchNestedDefinition } from '@/features/generation/facts/patterns/nested-definition';
import { matchPredicateTerm } from '@/features/generation/facts/patterns/predicate-term';
import { matchQuantityStatement } from '@/features/generation/facts/patterns/quantity-statement';
import { matchQuestionAndAnswer } from '@/features/generation/facts/patterns/question-and-answer';
import { matchRecurringSubject } from '@/features/generation/facts/patterns/recurring-subject';
import { matchSubjectStatement } from '@/features/generation/facts/patterns/subject-statement';
import { matchTableCell } from '@/features/generation/facts/patterns/table-cell';
import { matchYearStatement } from '@/features/generation/facts/patterns/year-statement';

export const FACT_PATTERNS: readonly FactPattern[] = [
  // From the structure of the notes, in any language
  matchLabelledDefinition,
  matchLabelledValue,
  matchNestedDefinition,
  matchTableCell,
  matchDatedEvent,
  matchQuestionAndAnswer,
  matchClozeCard,
  matchEmphasizedTerm,
  matchAbbreviation,
  matchListMember,
  matchRecurringSubject,
  // From English grammar
  matchCopularDefinition,
  matchNamedTerm,
  matchAppositiveDefinition,
  matchIdentifiedTerm,
  matchSubjectStatement,
  matchPredicateTerm,
  matchYearStatement,
  matchQuantityStatement,
  matchNameInFragment,
];
