export { NewServiceButton } from "./components/new-service-button";
export { FareFields } from "./editor/fare-fields";
export { ServiceKindField } from "./editor/service-kind-field";
export { PaymentMethodField } from "./editor/payment-method-field";
export { serviceScreens } from "./screen-definitions";
