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
} as const;
