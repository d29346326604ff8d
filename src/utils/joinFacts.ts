/** Joins `facts` into one line that never wraps between a number and its unit. */
export function joinFacts(facts: string[]): string {
  return facts.map(fact => fact.replace(/(\d) /g, '$1\u00a0')).join(' · ');
}
