import type { Clock } from "@traslia/shared/domain/time/clock";

/** Runs at normal speed from an adjustable instant. */
export class FakeClock implements Clock {
  private offsetMs = 0;

  now(): Date {
    return new Date(Date.now() + this.offsetMs);
  }

  setTime(instant: string | Date): void {
    this.offsetMs = new Date(instant).getTime() - Date.now();
  }

  advanceTime(milliseconds: number): void {
    this.offsetMs += milliseconds;
  }

  resetTime(): void {
    this.offsetMs = 0;
  }
}
