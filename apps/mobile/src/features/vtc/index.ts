export { VtcBadge } from "./components/vtc-badge";
export { VtcCard } from "./components/vtc-card";
export { VtcRunButton } from "./components/vtc-run-button";
export { vtcScreens, vtcSettingsScreens } from "./screen-definitions";
export { isVtcPending } from "./vtc-predicates";
