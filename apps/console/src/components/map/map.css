.console-map.leaflet-container {
  z-index: 0;
  font: inherit;
  background-color: var(--map-ground);
  background-image:
    linear-gradient(var(--map-grid) 1px, transparent 1px), linear-gradient(90deg, var(--map-grid) 1px, transparent 1px);
  background-size: 32px 32px;
}

/* Tiles are toned down so that what is drawn on them leads. */
.console-map .leaflet-tile-pane {
  filter: grayscale(0.6);
}

@media (prefers-color-scheme: dark) {
  .console-map .leaflet-tile-pane {
    filter: grayscale(0.7) invert(1) hue-rotate(180deg) brightness(0.85);
  }
}

.console-map.leaflet-container :is(.leaflet-bar a, .leaflet-control-attribution, .leaflet-tooltip) {
  color: var(--text);
  background: var(--raised);
  border-color: var(--line);
}

.console-map.leaflet-container .leaflet-bar {
  overflow: clip;
  border: 1px solid var(--line);
  border-radius: 8px;
}

.console-map .leaflet-control-attribution {
  font-size: 11px;
}

.console-map .leaflet-tooltip {
  border-radius: 6px;
  font-size: 12px;
  white-space: pre;
}

.console-map .leaflet-tooltip::before {
  display: none;
}

.console-map .area-outline {
  stroke: var(--accent);
  stroke-opacity: 0.55;
  stroke-width: 1.5;
  fill: var(--accent);
  fill-opacity: 0.05;
}

.console-map .route-line {
  stroke: var(--accent);
  stroke-width: 2.5;
  stroke-dasharray: 1 7;
}
