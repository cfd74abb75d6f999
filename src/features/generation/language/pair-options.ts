/** Returns the options that speak of two terms together. Their order does not show which is right. */
export function listPairOptions(term: string, otherTerm: string): [both: string, neither: string] {
  const [first, second] = [term, otherTerm].sort();
  return [`Both ${first} and ${second}`, `Neither ${first} nor ${second}`];
}
