.errand-map {
  flex: 1;
  z-index: 0;
}

/* Tiles are toned down so that the route and pins lead. */
.errand-map .leaflet-tile-pane {
  filter: saturate(0.45);
}

.errand-map-credit {
  position: absolute;
  right: 8px;
  padding: 0 4px;
  border-radius: 4px;
  font: 11px / 16px system-ui;
}

@media (prefers-color-scheme: dark) {
  .errand-map .leaflet-tile-pane {
    filter: invert(1) hue-rotate(180deg) saturate(0.3) brightness(0.85);
  }
}
