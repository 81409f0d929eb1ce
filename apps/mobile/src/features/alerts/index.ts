export { AlertHost } from "./components/alert-host";
export { AlertsCard } from "./components/alerts-card";
export { NotificationPrompt } from "./components/notification-prompt";
export { dismissAlert } from "./dismiss-alert";
export { useAlertCount, useAlerts } from "./hooks/use-alerts";
export { alertScreens } from "./screen-definitions";
