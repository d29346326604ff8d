import { decode } from 'html-entities';

/** Converts the markup of release notes to plain text with at most one blank line in a row. */
export function convertHtmlToText(html: string): string {
  const text = html
    .replace(/<br\s*\/?>|<\/(?:p|li|div)>/gi, '\n')
    .replace(/<\/?[a-z][^<>]*>/gi, '');
  return decode(text)
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}
