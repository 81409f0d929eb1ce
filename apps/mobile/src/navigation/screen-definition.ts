import type { Permission } from "@traslia/shared/domain/permissions";
import type { ParseKeys } from "i18next";
import { createContext, type ComponentType } from "react";
import type { IconName } from "@/components/ui";

/** URL parameters by screen name. Each feature adds its screens in its `screen-definitions.ts`. */
export interface ScreenParams {
  More: undefined;
}

export type ScreenName = keyof ScreenParams;

type FilledIconName<Name = IconName> = Name extends `${infer Base extends IconName}-outline` ? Base : never;

export type MenuEntry = {
  icon: FilledIconName;
  /** The number on the item's badge. */
  useBadgeCount?: () => number;
};

export const SETTINGS_GROUPS = ["company", "access", "compliance", "data"] as const;

export type ScreenDefinition = {
  [Name in ScreenName]: {
    name: Name;
    path: string;
    titleKey: ParseKeys;
    /** Receives the URL parameters as props. */
    component: ComponentType<ScreenParams[Name] extends undefined ? object : NonNullable<ScreenParams[Name]>>;
    permission?: Permission;
    /** With it, the screen is a page of the menu. Without it, the screen opens over the current page. */
    menu?: MenuEntry;
    /** Lists the screen in Settings. */
    settings?: { group: (typeof SETTINGS_GROUPS)[number]; icon: IconName; descriptionKey: ParseKeys };
    /** Width of the side panel in which the screen opens on a desktop. */
    panelWidth?: number;
  };
}[ScreenName];

export type MenuScreenDefinition = ScreenDefinition & { menu: MenuEntry };

export type Shell = {
  screens: readonly ScreenDefinition[];
  menuScreens: readonly MenuScreenDefinition[];
  /** The first four menu screens, then More. */
  bottomBarScreens: readonly MenuScreenDefinition[];
  hasSidebar: boolean;
};

export const ShellContext = createContext<Shell>({
  screens: [],
  menuScreens: [],
  bottomBarScreens: [],
  hasSidebar: false,
});

/** The stack route that holds the menu's pages. */
export const MENU_ROUTE_NAME = "Menu";
