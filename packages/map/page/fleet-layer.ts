import { clsx } from "clsx";
import L from "leaflet";
import "leaflet.markercluster";
import type { MapMarker } from "../src/messages";
import { createIcon } from "./create-icon";

const CLUSTER_RADIUS_PX = 56;
const FOCUS_ZOOM = 12;

function createDriverIcon({ name, status, isStale }: MapMarker): L.DivIcon {
  const words = name.split(/\s+/, 2);
  return createIcon({
    className: clsx("marker", { "marker-stale": isStale }),
    text: words
      .map(([initial]) => initial)
      .join("")
      .toUpperCase(),
    caption: words[0],
    label: `${name}, ${status}`,
  });
}

class DriverMarker extends L.Marker {
  constructor(public data: MapMarker) {
    super(data, { icon: createDriverIcon(data), autoPanOnFocus: false });
  }
}

/** Clustered driver markers, updated in place. */
export class FleetLayer {
  private readonly markersById = new Map<string, DriverMarker>();
  private readonly group: L.MarkerClusterGroup;

  constructor(
    private readonly map: L.Map,
    clusterLabel: string,
    onMarkerPress: (id: string) => void,
  ) {
    this.group = L.markerClusterGroup({
      // During its animation the group ignores map movement, which can leave markers undrawn.
      animate: false,
      maxClusterRadius: CLUSTER_RADIUS_PX,
      showCoverageOnHover: false,
      spiderfyDistanceMultiplier: 2,
      iconCreateFunction(cluster) {
        const markers = cluster.getAllChildMarkers() as DriverMarker[];
        return createIcon({
          className: clsx("marker marker-group", { "marker-stale": markers.every(({ data }) => data.isStale) }),
          text: String(markers.length),
          label: `${markers.length} ${clusterLabel}`,
        });
      },
    }).addTo(map);

    const reportPress = (event: L.LeafletEvent): void => onMarkerPress((event.sourceTarget as DriverMarker).data.id);
    this.group.on("click", reportPress);
    this.group.on("keypress", (event) => event.originalEvent.key === "Enter" && reportPress(event));
  }

  setMarkers(markers: readonly MapMarker[]): void {
    const removedMarkers = new Set(this.markersById.values());
    const addedMarkers: DriverMarker[] = [];
    const changedMarkers: DriverMarker[] = [];
    for (const data of markers) {
      const marker = this.markersById.get(data.id) ?? new DriverMarker(data);
      this.markersById.set(data.id, marker);
      if (!removedMarkers.delete(marker)) addedMarkers.push(marker);
      if (JSON.stringify(marker.data) === JSON.stringify(data)) continue;

      const hasMoved = !L.latLng(data).equals(marker.data);
      marker.data = data;
      changedMarkers.push(marker.setIcon(createDriverIcon(data)));
      if (hasMoved) marker.setLatLng(data);
    }
    for (const { data } of removedMarkers) this.markersById.delete(data.id);
    if (removedMarkers.size > 0) this.group.removeLayers([...removedMarkers]);
    if (addedMarkers.length > 0) this.group.addLayers(addedMarkers);
    if (changedMarkers.length > 0) this.group.refreshClusters(changedMarkers);
  }

  focusMarker(id: string): void {
    const marker = this.markersById.get(id);
    if (!marker) return;
    this.map.setView(marker.data, Math.max(this.map.getZoom(), FOCUS_ZOOM), { animate: false });
    this.group.zoomToShowLayer(marker);
  }
}
