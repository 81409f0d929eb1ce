import NetInfo from "@react-native-community/netinfo";
import { AppState } from "react-native";
import { monitorConnectivity } from "./monitor-connectivity";

it("reads the network state again when the app returns to the foreground", () => {
  monitorConnectivity();
  const [, handleAppState] = AppState.addEventListener.mock.lastCall;
  handleAppState("background");
  expect(NetInfo.refresh).not.toHaveBeenCalled();
  handleAppState("active");
  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
