import { groupBy } from "@traslia/shared/domain/collections";

export function findVirtualList(element: Element | null | undefined): Element | null {
  return element?.parentElement?.closest("[data-virtual-list]") ?? null;
}

function comparePositions(left: Element, right: Element): number {
  const [leftRect, rightRect] = [left.getBoundingClientRect(), right.getBoundingClientRect()];
  return leftRect.top - rightRect.top || leftRect.left - rightRect.left;
}

/**
 * The tab stops under `root` that are not on a covered screen, and the focused element.
 * Those of a `VirtualList` are sorted by position, because it recycles rows without reordering their elements.
 */
export function listTabStops(root: ParentNode): HTMLElement[] {
  const elements = [...root.querySelectorAll<HTMLElement>("a, button, input, textarea, iframe, [tabindex]")].filter(
    (element) =>
      element === document.activeElement ||
      (element.tabIndex >= 0 && element.offsetWidth > 0 && !element.closest("[aria-hidden=true], :disabled")),
  );
  const groups = groupBy(elements, (element) => findVirtualList(element) ?? element);
  return [...groups.values()].flatMap((group) => group.sort(comparePositions));
}
