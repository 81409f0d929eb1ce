import type { Service } from "@traslia/shared/contract/services";
import type { ResourceReference } from "@traslia/shared/domain/assignment/rank-candidates";
import { isPlannedState } from "@traslia/shared/domain/services/service-states";
import { create } from "zustand";

/** A service or a resource. A drop pairs one of each; a null `resource` means "unassigned". */
export type DragItem =
  { service: Service; resource?: undefined } | { resource: ResourceReference | null; service?: undefined };

type DragState = {
  /** The source under the pointer, before the gesture has become a drag. */
  pressedItem: DragItem | null;
  draggedItem: DragItem | null;
  hoveredTarget: { id: string; item: DragItem } | null;
};

export const useDragStore = create<DragState>(() => ({ pressedItem: null, draggedItem: null, hoveredTarget: null }));

/** Reassigning a started service requires a reason, which only the editor asks for. */
export function isMovableItem({ service }: DragItem): boolean {
  return !service || isPlannedState(service.state);
}

export function pairDragItems(
  source: DragItem,
  target: DragItem,
): { service: Service; resource: ResourceReference | null } | undefined {
  const service = source.service ?? target.service;
  const resource = source.service ? target.resource : source.resource;
  return service && resource !== undefined ? { service, resource } : undefined;
}
