/** Returns the options that fill two or three `terms` up to four. Their wording does not show which term is right. */
export function listCollectiveOptions(terms: readonly string[]): string[] {
  const [first, second, third, fourth] = [...terms].sort();
  if (fourth) return [];
  return third
    ? ['None of these']
    : [`Both ${first} and ${second}`, `Neither ${first} nor ${second}`];
}
