import { registerRootComponent } from "expo";
import { App } from "@/app";
import { createAppDependencies } from "@/create-app-dependencies";
import { defineLocationTask } from "@/services/location/location-task";
import { registerServiceWorker } from "@/services/offline/register-service-worker";

const dependencies = createAppDependencies();

registerServiceWorker();
defineLocationTask(dependencies);
registerRootComponent(() => <App dependencies={dependencies} />);
