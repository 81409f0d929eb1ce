export { ServiceInvoiceButton } from "./components/service-invoice-button";
export { invoiceScreens, invoiceSettingsScreens, partnerInvoiceScreens } from "./screen-definitions";
