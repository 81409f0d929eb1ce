// Browsers provide Intl.PluralRules.
export {};
