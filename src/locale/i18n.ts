// Sets up i18next with the Bosnian strings, one namespace per feature, with typed keys.
import './pluralRules';
import { createInstance } from 'i18next';
import { common } from './common';
import { dhikr } from './dhikr';
import { goals } from './goals';
import { listen } from './listen';
import { prayer } from './prayer';
import { reader } from './reader';
import { reminders } from './reminders';
import { saved } from './saved';
import { search } from './search';
import { widgets } from './widgets';

export const strings = { common, reader, search, saved, prayer, reminders, listen, goals, dhikr, widgets };

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof strings;
  }
}

export const i18n = createInstance();

void i18n.init({
  lng: 'bs',
  fallbackLng: false,
  resources: { bs: strings },
  defaultNS: 'common',
  initAsync: false,
  // Users' text stays text: React escapes it, and `$t(…)` or `{{…}}` inside it is not expanded.
  interpolation: { escapeValue: false, skipOnVariables: true },
});
