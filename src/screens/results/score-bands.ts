export const MIN_GOOD_ACCURACY = 0.7;

const MIN_FAIR_ACCURACY = 0.4;

export function getHeadline(accuracy: number): string {
  if (accuracy === 1) return 'Full marks!';
  if (accuracy >= MIN_GOOD_ACCURACY) return 'Nicely done!';
  return accuracy >= MIN_FAIR_ACCURACY ? 'Getting there!' : 'Every try helps!';
}
