import type { ScreenDefinition } from "@/navigation/screen-definition";
import { OwnDocumentsScreen } from "./screens/own-documents-screen";

declare module "@/navigation/screen-definition" {
  interface ScreenParams {
    OwnDocuments: undefined;
  }
}

export const ownDocumentScreens: ScreenDefinition[] = [
  {
    name: "OwnDocuments",
    path: "documents",
    titleKey: "documents.ownTitle",
    component: OwnDocumentsScreen,
    menu: { icon: "id-card" },
  },
];
