// The messages that the app and the map page exchange, as JSON.

export type MapPoint = { lat: number; lng: number };

export type MapMarker = MapPoint & {
  id: string;
  name: string;
  /** Follows `name` in the tooltip and the accessible name. */
  status: string;
  isStale: boolean;
};

export type MapTrack = { points: MapPoint[]; startLabel: string; endLabel: string };

export type MapContent = { markers: MapMarker[] } | { track: MapTrack };

export type MapSettings = {
  language: string;
  labels: Record<"title" | "zoomIn" | "zoomOut" | "cluster", string>;
  colors: Record<"primary" | "live" | "stale" | "text" | "surface", string>;
  /** The operator's street-level PMTiles archive. */
  streetTilesUrl?: string;
};

export type AppMessage =
  | { type: "initialize"; settings: MapSettings; content: MapContent }
  | { type: "updateContent"; content: MapContent }
  | { type: "fitContent" }
  | { type: "focusMarker"; id: string };

export type PageMessage = { type: "ready" } | { type: "markerPressed"; id: string };
