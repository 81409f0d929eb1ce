@import "leaflet/dist/leaflet.css";

/* The app sets the colour variables from its theme. */

#map {
  position: fixed;
  inset: 0;
  background: #c6dcea;
  font-family: system-ui, sans-serif;
}
#map .leaflet-bar {
  overflow: hidden;
  border: 0;
  border-radius: 14px;
  box-shadow: 0 1px 4px rgb(30 41 59 / 25%);
}
#map .leaflet-bar a {
  width: 44px;
  height: 44px;
  line-height: 42px;
}
#map .leaflet-bar a:not(.leaflet-disabled) {
  color: var(--primary);
}
#map .leaflet-control-attribution {
  padding: 2px 16px;
  font-size: 10px;
}

.marker {
  position: absolute;
  inset: 3px;
  display: grid;
  place-items: center;
  border: 2px solid var(--surface);
  border-radius: 50%;
  background: var(--live);
  box-shadow: 0 1px 4px rgb(30 41 59 / 40%);
  color: var(--surface);
  font-size: 13px;
  font-weight: 700;
}
.marker-group {
  background: var(--primary);
  box-shadow: 0 0 0 5px rgb(30 41 59 / 18%);
}
.marker-stale {
  background: var(--stale);
  border-style: dashed;
}
.marker-endpoint {
  inset: 12px;
  background: var(--primary);
}
.marker-start {
  border: 5px solid var(--primary);
  background: var(--surface);
}
.marker-caption {
  position: absolute;
  top: calc(100% + 4px);
  left: 50%;
  transform: translateX(-50%);
  max-width: 96px;
  overflow: hidden;
  padding: 0 6px;
  border-radius: 8px;
  background: var(--surface);
  box-shadow: 0 1px 3px rgb(30 41 59 / 30%);
  color: var(--text);
  font-size: 11px;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.track {
  stroke: var(--primary);
}
