import { registerRootComponent } from "expo";
import { App } from "@/app";
import { createAppDependencies } from "@/create-app-dependencies";
import { registerServiceWorker } from "@/services/offline/register-service-worker";

const dependencies = createAppDependencies();

registerServiceWorker();
registerRootComponent(() => <App dependencies={dependencies} />);
