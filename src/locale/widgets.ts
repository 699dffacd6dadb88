// Strings of the widgets.
export const widgets = {
  openApp: 'Otvori aplikaciju da se vaktija osvježi.',
  chooseCity: 'Otvori aplikaciju i izaberi grad.',
  then: 'zatim {{prayer}} u {{clock}}',
  count: 'Dodirni da brojiš',
} as const;
