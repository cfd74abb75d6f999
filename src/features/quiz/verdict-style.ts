import type { Attempt } from '@/types/quiz';

const CORRECT = { title: 'Correct', tone: 'success', icon: 'check-circle' } as const;
const INCORRECT = { title: 'Incorrect', tone: 'danger', icon: 'x-circle' } as const;

export function getVerdictStyle({ correct }: Attempt): typeof CORRECT | typeof INCORRECT {
  return correct ? CORRECT : INCORRECT;
}
