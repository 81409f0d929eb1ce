import type { EntityName } from "@traslia/shared/contract/core/entities";
import type { HubGroup, HubMessage } from "./hub-message";

/** Keeps an event within one NOTIFY payload. A larger change is sent without ids. */
const MAX_ID_COUNT = 100;

/** The events of one transaction, which are published if it commits. */
export class PendingEvents {
  private readonly messages: HubMessage[] = [];
  private readonly changesByKey = new Map<string, { group: HubGroup; entity: EntityName; ids: Set<string> }>();

  constructor(private readonly companyId: string) {}

  addEvent(group: HubGroup, event: HubMessage["event"]): void {
    this.messages.push({ companyId: this.companyId, group, event });
  }

  /** Changes of one entity for one group merge into one event. */
  addEntityChange(group: HubGroup, entity: EntityName, ids: readonly string[] = []): void {
    const key = `${group}:${entity}`;
    const change = this.changesByKey.get(key) ?? { group, entity, ids: new Set() };
    for (const id of ids) change.ids.add(id);
    this.changesByKey.set(key, change);
  }

  listMessages(): HubMessage[] {
    const changeMessages = [...this.changesByKey.values()].map(({ group, entity, ids }): HubMessage => ({
      companyId: this.companyId,
      group,
      event: { target: "entityChanged", argument: { entity, ids: ids.size > MAX_ID_COUNT ? [] : [...ids] } },
    }));
    return [...this.messages, ...changeMessages];
  }
}
