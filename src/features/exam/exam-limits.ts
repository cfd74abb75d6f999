/** An exam is shorter than `min` only if its subjects have fewer questions. */
export const EXAM_QUESTION_COUNT = { min: 10, max: 50 };

export const EXAM_TIME_LIMIT_MINUTES = { min: 5, max: 120 };
