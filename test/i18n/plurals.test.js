// Hermes has no Intl.PluralRules, so it is removed before the app's modules load.
delete Intl.PluralRules;
const { createI18n } = require('../../src/i18n/createI18n');

test.each([
  ['en-US', 1, '1 permission'],
  ['en-US', 0, '0 permissions'],
  ['es-MX', 1, '1 permiso'],
  ['es-MX', 2, '2 permisos'],
  ['ru-RU', 21, '21 permissions'],
  ['ja-JP', 1, '1 permission'],
  ['es-ES-u-mu-celsius', 1, '1 permiso'],
])('in %s, a count of %d reads "%s"', (languageTag, count, expectedText) => {
  expect(createI18n(languageTag).t('apps.permissionCount', { count })).toBe(expectedText);
});
