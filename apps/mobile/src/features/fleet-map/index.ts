export { TrackCard } from "./components/track-card";
export { fleetMapScreens } from "./screen-definitions";
