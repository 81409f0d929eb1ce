import { useBrowserEvent } from "@/hooks/use-browser-event";
import { findVirtualList, listTabStops } from "./tab-stops";

function moveFocus(event: KeyboardEvent): void {
  const { activeElement } = document;
  const tabStops = listTabStops(activeElement?.closest("[aria-modal]") ?? document);
  const index = tabStops.indexOf(activeElement as HTMLElement);
  const nextStop = tabStops.at((index + (event.shiftKey ? -1 : 1)) % tabStops.length);
  if (index === -1 || !(findVirtualList(activeElement) ?? findVirtualList(nextStop))) return;
  event.preventDefault();
  nextStop?.focus();
}

/** Makes Tab enter, cross and leave each `VirtualList` in the order in which its rows are shown. */
export function useListTabOrder(): void {
  useBrowserEvent("keydown", (event) => event.key === "Tab" && !event.defaultPrevented && moveFocus(event));
}
