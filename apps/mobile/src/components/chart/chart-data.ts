import { colors, tones } from "@/theme/tokens";

export type ChartPoint = {
  id: string;
  label: string;
  /** Under a column, where `label` would not fit. */
  shortLabel?: string;
  /** One non-negative value per series. */
  values: readonly number[];
};

export type ChartData = {
  seriesLabels: readonly string[];
  points: readonly ChartPoint[];
  formatValue: (value: number) => string;
};

export const SERIES_COLORS = [colors.primary, colors.gold, tones.confirmed.text];

const MAX_INTERVAL_COUNT = 4;

export function getMaxValue(points: readonly ChartPoint[]): number {
  return Math.max(1, ...points.flatMap((point) => point.values));
}

/** Round axis values, descending from the first one that covers `maxValue` to zero. */
export function getAxisTicks(maxValue: number): number[] {
  const minStep = Math.max(1, maxValue / MAX_INTERVAL_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = [1, 2, 5, 10].find((factor) => factor * magnitude >= minStep)! * magnitude;
  const intervalCount = Math.ceil(maxValue / step);
  return Array.from({ length: intervalCount + 1 }, (_, index) => (intervalCount - index) * step);
}

export function describePoint({ label, values }: ChartPoint, { seriesLabels, formatValue }: ChartData): string {
  return `${label}: ${values.map((value, index) => `${seriesLabels[index]} ${formatValue(value)}`).join(", ")}`;
}
