import { normalizeSearchText } from '../../utils/normalizeSearchText';

interface Searchable {
  label: string;
  packageName: string;
}

/**
 * Returns a function that finds the `apps` whose label or package name contains a query, ignoring
 * case and accents, in their given order. The text is normalised once, on the first query.
 */
export function createAppSearch<App extends Searchable>(apps: App[]): (query: string) => App[] {
  let entries: { app: App; text: string }[] | undefined;
  return query => {
    const normalizedQuery = normalizeSearchText(query);
    if (normalizedQuery === '') {
      return apps;
    }
    entries ??= apps.map(app => ({
      app,
      text: normalizeSearchText(`${app.label}\n${app.packageName}`),
    }));
    const matches: App[] = [];
    for (const { app, text } of entries) {
      if (text.includes(normalizedQuery)) {
        matches.push(app);
      }
    }
    return matches;
  };
}
