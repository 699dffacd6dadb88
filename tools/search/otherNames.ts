// Names that the source package lacks. They are only matched against, apart from a passage's title.

/** Other traditional names, and the opening words by which surahs are known in Bosnia. */
export const surahAliases: Record<number, string[]> = {
  1: ['Elham', 'Elhamdulillah', 'Ummul-kitab', 'Ummul-Kuran', 'أم الكتاب'],
  3: ['Imran', 'Alu Imran', 'Aal-e-Imran', 'عمران'],
  9: ['Berae', 'Beraet', 'براءة'],
  17: ['Benu Israil', 'Beni Israil', 'بني إسرائيل'],
  21: ['Anbiya'],
  35: ['Melaike', 'الملائكة'],
  36: ['Jasini-šerif', 'ياسين'],
  40: ['Gafir', 'المؤمن'],
  41: ['Ha-mim Sedžde', 'حم السجدة'],
  47: ['Kital', 'القتال'],
  48: ['Fetih', 'Inna fetahna'],
  58: ['Kad semia'],
  62: ['Džuma'],
  67: ['Tebareke', 'Tebarek', 'Tebarekellezi', 'تبارك'],
  68: ['Nun'],
  76: ['Dehr', 'الدهر'],
  78: ['Amme', 'Amme jetesaelun', 'عم'],
  83: ['Tatfif'],
  87: ['Sebbihisme'],
  88: ['Hel etake'],
  89: ['Vel-fedžri'],
  91: ['Veš-šemsi'],
  92: ['Vel-lejli'],
  93: ['Ved-duha'],
  94: ['Šerh', 'Elem nešrah leke', 'Elem nešrah', 'الانشراح'],
  95: ['Vet-tini'],
  96: ['Ikre', 'Ikre bismi', 'اقرأ'],
  97: ['Inna enzelnahu', 'Inna enzelna'],
  98: ['Lem jekun', 'Lem jekunillezine'],
  99: ['Zilzal', 'Iza zulzilet', 'الزلزال'],
  100: ['Vel-adijati'],
  102: ['Elhakumut-tekasur', 'Elhakum'],
  103: ['Vel-asri'],
  104: ['Vejlun likulli'],
  105: ['Elem tere', 'Elem tere kejfe'],
  106: ['Li ilafi', 'Li ilafi Kurejš'],
  107: ['Erejtellezi', 'Ereejtellezi'],
  108: ['Inna eatajna', 'Inna eatajnakel-kevser'],
  109: ['Kul ja', 'Kul ja ejjuhel-kafirun'],
  110: ['Iza džae', 'Iza džae nasrullahi'],
  111: ['Mesed', 'Tebbet', 'Tebbet jeda', 'لهب'],
  112: ['Kul huvallahu', 'Kul huvallah', 'Kul huvallahu ehad', 'Kul huve', 'Tevhid', 'التوحيد'],
  113: ['Kul euzu birabbil-felek', 'Muavvizetejn', 'المعوذتين'],
  114: ['Kul euzu birabbin-nas', 'Muavvizetejn', 'المعوذتين'],
};

interface Passage {
  title: string;
  /** Surah, first verse, last verse. */
  at: [number, number, number];
  aliases: string[];
}

export const passages: Passage[] = [
  { title: 'Bismilla', at: [1, 1, 1], aliases: ['Besmela', 'Bismillahir-rahmanir-rahim', 'البسملة'] },
  { title: 'Elif-lam-mim', at: [2, 1, 5], aliases: [] },
  { title: 'Inna lillahi', at: [2, 156, 156], aliases: ['Inna lillahi ve inna ilejhi radžiun'] },
  { title: 'Rabbena atina', at: [2, 201, 201], aliases: [] },
  {
    title: 'Ajetul-kursija',
    at: [2, 255, 255],
    aliases: ['Ajetul-kursi', 'Ajeti-kursija', 'Ajet-kursija', 'Kursija', 'Kursi', 'آية الكرسي'],
  },
  { title: 'Ajet o dugu', at: [2, 282, 282], aliases: ['Najduži ajet', 'آية الدين'] },
  { title: 'Amenerresulu', at: [2, 285, 286], aliases: ['Amene resulu', 'Amener-resul', 'خواتيم البقرة'] },
  { title: 'Šehidallahu', at: [3, 18, 18], aliases: [] },
  { title: 'Kulillahumme', at: [3, 26, 27], aliases: ['Kulillahumme malikel-mulk'] },
  { title: 'Hasbunallahu', at: [3, 173, 173], aliases: ['Hasbunallahu ve nimel-vekil'] },
  { title: 'Lekad džaekum', at: [9, 128, 129], aliases: [] },
  { title: 'Junusova dova', at: [21, 87, 87], aliases: ['La ilahe illa ente subhaneke'] },
  {
    title: 'Ajet o svjetlosti',
    at: [24, 35, 35],
    aliases: ['Ajetun-nur', 'Ajet o svjetlu', 'آية النور'],
  },
  { title: 'Innallahe ve melaiketehu', at: [33, 56, 56], aliases: [] },
  { title: 'Lev enzelna', at: [59, 21, 24], aliases: [] },
  { title: 'Huvallahullezi', at: [59, 22, 24], aliases: [] },
];
