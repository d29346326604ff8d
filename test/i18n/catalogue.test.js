import { en } from '../../src/i18n/en';
import { es } from '../../src/i18n/es';

function flattenCatalogue(catalogue, prefix = '') {
  return Object.entries(catalogue).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenCatalogue(value, `${prefix}${key}.`),
  );
}

function listPlaceholdersByKey(catalogue) {
  return Object.fromEntries(
    flattenCatalogue(catalogue).map(([key, text]) => {
      const names = [...text.matchAll(/{{(\w+)/g)].map(match => match[1]);
      return [key, [...new Set(names)].sort()];
    }),
  );
}

test('Spanish has the keys and placeholders of English', () => {
  expect(listPlaceholdersByKey(es)).toEqual(listPlaceholdersByKey(en));
});

test('each singular key has a plural key', () => {
  const keys = flattenCatalogue(en).map(([key]) => key);
  const getStems = suffix =>
    keys.filter(key => key.endsWith(suffix)).map(key => key.slice(0, -suffix.length));

  expect(getStems('_one')).toEqual(getStems('_other'));
});
