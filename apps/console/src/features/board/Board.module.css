.layout {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: var(--mantine-spacing-md);
  align-items: start;
  padding: var(--mantine-spacing-lg);
}

.side {
  display: grid;
  grid-template-rows: minmax(360px, 1fr) auto;
  gap: var(--mantine-spacing-md);
}

@media (min-width: 1240px) {
  .layout {
    grid-template-columns: minmax(670px, 1.65fr) minmax(0, 1fr);
  }

  .side {
    position: sticky;
    top: calc(var(--app-shell-header-height) + var(--mantine-spacing-lg));
    grid-template-rows: minmax(240px, 1fr) auto;
    height: calc(100dvh - var(--app-shell-header-height) - 2 * var(--mantine-spacing-lg));
  }
}

.map {
  display: grid;
  grid-template-rows: minmax(0, 1fr) auto;
  overflow: clip;
}
