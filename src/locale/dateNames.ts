// The names of months and weekdays, in order.
export const MONTHS = [
  'januar',
  'februar',
  'mart',
  'april',
  'maj',
  'juni',
  'juli',
  'august',
  'septembar',
  'oktobar',
  'novembar',
  'decembar',
];

export const WEEKDAYS = ['ponedjeljak', 'utorak', 'srijeda', 'četvrtak', 'petak', 'subota', 'nedjelja'];

export const SHORT_WEEKDAYS = ['pon', 'uto', 'sri', 'čet', 'pet', 'sub', 'ned'];

export const HIJRI_MONTHS = [
  'muharrem',
  'safer',
  "rebi'u-l-evvel",
  "rebi'u-l-ahir",
  'džumade-l-ula',
  'džumade-l-uhra',
  'redžeb',
  "ša'ban",
  'ramazan',
  'ševval',
  "zu-l-ka'de",
  'zu-l-hidždže',
];
