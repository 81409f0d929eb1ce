import L from "leaflet";
import { PMTiles } from "pmtiles";
import {
  CenteredTextSymbolizer,
  leafletLayer,
  LineSymbolizer,
  PolygonSymbolizer,
  ShieldSymbolizer,
  type LabelRule,
  type PaintRule,
} from "protomaps-leaflet";
import { MAX_TILE_ZOOM, TILE_ELEMENT_ID } from "../src/tile-pack";

// Plain text, because a link would navigate the WebView away from the map.
const ATTRIBUTION = "© OpenStreetMap (ODbL) · Obra derivada de BDLJE CC-BY 4.0 ign.es · GeoNames (CC BY 4.0)";
const STREET_ATTRIBUTION = "Protomaps © OpenStreetMap";
const MIN_STREET_ZOOM = 11;
const CITY_POPULATION = 60_000;

const PAINT_RULES: PaintRule[] = [
  {
    dataLayer: "land",
    symbolizer: new PolygonSymbolizer({ fill: (_zoom, feature) => (feature?.props.isSpain ? "#F8F5EC" : "#E9E7E2") }),
  },
  { dataLayer: "municipalities", symbolizer: new LineSymbolizer({ color: "#E0D9C5", width: 1 }) },
  {
    dataLayer: "provinces",
    symbolizer: new LineSymbolizer({ color: "#B5AB92", width: (zoom) => (zoom > 7 ? 1.4 : 0.6) }),
  },
];

/** Earlier labels win collisions. */
const LABEL_RULES: LabelRule[] = [
  {
    dataLayer: "airports",
    symbolizer: new ShieldSymbolizer({
      font: "700 11px sans-serif",
      fill: "#FFFFFF",
      background: "#7A5A00",
      padding: 3,
    }),
  },
  {
    dataLayer: "towns",
    sort: (left, right) => Number(right.population) - Number(left.population),
    symbolizer: new CenteredTextSymbolizer({
      font: (_zoom, feature) =>
        Number(feature?.props.population) >= CITY_POPULATION ? "700 13px sans-serif" : "400 12px sans-serif",
      fill: "#3B4250",
      stroke: "#F8F5EC",
      width: 2,
      lineHeight: 1.25,
    }),
  },
];

/** The bundled tiles, read from memory. The sea is the container's background. */
export function addBundledLayer(map: L.Map): void {
  const binaryText = atob(document.getElementById(TILE_ELEMENT_ID)!.textContent);
  const archive = new PMTiles({
    getKey: () => TILE_ELEMENT_ID,
    getBytes: async (offset, length) => ({
      data: Uint8Array.from(binaryText.slice(offset, offset + length), (character) => character.charCodeAt(0)).buffer,
    }),
  });
  leafletLayer({
    url: archive,
    maxDataZoom: MAX_TILE_ZOOM,
    paintRules: PAINT_RULES,
    labelRules: LABEL_RULES,
    attribution: ATTRIBUTION,
  }).addTo(map);
}

/** Draws a Protomaps extract over the bundled layer, within the extract's bounds. */
export async function addStreetLayer(map: L.Map, url: string, language: string): Promise<void> {
  const archive = new PMTiles(url);
  const { minLat, minLon, maxLat, maxLon, maxZoom } = await archive.getHeader();
  const layer = leafletLayer({
    minZoom: MIN_STREET_ZOOM,
    url: archive,
    bounds: L.latLngBounds([minLat, minLon], [maxLat, maxLon]),
    maxDataZoom: maxZoom,
    flavor: "light",
    lang: language,
    attribution: STREET_ATTRIBUTION,
  });
  // A tile that fails to load must not cover the bundled layer.
  layer.backgroundColor = undefined;
  layer.addTo(map);
}
