import { createContext, use } from "react";

export const DESKTOP_MIN_WIDTH = 1024;

/** How the navigator presents the enclosing screen. */
export type ScreenFrame = {
  /** The route's name, which error logs record. */
  name: string;
  title: string;
  /** Whether the screen fills the page beside the sidebar. False in a side panel. */
  isWide: boolean;
  isSidePanel: boolean;
  hasBottomBar: boolean;
  /** Absent on a screen that the menu shows directly. */
  goBack?: () => void;
};

export const ScreenFrameContext = createContext<ScreenFrame>({
  name: "App",
  title: "Traslia",
  isWide: false,
  isSidePanel: false,
  hasBottomBar: false,
});

export function useScreenFrame(): ScreenFrame {
  return use(ScreenFrameContext);
}
