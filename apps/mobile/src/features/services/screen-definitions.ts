import type { ScreenDefinition } from "@/navigation/screen-definition";
import { ServiceCopyScreen } from "./screens/service-copy-screen";
import { ServiceEditorScreen } from "./screens/service-editor-screen";
import { ServiceScreen } from "./screens/service-screen";

declare module "@/navigation/screen-definition" {
  interface ScreenParams {
    Service: { id: string };
    ServiceCopy: { id: string; leg?: "return" };
    ServiceEditor: { id: string; date?: string };
  }
}

export const serviceScreens: ScreenDefinition[] = [
  { name: "Service", path: "services/:id", titleKey: "services.service", component: ServiceScreen },
  { name: "ServiceEditor", path: "services/:id/edit", titleKey: "services.edit", component: ServiceEditorScreen },
  { name: "ServiceCopy", path: "services/:id/copy", titleKey: "services.new", component: ServiceCopyScreen },
];
