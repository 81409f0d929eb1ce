import type { ScreenDefinition } from "@/navigation/screen-definition";
import { CertificateScreen } from "./screens/certificate-screen";

declare module "@/navigation/screen-definition" {
  interface ScreenParams {
    Certificate: undefined;
  }
}

export const certificateScreens: ScreenDefinition[] = [
  {
    name: "Certificate",
    path: "settings/certificate",
    titleKey: "certificate.title",
    component: CertificateScreen,
    permission: "company:manage",
    settings: { group: "compliance", icon: "ribbon-outline", descriptionKey: "certificate.description" },
  },
];
