import { useEffect, useRef, useState, type ComponentRef, type RefObject } from "react";
import type { View } from "react-native";
import { useBrowserEvent } from "@/hooks/use-browser-event";
import { listTabStops } from "./tab-stops";

type Options = { isSidePanel: boolean; isTopPanel: boolean; onClose: () => void };

/** An open dialog handles Tab and Escape itself. */
function isDialogOpen(): boolean {
  return document.querySelector("[aria-modal]") !== null;
}

/** Wraps Tab at both ends of the tab stops that are not on a covered screen: the top panel's, then the toasts'. */
function cycleFocus(event: KeyboardEvent): void {
  if (event.defaultPrevented) return;
  const tabStops = listTabStops(document);
  const index = tabStops.indexOf(document.activeElement as HTMLElement);
  const boundaryIndex = event.shiftKey ? 0 : tabStops.length - 1;
  if (index !== -1 && index !== boundaryIndex) return;
  event.preventDefault();
  tabStops.at(event.shiftKey ? -1 : 0)?.focus();
}

/** Returns the ref of a side panel that takes the focus, keeps Tab inside, closes on Escape and gives the focus back. */
export function usePanelKeyboard({
  isSidePanel,
  isTopPanel,
  onClose,
}: Options): RefObject<ComponentRef<typeof View> | null> {
  const panelRef = useRef<ComponentRef<typeof View>>(null);
  const [opener] = useState(() => globalThis.document?.activeElement as HTMLElement | undefined);

  useEffect(() => {
    if (!isSidePanel) return undefined;
    // A field with `autoFocus` keeps the focus.
    const activeElement = globalThis.document?.activeElement;
    if (activeElement === opener || activeElement?.tagName !== "INPUT") panelRef.current?.focus();
    return () => opener?.focus({ preventScroll: true });
  }, [isSidePanel, opener]);

  // A page chosen in the menu by keyboard takes the focus, so that Tab need not cross the rest of the menu.
  useEffect(() => {
    if (!isSidePanel && opener?.matches("[role=navigation] :focus-visible"))
      listTabStops(panelRef.current as unknown as HTMLElement)[0]?.focus();
  }, [isSidePanel, opener]);

  useBrowserEvent("keydown", (event) => event.key === "Tab" && !isDialogOpen() && cycleFocus(event), isTopPanel);
  // On keyup, as react-native-web's Modal does.
  useBrowserEvent("keyup", ({ key }) => key === "Escape" && !isDialogOpen() && onClose(), isTopPanel);

  return panelRef;
}
