import type { ScreenDefinition } from "@/navigation/screen-definition";
import { AgenciesScreen } from "./screens/agencies-screen";
import { AgencyEditorScreen } from "./screens/agency-editor-screen";
import { ClientEditorScreen } from "./screens/client-editor-screen";
import { ClientsScreen } from "./screens/clients-screen";

declare module "@/navigation/screen-definition" {
  interface ScreenParams {
    Agencies: undefined;
    Agency: { id: string };
    Clients: undefined;
    Client: { id: string };
  }
}

export const customerScreens: ScreenDefinition[] = [
  {
    name: "Agencies",
    path: "agencies",
    titleKey: "customers.agencies.title",
    component: AgenciesScreen,
    menu: { icon: "business" },
  },
  { name: "Agency", path: "agencies/:id", titleKey: "fields.agency", component: AgencyEditorScreen },
  {
    name: "Clients",
    path: "clients",
    titleKey: "customers.clients.title",
    component: ClientsScreen,
    menu: { icon: "person" },
  },
  { name: "Client", path: "clients/:id", titleKey: "fields.client", component: ClientEditorScreen },
];
