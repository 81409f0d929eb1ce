import type { EntityName } from "./core/entities";
import type { Position } from "./locations";

export const HUB_PATH = "/hubs/fleet";
export const SEND_POSITION_METHOD = "sendPosition";
export const HUB_EVENT_NAMES = ["entityChanged", "positionUpdated", "reminderDue", "resyncRequired"] as const;

/** The one argument of each event that the hub sends. */
export type HubEvents = {
  /** Empty `ids` means that any record of `entity` may have changed. */
  entityChanged: { entity: EntityName; ids: readonly string[] };
  positionUpdated: Position;
  reminderDue: { id: string; kind: string; targetId: string };
  /** The server may have missed events, so the client must refetch. */
  resyncRequired: null;
};

export type HubEvent = {
  [Target in keyof HubEvents]: { target: Target; argument: HubEvents[Target] };
}[keyof HubEvents];
