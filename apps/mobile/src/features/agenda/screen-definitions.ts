import type { ScreenDefinition } from "@/navigation/screen-definition";
import type { AgendaParams } from "./agenda-params";
import { AgendaScreen } from "./screens/agenda-screen";

declare module "@/navigation/screen-definition" {
  interface ScreenParams {
    Agenda: AgendaParams | undefined;
  }
}

export const agendaScreens: ScreenDefinition[] = [
  { name: "Agenda", path: "agenda", titleKey: "agenda.title", component: AgendaScreen, menu: { icon: "calendar" } },
];
