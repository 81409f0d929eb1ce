import type { EntityName } from "./core/entities";

export const HUB_PATH = "/hubs/fleet";

/** The one argument of each event that the hub sends. */
export type HubEvents = {
  /** Empty `ids` means that any record of `entity` may have changed. */
  entityChanged: { entity: EntityName; ids: readonly string[] };
  positionUpdated: { driverId: string; lat: number; lng: number; at: string };
  reminderDue: { id: string; kind: string; targetId: string };
  /** The server may have missed events, so the client must refetch. */
  resyncRequired: null;
};

export type HubEvent = {
  [Target in keyof HubEvents]: { target: Target; argument: HubEvents[Target] };
}[keyof HubEvents];
