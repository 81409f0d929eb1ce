export { ServiceInvoiceButton } from "./components/service-invoice-button";
export { invoiceScreens, invoiceSettingsScreens } from "./screen-definitions";
