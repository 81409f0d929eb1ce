import type { ScreenDefinition } from "@/navigation/screen-definition";
import { ImportPreviewScreen } from "./screens/import-preview-screen";
import { ImportScreen } from "./screens/import-screen";

declare module "@/navigation/screen-definition" {
  interface ScreenParams {
    Import: { kind?: string } | undefined;
    ImportPreview: { id: string };
  }
}

export const importScreens: ScreenDefinition[] = [
  { name: "Import", path: "import", titleKey: "imports.import", component: ImportScreen },
  {
    name: "ImportPreview",
    path: "import/:id",
    titleKey: "imports.preview",
    component: ImportPreviewScreen,
    panelWidth: 900,
  },
];
