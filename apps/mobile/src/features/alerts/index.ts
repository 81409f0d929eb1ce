export { AlertsCard } from "./components/alerts-card";
export { useAlertCount } from "./hooks/use-alerts";
export { alertScreens } from "./screen-definitions";
