// Hermes has no Intl.PluralRules, without which i18next would say "2 stranica".
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/bs.js';
