import type { ScreenDefinition } from "@/navigation/screen-definition";
import { DeclarationScreen } from "./screens/declaration-screen";
import { InvoiceRunScreen } from "./screens/invoice-run-screen";
import { InvoiceScreen } from "./screens/invoice-screen";
import { InvoicesScreen } from "./screens/invoices-screen";
import { InvoicingSettingsScreen } from "./screens/invoicing-settings-screen";
import { NewInvoiceScreen } from "./screens/new-invoice-screen";
import { PartnerInvoiceScreen } from "./screens/partner-invoice-screen";
import { PartnerInvoicesScreen } from "./screens/partner-invoices-screen";
import { RectifyInvoiceScreen } from "./screens/rectify-invoice-screen";
import { ReplaceInvoiceScreen } from "./screens/replace-invoice-screen";
import { VerificationScreen } from "./screens/verification-screen";

declare module "@/navigation/screen-definition" {
  interface ScreenParams {
    Invoices: { status?: string; from?: string; to?: string } | undefined;
    Invoice: { id: string };
    NewInvoice: { serviceId?: string } | undefined;
    RectifyInvoice: { id: string };
    ReplaceInvoice: { id: string };
    /** `serviceIds`, separated by commas, are a selection of the services of `date`. */
    InvoiceRun: { date?: string; serviceIds?: string } | undefined;
    InvoiceVerification: undefined;
    InvoicingDeclaration: undefined;
    InvoicingSettings: undefined;
  }
}

const listScreen = {
  name: "Invoices",
  path: "invoices",
  menu: { icon: "receipt" },
} as const;
const detailScreen = { name: "Invoice", path: "invoices/:id", titleKey: "invoices.types.F1" } as const;

export const partnerInvoiceScreens: ScreenDefinition[] = [
  { ...listScreen, titleKey: "requests.invoices", component: PartnerInvoicesScreen },
  { ...detailScreen, component: PartnerInvoiceScreen },
];

export const invoiceScreens: ScreenDefinition[] = [
  { ...listScreen, titleKey: "invoices.title", component: InvoicesScreen },
  { name: "NewInvoice", path: "invoices/new", titleKey: "invoices.new", component: NewInvoiceScreen },
  { name: "InvoiceRun", path: "invoices/period", titleKey: "invoices.run.title", component: InvoiceRunScreen },
  {
    name: "InvoiceVerification",
    path: "invoices/verification",
    titleKey: "invoices.verification.title",
    component: VerificationScreen,
  },
  { ...detailScreen, component: InvoiceScreen },
  {
    name: "RectifyInvoice",
    path: "invoices/:id/rectify",
    titleKey: "invoices.rectify",
    component: RectifyInvoiceScreen,
  },
  {
    name: "ReplaceInvoice",
    path: "invoices/:id/replace",
    titleKey: "invoices.replace",
    component: ReplaceInvoiceScreen,
  },
];

export const invoiceSettingsScreens: ScreenDefinition[] = [
  {
    name: "InvoicingSettings",
    path: "settings/invoicing",
    titleKey: "invoices.settings.title",
    component: InvoicingSettingsScreen,
    permission: "company:manage",
    settings: { group: "compliance", icon: "receipt-outline", descriptionKey: "invoices.settings.description" },
  },
  {
    name: "InvoicingDeclaration",
    path: "invoices/declaration",
    titleKey: "verifactu.declaration",
    component: DeclarationScreen,
    settings: {
      group: "compliance",
      icon: "shield-checkmark-outline",
      descriptionKey: "verifactu.declarationDescription",
    },
  },
];
