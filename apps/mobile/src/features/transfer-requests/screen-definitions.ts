import { useAlerts } from "@/features/alerts";
import type { ScreenDefinition } from "@/navigation/screen-definition";
import { NewRequestScreen } from "./screens/new-request-screen";
import { RequestEditorScreen } from "./screens/request-editor-screen";
import { RequestScreen } from "./screens/request-screen";
import { RequestsScreen } from "./screens/requests-screen";

declare module "@/navigation/screen-definition" {
  interface ScreenParams {
    NewRequest: undefined;
    Requests: { view?: string } | undefined;
    Request: { id: string };
    RequestEditor: { id: string };
  }
}

function usePendingRequestCount(): number {
  return useAlerts().data?.filter(({ kind }) => kind === "request_pending").length ?? 0;
}

const listScreen = { name: "Requests", path: "requests", component: RequestsScreen } as const;
const detailScreen = { name: "Request", path: "requests/:id", component: RequestScreen } as const;

export const officeRequestScreens: ScreenDefinition[] = [
  {
    ...listScreen,
    titleKey: "requests.office.title",
    menu: { icon: "file-tray", useBadgeCount: usePendingRequestCount },
  },
  { ...detailScreen, titleKey: "requests.office.request" },
];

export const partnerRequestScreens: ScreenDefinition[] = [
  {
    name: "NewRequest",
    path: "",
    titleKey: "requests.request",
    component: NewRequestScreen,
    menu: { icon: "add-circle" },
  },
  { ...listScreen, titleKey: "requests.partner.title", menu: { icon: "car" } },
  { ...detailScreen, titleKey: "requests.partner.request" },
  { name: "RequestEditor", path: "requests/:id/edit", titleKey: "requests.edit", component: RequestEditorScreen },
];
