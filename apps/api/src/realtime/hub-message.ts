import type { HubEvent } from "@traslia/shared/contract/hub";
import type { Role } from "@traslia/shared/domain/permissions";

/** A set of connections within one company. */
export type HubGroup = `role:${Role}` | `${"driver" | "agency" | "user" | "session"}:${string}`;

/** What instances exchange. `sessionRevoked` closes the connections of `groups`; other events are sent to them. */
export type HubMessage = {
  companyId: string;
  groups: readonly HubGroup[];
  event: HubEvent | { target: "sessionRevoked" };
};
