import type { ParseKeys } from "i18next";
import type { IconName } from "@/components/ui";
import type { ScreenName } from "@/navigation/screen-definition";

type AgendaTool = {
  /** Opens with the agenda's `date`. */
  screen: ScreenName;
  icon: IconName;
  labelKey: ParseKeys;
  /** Has its own button on a wide screen. Every tool is also in the tools menu. */
  isProminent?: boolean;
  isIconOnly?: boolean;
};

export const AGENDA_TOOLS: readonly AgendaTool[] = [
  {
    screen: "ServiceSearch",
    icon: "search-outline",
    labelKey: "serviceTools.search",
    isProminent: true,
    isIconOnly: true,
  },
  { screen: "Import", icon: "cloud-upload-outline", labelKey: "imports.import", isProminent: true },
  { screen: "Planner", icon: "flash-outline", labelKey: "planner.title", isProminent: true },
  { screen: "ServiceSelection", icon: "checkbox-outline", labelKey: "serviceTools.selectMany" },
  { screen: "VtcDay", icon: "shield-checkmark-outline", labelKey: "vtc.title" },
  { screen: "FlightDelay", icon: "airplane-outline", labelKey: "serviceTools.delayFlight" },
];
