export { agendaScreens } from "./screen-definitions";
