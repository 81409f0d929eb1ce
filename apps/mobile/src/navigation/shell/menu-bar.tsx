import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { use, useCallback, type ReactNode } from "react";
import { ShellContext } from "../screen-definition";
import { BottomBar } from "./bottom-bar";
import { Sidebar } from "./sidebar";

/** Gives the memoised menu stable props, because the navigator renders again whenever any screen opens. */
export function MenuBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const { hasSidebar } = use(ShellContext);
  const selectPage = useCallback((name: string) => navigation.navigate(name, undefined, { merge: true }), [navigation]);
  const Menu = hasSidebar ? Sidebar : BottomBar;
  return <Menu activeName={state.routeNames[state.index]} onSelect={selectPage} />;
}
