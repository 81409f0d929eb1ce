export { RequestDraftProvider } from "./form/request-draft";
export { officeRequestScreens, partnerRequestScreens } from "./screen-definitions";
