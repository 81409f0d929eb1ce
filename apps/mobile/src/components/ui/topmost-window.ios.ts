// iOS refuses to present a modal from a view controller that already presents one. This overlay is a view of the window.
export { FullWindowOverlay as TopmostWindow } from "react-native-screens";
