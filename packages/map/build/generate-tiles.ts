import GeoJSONVT from "geojson-vt";
import { fromGeojsonVt } from "vt-pbf";
import { MAX_TILE_ZOOM, SPAIN_BOUNDS, TILE_BOUNDS } from "../src/tile-pack";
import type { Tile } from "./encode-archive";
import type { Layer } from "./load-layers";

/** Above this zoom, only the surroundings of Spain are kept. */
const MAX_OVERVIEW_ZOOM = 7;
const DETAIL_MARGIN_DEGREES = 1;

function getTileX(lng: number, zoom: number): number {
  return Math.floor(((lng + 180) / 360) * 2 ** zoom);
}

function getTileY(lat: number, zoom: number): number {
  return Math.floor(((1 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / Math.PI) / 2) * 2 ** zoom);
}

function* listTileCoordinates(): Generator<Omit<Tile, "bytes">> {
  for (let zoom = 0; zoom <= MAX_TILE_ZOOM; zoom += 1) {
    const [{ west, south, east, north }, margin] =
      zoom > MAX_OVERVIEW_ZOOM ? [SPAIN_BOUNDS, DETAIL_MARGIN_DEGREES] : [TILE_BOUNDS, 0];
    for (let x = getTileX(west - margin, zoom); x <= getTileX(east + margin, zoom); x += 1) {
      for (let y = getTileY(north + margin, zoom); y <= getTileY(south - margin, zoom); y += 1) yield { zoom, x, y };
    }
  }
}

/** Every non-empty tile, as a Mapbox vector tile. */
export function generateTiles(layers: readonly Layer[]): Tile[] {
  const indexedLayers = layers.map((layer) => ({
    ...layer,
    index: new GeoJSONVT(layer.data, { maxZoom: MAX_TILE_ZOOM }),
  }));
  return [...listTileCoordinates()].flatMap(({ zoom, x, y }) => {
    const entries = indexedLayers.flatMap(({ name, minZoom, index }) => {
      const features = index
        .getTile(zoom, x, y)
        ?.features.filter(({ tags }) => zoom >= Number(tags?.minZoom ?? minZoom));
      return features?.length ? [[name, { features }] as const] : [];
    });
    return entries.length > 0
      ? [{ zoom, x, y, bytes: fromGeojsonVt(Object.fromEntries(entries), { version: 2 }) }]
      : [];
  });
}
