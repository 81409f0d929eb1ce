import type { HubEvent } from "@traslia/shared/contract/hub";
import type { Role } from "@traslia/shared/domain/permissions";

/** A set of connections within one company. */
export type HubGroup = "office" | `role:${Role}` | `${"driver" | "agency" | "user" | "session"}:${string}`;

/** What instances exchange. `sessionRevoked` closes the connections of `group`; other events are sent to them. */
export type HubMessage = {
  companyId: string;
  group: HubGroup;
  event: HubEvent | { target: "sessionRevoked" };
};
