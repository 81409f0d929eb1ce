import { getLocalDate, getLocalTime } from "./time/local-time";

const DATE_STYLES = {
  numeric: { day: "2-digit", month: "2-digit", year: "numeric" },
  dayMonth: { day: "numeric", month: "short" },
  short: { weekday: "short", day: "numeric", month: "short" },
  long: { weekday: "long", day: "numeric", month: "long" },
  weekday: { weekday: "long" },
  weekdayInitial: { weekday: "narrow" },
  month: { month: "long", year: "numeric" },
  shortMonth: { month: "short" },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

export type Formatter = {
  timeZone: string;
  /** Takes a calendar date (`YYYY-MM-DD`) or an instant. */
  formatDate: (dateOrInstant: string, style?: DateStyle) => string;
  formatTime: (instant: string) => string;
  formatDateTime: (instant: string) => string;
  formatAmount: (euros: number) => string;
  formatNumber: (value: number) => string;
  formatKm: (km: number) => string;
  formatPercentage: (percentage: number) => string;
  /** Without grouping, in a form that `parseDecimal` reads back unambiguously. */
  formatNumberInput: (value: number) => string;
};

/** Intl calls dominate the rendering of a long list, and the same few keys recur. */
function memoize<Key, Value>(compute: (key: Key) => Value): (key: Key) => Value {
  const values = new Map<Key, Value>();
  return (key) => values.get(key) ?? values.set(key, compute(key)).get(key)!;
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function createFormatter(language: string, timeZone: string): Formatter {
  const locale = language === "en" ? "en-GB" : "es-ES";
  const amountFormat = new Intl.NumberFormat(locale, { style: "currency", currency: "EUR" });
  const numberFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 4 });
  const inputFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 8, useGrouping: false });
  const getDateFormat = memoize(
    (style: DateStyle) => new Intl.DateTimeFormat(locale, { ...DATE_STYLES[style], timeZone: "UTC" }),
  );
  const formatTime = (instant: string): string => getLocalTime(instant, timeZone);

  function formatDate(dateOrInstant: string, style: DateStyle = "numeric"): string {
    const date = dateOrInstant.includes("T") ? getLocalDate(dateOrInstant, timeZone) : dateOrInstant;
    return getDateFormat(style).format(new Date(date)).replace(",", "");
  }

  return {
    timeZone,
    formatDate,
    formatTime,
    formatDateTime: (instant) => `${formatDate(instant)} ${formatTime(instant)}`,
    formatAmount: (euros) => amountFormat.format(euros),
    formatNumber: (value) => numberFormat.format(value),
    formatKm: (km) => `${numberFormat.format(km)} km`,
    formatPercentage: (percentage) => `${numberFormat.format(percentage)} %`,
    formatNumberInput: (value) => inputFormat.format(value).replace(/[.,](\d|\d{3})$/, "$&0"),
  };
}

export const getFormatter = memoize((language: string) =>
  memoize((timeZone: string) => createFormatter(language, timeZone)),
);
