import { clsx } from "clsx";
import L from "leaflet";
import type { MapPoint, MapTrack } from "../src/messages";
import { createIcon } from "./create-icon";

function createEndpointMarker(point: MapPoint, label: string, isStart: boolean): L.Marker {
  const className = clsx("marker marker-endpoint", { "marker-start": isStart });
  return L.marker(point, {
    icon: createIcon({ className, caption: label, label }),
    interactive: false,
    keyboard: false,
  });
}

/** `points` must not be empty. */
export function createTrackLayer({ points, startLabel, endLabel }: MapTrack): L.Layer {
  return L.layerGroup([
    L.polyline(points, { className: "track", weight: 4, interactive: false }),
    createEndpointMarker(points[0]!, startLabel, true),
    createEndpointMarker(points.at(-1)!, endLabel, false),
  ]);
}
