import { createContext, type ComponentRef, type RefObject } from "react";
import type { View } from "react-native";
import { pairDragItems, type DragItem } from "./drag-store";
import { measureView } from "./measure-view";

const AUTO_SCROLL_EDGE = 48;
const AUTO_SCROLL_STEP = 24;

export type Point = { x: number; y: number };
type Bounds = Point & { width: number; height: number };
type Measurable = { viewRef: RefObject<ComponentRef<typeof View> | null> };

/** The visible part of a scrolling list. It clips the targets inside it. */
export type Region = Measurable & { scrollBy?: (offset: number) => void };
type Target = Measurable & { id: string; item: DragItem; region: Region };

export const RegionContext = createContext<Region | null>(null);

const targetsById = new Map<string, Target>();
const boundsByViewRef = new WeakMap<Measurable["viewRef"], Bounds>();

export function registerTarget(target: Target): () => void {
  targetsById.set(target.id, target);
  return () => targetsById.delete(target.id);
}

function listRegions(): Region[] {
  return [...new Set([...targetsById.values()].map((target) => target.region))];
}

function containsPoint({ viewRef }: Measurable, { x, y }: Point): boolean {
  const bounds = boundsByViewRef.get(viewRef);
  return (
    bounds !== undefined &&
    x >= bounds.x &&
    x < bounds.x + bounds.width &&
    y >= bounds.y &&
    y < bounds.y + bounds.height
  );
}

export function measureTargets(): void {
  for (const { viewRef } of [...listRegions(), ...targetsById.values()]) {
    if (viewRef.current) measureView(viewRef.current, (bounds) => boundsByViewRef.set(viewRef, bounds));
  }
}

export function findTarget(source: DragItem, point: Point): Target | undefined {
  return [...targetsById.values()].find(
    (target) =>
      containsPoint(target, point) && containsPoint(target.region, point) && pairDragItems(source, target.item),
  );
}

export function scrollNearEdge(point: Point): void {
  const region = listRegions().find((candidate) => containsPoint(candidate, point));
  const bounds = region && boundsByViewRef.get(region.viewRef);
  if (!bounds) return;
  if (point.y < bounds.y + AUTO_SCROLL_EDGE) region.scrollBy?.(-AUTO_SCROLL_STEP);
  if (point.y > bounds.y + bounds.height - AUTO_SCROLL_EDGE) region.scrollBy?.(AUTO_SCROLL_STEP);
}
