import { normalizeSearchText } from '../../utils/normalizeSearchText';

interface Searchable {
  label: string;
  packageName: string;
}

/**
 * Returns a function that finds the `apps` whose label or package name contains a query, ignoring
 * case and accents, in their given order. The text is normalised once, on the first query, and a
 * query that extends the previous one scans only its matches.
 */
export function createAppSearch<App extends Searchable>(apps: App[]): (query: string) => App[] {
  let entries: { app: App; text: string }[] | undefined;
  let previous: { query: string; matches: { app: App; text: string }[] } | undefined;

  return typedQuery => {
    const query = normalizeSearchText(typedQuery);
    if (query === '') {
      return apps;
    }
    entries ??= apps.map(app => ({
      app,
      text: normalizeSearchText(`${app.label}\n${app.packageName}`),
    }));
    const candidates = previous && query.includes(previous.query) ? previous.matches : entries;
    const matches = candidates.filter(entry => entry.text.includes(query));
    previous = { query, matches };
    return matches.map(entry => entry.app);
  };
}
