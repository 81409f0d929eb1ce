export { agendaScreens } from "./screen-definitions";
export { Timeline } from "./timeline/timeline";
