.console-map .boundary-draft {
  stroke: var(--accent);
  stroke-width: 2.5;
  fill: var(--accent);
  fill-opacity: 0.16;
}

.console-map .boundary-corner {
  border: 3px solid var(--accent);
  border-radius: 50%;
  background: var(--raised);
}

/* The next corner joins this one. */
.console-map .boundary-corner.last {
  background: var(--accent);
}

.console-map.leaflet-container.is-drawing {
  cursor: crosshair;
}

.console-map .leaflet-control-scale-line,
.console-map .pointer-position {
  color: var(--text);
  background: var(--raised);
  border-color: var(--outline);
  font-size: 11px;
  text-shadow: none;
}

.console-map .pointer-position:not(:empty) {
  padding: 2px 8px;
  border-radius: 6px;
}
