export { SharingNotice } from "./sharing-notice";
export { useLocationSharing } from "./use-location-sharing";
