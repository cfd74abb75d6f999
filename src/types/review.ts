export type ReviewSchedule = {
  ease: number;
  intervalDays: number;
  dueAt: number;
  lapses: number;
  repetitions: number;
};

export type ReviewItem = ReviewSchedule & {
  id: string;
  questionId: string;
  state: 'learning' | 'review' | 'suspended';
};
