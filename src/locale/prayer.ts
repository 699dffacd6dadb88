// Strings of the cities, the times, Home, the calendar and Settings.
export const prayer = {
  names: {
    fajr: 'Zora',
    sunrise: 'Izlazak sunca',
    dhuhr: 'Podne',
    asr: 'Ikindija',
    maghrib: 'Akšam',
    isha: 'Jacija',
  },
  number: {
    whole: 'Upiši cijeli broj od {{min}} do {{max}}.',
    decimal: 'Upiši broj od {{min}} do {{max}}.',
  },
  city: {
    title: 'Izaberi grad',
    change: 'Promijeni grad',
    search: 'Traži grad',
    needed: 'Prvo izaberi grad. Kasnije ga možeš promijeniti u postavkama.',
    noMatch: 'Tog mjesta nema na popisu. Potraži najbliži veći grad ili upiši ime države.',
  },
  location: {
    use: 'Koristi lokaciju',
    waiting: 'Tražim lokaciju…',
    denied: 'Pristup lokaciji nije dozvoljen. Izaberi grad s popisa.',
    failed: 'Lokacija nije pronađena. Provjeri je li uključena ili izaberi grad s popisa.',
    far: 'Najbliži grad s popisa je {{city}}, oko {{km}} km od tebe. Njegova vaktija se može znatno razlikovati od tvoje, pa vrijeme sehura i iftara provjeri u svom džematu.',
    acceptFar: 'Ipak izaberi taj grad',
  },
} as const;
