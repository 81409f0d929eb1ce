export { auditLogScreens } from "./screen-definitions";
