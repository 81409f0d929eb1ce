import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { App } from "@/app";
import { createAppDependencies } from "@/create-app-dependencies";
import { defineLocationTask } from "@/services/location/location-task";
import { FakePushGateway } from "./fake-push-gateway";

// The API runs on the machine that serves this bundle.
const hostname = Constants.expoConfig?.hostUri?.split(":")[0] ?? window.location.hostname;
const dependencies = {
  ...createAppDependencies(`http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT}`),
  pushGateway: new FakePushGateway(),
};

defineLocationTask(dependencies);
registerRootComponent(() => <App dependencies={dependencies} />);
