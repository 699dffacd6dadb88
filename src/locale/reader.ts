// Strings of the Quran's index and the Reader.
export const reader = {
  place: '{{surah}}, ajet {{ayah}} · str. {{page}}',
  continue: { read: 'Nastavi čitanje', listen: 'Nastavi slušanje' },
  begin: { read: 'Počni čitati', listen: 'Počni slušati' },
  settings: {
    title: 'Postavke čitanja',
    arabicSize: 'Veličina arapskog teksta',
    translationSize: 'Veličina prijevoda',
    shown: 'Prikaz',
    arabic: 'Arapski tekst',
    translation: 'Prijevod',
    theme: 'Tema',
    themes: { light: 'Svijetla', sepia: 'Sepija', dark: 'Tamna', system: 'Sistemska' },
    accent: 'Boja aplikacije',
    accents: {
      '#009193': 'Tirkizna',
      '#036670': 'Petrolej',
      '#3D52A0': 'Indigo',
      '#2E9CCA': 'Nebeskoplava',
      '#124E66': 'Tamnoplava',
      '#08895F': 'Zelena',
    },
  },
} as const;
