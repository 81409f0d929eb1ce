import NetInfo from "@react-native-community/netinfo";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { AppState } from "react-native";

/** Feeds the device's network and foreground state to TanStack Query. Returns a function that stops it. */
export function monitorConnectivity(): () => void {
  // By default NetInfo polls an outside host. The app's own requests show whether the server is reachable.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const removeNetworkListener = NetInfo.addEventListener((state) =>
    onlineManager.setOnline(state.isConnected !== false),
  );
  const appStateSubscription = AppState.addEventListener("change", (state) => {
    focusManager.setFocused(state === "active");
    // iOS reports no network change to an app in the background.
    if (state === "active") void NetInfo.refresh();
  });
  return () => {
    removeNetworkListener();
    appStateSubscription.remove();
  };
}
