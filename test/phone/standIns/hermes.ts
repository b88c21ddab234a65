// A phone's engine may lack these, so the app must bring its own or do without.
for (const name of ['PluralRules', 'Locale', 'ListFormat', 'RelativeTimeFormat', 'DisplayNames']) {
  delete Intl[name];
}
require('../../../src/services/pluralRules');
