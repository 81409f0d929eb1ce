import L from "leaflet";
import type { MapPoint, MapSettings } from "../src/messages";
import { SPAIN_BOUNDS, TILE_BOUNDS } from "../src/tile-pack";
import { addBundledLayer, addStreetLayer } from "./base-layers";

const MIN_ZOOM = 4;
const MAX_BUNDLED_ZOOM = 13;
const MAX_STREET_ZOOM = 18;
const FIT_OPTIONS: L.FitBoundsOptions = { padding: [48, 48], maxZoom: 12, animate: false };

function toLatLngBounds({ west, south, east, north }: typeof TILE_BOUNDS): L.LatLngBounds {
  return L.latLngBounds([south, west], [north, east]);
}

export function createMap({ language, labels, colors, streetTilesUrl }: MapSettings): L.Map {
  const { documentElement } = document;
  documentElement.lang = language;
  for (const [name, color] of Object.entries(colors)) documentElement.style.setProperty(`--${name}`, color);

  const map = L.map("map", {
    minZoom: MIN_ZOOM,
    maxZoom: streetTilesUrl ? MAX_STREET_ZOOM : MAX_BUNDLED_ZOOM,
    maxBounds: toLatLngBounds(TILE_BOUNDS),
    zoomControl: false,
  });
  map.getContainer().setAttribute("aria-label", labels.title);
  map.attributionControl.setPrefix(false);
  L.control.zoom({ zoomInTitle: labels.zoomIn, zoomOutTitle: labels.zoomOut }).addTo(map);
  addBundledLayer(map);
  if (streetTilesUrl) addStreetLayer(map, streetTilesUrl, language).catch(console.warn);
  return map;
}

/** Without points, shows all of Spain. */
export function fitPoints(map: L.Map, points: MapPoint[]): void {
  if (points.length > 0) map.fitBounds(L.latLngBounds(points), FIT_OPTIONS);
  else map.fitBounds(toLatLngBounds(SPAIN_BOUNDS), { animate: false });
}
