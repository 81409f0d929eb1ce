import { registerRootComponent } from "expo";
import { App } from "@/app";
import { createAppDependencies } from "@/create-app-dependencies";
import { defineLocationTask } from "@/services/location/location-task";
import { registerServiceWorker } from "@/services/offline/register-service-worker";
import { registerBackgroundSync } from "@/services/push/background-sync";

const dependencies = createAppDependencies();

registerServiceWorker();
defineLocationTask(dependencies);
registerBackgroundSync(dependencies);
registerRootComponent(() => <App dependencies={dependencies} />);
