.pin {
  display: grid;
  place-items: center;
  box-sizing: border-box;
  width: var(--size);
  height: var(--size);
  border: 2px solid var(--raised);
  border-radius: 50%;
  color: var(--on-accent);
  background: var(--ink);
  box-shadow: 0 1px 3px rgb(0 0 0 / 35%);
  font-size: 12px;
  font-weight: 700;
  line-height: 1;
}

.pin[data-look="ring"] {
  border-color: var(--ink);
  color: var(--ink);
  background: var(--raised);
}

.pin[data-look="haze"] {
  border: 1px solid color-mix(in srgb, var(--ink) 45%, transparent);
  color: var(--ink);
  background: var(--soft);
  box-shadow: none;
}

.pin[data-marked] {
  outline: 3px solid var(--text);
}
