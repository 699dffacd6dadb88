// Browsers have Intl.PluralRules for Bosnian.
export {};
