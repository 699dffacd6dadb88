// Strings of the duas, the counter, the lessons, the daily picks and the favourites.
export const dhikr = {
  favourites: {
    add: 'Dodaj u omiljeno: {{title}}',
    remove: 'Ukloni iz omiljenog: {{title}}',
  },
} as const;
