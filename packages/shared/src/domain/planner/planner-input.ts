import type { DispatchSettings } from "../../contract/company";
import type { Driver } from "../../contract/drivers";
import type { Vehicle } from "../../contract/vehicles";
import type { AssignedService, AssignmentContext } from "../assignment/check-assignment";
import { buildSchedule, type ScheduledService } from "../assignment/schedule";
import type { Coordinates } from "../assignment/travel";
import { indexById } from "../collections";

export type PlannerInput = {
  date: string;
  /** The day's services that are not cancelled. Drafts are planned, and keep a driver or vehicle that they name. */
  services: AssignedService[];
  /** Services of the days before and after. */
  adjacentServices: ScheduledService[];
  drivers: Driver[];
  vehicles: Vehicle[];
  depot: Coordinates | null;
  settings: DispatchSettings;
  timeZone: string;
  today: string;
  seed: number;
};

export function buildAssignmentContext(input: PlannerInput): AssignmentContext {
  return {
    ...input,
    driversById: indexById(input.drivers),
    vehiclesById: indexById(input.vehicles),
    schedule: buildSchedule([...input.adjacentServices, ...input.services]),
  };
}
