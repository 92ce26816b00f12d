.link {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 36px;
  padding: 0 10px;
  border-radius: 8px;
  color: var(--muted);
  font-weight: 500;
  text-decoration: none;
}

.link:hover {
  color: var(--text);
  background: var(--neutral-soft);
}

.link[aria-current] {
  color: var(--text);
  background: var(--background);
  box-shadow: 0 0 0 1px var(--line);
  font-weight: 600;
}

.link[aria-current] > svg {
  color: var(--accent);
}

.shell {
  --app-shell-border-color: var(--line);
}
