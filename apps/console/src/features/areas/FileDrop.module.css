.drop {
  position: relative;
  border: 1px dashed var(--outline);
  border-radius: 8px;
}

.drop:hover {
  background: var(--surface);
}

.drop:has(:focus-visible) {
  outline: 2px solid var(--accent);
}

/* The browser's own input covers the box, so it takes clicks and dropped files alike. */
.drop input {
  position: absolute;
  inset: 0;
  width: 100%;
  opacity: 0;
  cursor: pointer;
}
