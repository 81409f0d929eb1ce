import { registerRootComponent } from "expo";
import { App } from "@/app";
import { createAppDependencies } from "@/create-app-dependencies";

const dependencies = createAppDependencies();

registerRootComponent(() => <App dependencies={dependencies} />);
