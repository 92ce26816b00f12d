.layout {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: var(--mantine-spacing-md);
  align-items: start;
}

.queue {
  max-height: calc(100dvh - 240px);
  overflow-y: auto;
}

@media (min-width: 1000px) {
  .layout {
    grid-template-columns: 340px minmax(0, 1fr);
  }
}

.item {
  display: block;
  width: 100%;
  padding: 10px var(--mantine-spacing-md);
}

.item:focus-visible {
  outline-offset: -2px;
}

.item + .item {
  border-top: 1px solid var(--line);
}

.item:hover,
.item[aria-current="true"] {
  background: var(--surface);
}

.item[aria-current="true"] {
  box-shadow: inset 3px 0 var(--accent);
}

.decision {
  position: sticky;
  bottom: 0;
  margin: 0 calc(-1 * var(--mantine-spacing-md)) calc(-1 * var(--mantine-spacing-md));
  padding: var(--mantine-spacing-sm) var(--mantine-spacing-md);
  border-top: 1px solid var(--line);
  background: var(--raised);
}
