export type Clock = { now: () => Date };

export const systemClock: Clock = { now: () => new Date() };

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function addMilliseconds(instant: string | Date, milliseconds: number): string {
  return new Date(new Date(instant).getTime() + milliseconds).toISOString();
}
