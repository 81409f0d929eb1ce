export { TrackCard } from "./components/track-card";
export { fleetMapScreens, locationSettingsScreens } from "./screen-definitions";
