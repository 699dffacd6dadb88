// Strings of the Quran's index and its search.
export const search = {
  index: {
    title: "Kur'an",
    surahs: 'Sure',
    juzs: 'Džuzovi',
    mode: 'Čitanje ili slušanje',
    modes: { read: 'Čitanje', listen: 'Slušanje' },
    recent: 'Ranija mjesta',
  },
  meccan: 'mekanska sura',
  medinan: 'medinska sura',
  juz: 'Džuz {{number}}',
  page: 'Stranica {{number}}',
  passage: '{{title}} · {{surah}}, {{verses}}',
  verseDetail: '{{key}} · str. {{page}}',
  title: 'Pretraga',
  field: 'Sura, ajet, stranica ili riječ',
  hint: 'Upiši ime sure, mjesto (2:255, stranica 50, džuz 30) ili riječi iz ajeta, na bosanskom ili arapskom.',
  searching: 'Pretraživanje…',
  found: 'Pronađeno ajeta:',
  nothing:
    'Ništa nije pronađeno. Pokušaj s kraćom ili drugom riječi: u Korkutovom prijevodu namaz je „molitva“.',
  headings: {
    otherSpelling: 'Ajeti sa sličnim zapisom',
    scatteredWords: 'Tog izraza nema; ovi ajeti sadrže njegove riječi',
    inside: 'Kao dio duže riječi',
  },
  tooLong: 'Upit je predug: može imati najviše {{limit}} znakova. Skrati ga na nekoliko riječi.',
  problems: {
    noVerse: 'Ajet {{number}} ne postoji: sura {{surah}} ima {{length}}.',
    noSurah: "Sura {{number}} ne postoji: Kur'an ima 114 sura.",
    noPage: 'Stranica {{number}} ne postoji: mushaf ima 604 stranice.',
    noJuz: "Džuz {{number}} ne postoji: Kur'an ima 30 džuzova.",
    noNumber: "Pod brojem {{number}} nema ničega: Kur'an ima 114 sura, 30 džuzova i 604 stranice.",
    whichSurah: 'Ajet {{number}} iz koje sure? Dopiši njeno ime ili broj.',
  },
} as const;
