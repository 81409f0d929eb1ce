import type { Service } from "../../contract/services";
import { getInterval, type TimedRoute } from "../assignment/travel";
import { DAY_MS, HOUR_MS } from "../time/clock";
import { isFinishedState } from "./service-states";

/** A service's progress as partners and passengers see it. Dispatch is not shown until the driver confirms. */
export const TRIP_STAGES = [
  "booked",
  "confirmed",
  "en_route",
  "arrived",
  "on_board",
  "completed",
  "no_show",
  "cancelled",
] as const;
export type TripStage = (typeof TRIP_STAGES)[number];

/** The stages of a trip that takes place, in order. */
export const PROGRESS_STAGES = TRIP_STAGES.slice(0, TRIP_STAGES.indexOf("completed") + 1);

type TripProgress = Pick<Service, "state" | "arrivedAt" | "boardedAt" | "outcome">;

const FINISHED_LINK_GRACE_MS = 2 * HOUR_MS;
/** Covers a delayed flight whose service the office has not moved. */
const UNFINISHED_LINK_GRACE_MS = DAY_MS;

export function getTripStage({ state, arrivedAt, boardedAt, outcome }: TripProgress): TripStage {
  if (state === "draft" || state === "assigned") return "booked";
  if (state === "closed") return outcome ?? "completed";
  if (state !== "started") return state;
  if (boardedAt) return "on_board";
  return arrivedAt ? "arrived" : "en_route";
}

export function isAssignmentDisclosed(stage: TripStage): boolean {
  return stage !== "booked" && stage !== "cancelled";
}

export function isFinalStage(stage: TripStage): boolean {
  return TRIP_STAGES.indexOf(stage) >= TRIP_STAGES.indexOf("completed");
}

export function getStatusLinkExpiry(service: TimedRoute & Pick<Service, "state" | "closedAt">): string {
  const { endMs } = getInterval(service);
  if (!isFinishedState(service.state)) return new Date(endMs + UNFINISHED_LINK_GRACE_MS).toISOString();
  const finishMs = service.closedAt ? Math.min(Date.parse(service.closedAt), endMs) : endMs;
  return new Date(finishMs + FINISHED_LINK_GRACE_MS).toISOString();
}
