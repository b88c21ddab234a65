// Hermes cannot be relied on for `Intl.PluralRules`. Each language needs its data here.
import '@formatjs/intl-locale/polyfill-force';
import '@formatjs/intl-pluralrules/polyfill-force';
import '@formatjs/intl-pluralrules/locale-data/en';
