import type { ScreenDefinition } from "@/navigation/screen-definition";
import { ServiceEditorScreen } from "./screens/service-editor-screen";
import { ServiceScreen } from "./screens/service-screen";

declare module "@/navigation/screen-definition" {
  interface ScreenParams {
    Service: { id: string };
    ServiceEditor: { id: string; date?: string };
  }
}

export const serviceScreens: ScreenDefinition[] = [
  { name: "Service", path: "services/:id", titleKey: "services.service", component: ServiceScreen },
  { name: "ServiceEditor", path: "services/:id/edit", titleKey: "services.edit", component: ServiceEditorScreen },
];
