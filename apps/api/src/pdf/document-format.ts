import type { Language } from "@traslia/shared/domain/languages";

export type DocumentFormat = {
  /** Two decimals, or up to four for a unit price that needs them. */
  formatAmount: (euros: number) => string;
  formatNumber: (value: number) => string;
  /** Takes `YYYY-MM-DD`. */
  formatDate: (date: string) => string;
};

function createDocumentFormat(locale: string): DocumentFormat {
  const options = { maximumFractionDigits: 4, useGrouping: "always" } as const;
  return {
    formatAmount: new Intl.NumberFormat(locale, { ...options, style: "currency", currency: "EUR" }).format,
    formatNumber: new Intl.NumberFormat(locale, options).format,
    formatDate: (date) => date.split("-").reverse().join("/"),
  };
}

const FORMATS = { es: createDocumentFormat("es-ES"), en: createDocumentFormat("en-GB") };

export function getDocumentFormat(language: Language): DocumentFormat {
  return FORMATS[language];
}
