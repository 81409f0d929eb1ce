import type { Layer } from "leaflet";
import type { AppMessage, MapContent, MapPoint, MapSettings, PageMessage } from "../src/messages";
import { createMap, fitPoints } from "./create-map";
import { createTrackLayer } from "./create-track-layer";
import { FleetLayer } from "./fleet-layer";

type MessageHandler = (message: AppMessage) => void;

const { ReactNativeWebView } = window as { ReactNativeWebView?: { postMessage: (json: string) => void } };

function postToApp(message: PageMessage): void {
  if (ReactNativeWebView) ReactNativeWebView.postMessage(JSON.stringify(message));
  else parent.postMessage(JSON.stringify(message), "*");
}

function listPoints(content: MapContent): MapPoint[] {
  return "track" in content ? content.track.points : content.markers;
}

/** The viewport is fitted to the initial content. After that it moves only at the user's request. */
function initializePage(settings: MapSettings, initialContent: MapContent): MessageHandler {
  const map = createMap(settings);
  let points = listPoints(initialContent);
  let trackLayer: Layer | undefined;
  fitPoints(map, points);
  const fleetLayer = new FleetLayer(map, settings.labels.cluster, (id) => postToApp({ type: "markerPressed", id }));

  function drawContent(content: MapContent): void {
    points = listPoints(content);
    if ("markers" in content) return fleetLayer.setMarkers(content.markers);
    // A track is embedded in a screen that scrolls.
    map.scrollWheelZoom.disable();
    trackLayer?.remove();
    trackLayer = createTrackLayer(content.track).addTo(map);
  }

  drawContent(initialContent);
  return (message) => {
    if (message.type === "updateContent") drawContent(message.content);
    else if (message.type === "fitContent") fitPoints(map, points);
    else if (message.type === "focusMarker") fleetLayer.focusMarker(message.id);
  };
}

let handleMessage: MessageHandler | undefined;

function receiveMessage({ data }: MessageEvent<string>): void {
  const message = JSON.parse(data) as AppMessage;
  if (message.type === "initialize") handleMessage ??= initializePage(message.settings, message.content);
  else handleMessage?.(message);
}

// Android's WebView dispatches on `document`, which `window` sees only in the capture phase.
window.addEventListener("message", receiveMessage, { capture: true });
postToApp({ type: "ready" });
