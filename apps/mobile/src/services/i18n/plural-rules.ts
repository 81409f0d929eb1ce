// Hermes has no Intl.PluralRules, which i18next requires.
import "intl-pluralrules";
