.table {
  table-layout: fixed;
}

.table :is(th, td):first-child {
  padding-inline-start: var(--mantine-spacing-md);
}

.table :is(th, td):last-child {
  padding-inline-end: var(--mantine-spacing-md);
}

.row[data-opens] {
  cursor: pointer;
}

.row[data-opens]:is(:hover, :focus-within),
.row[data-marked] {
  background: var(--surface);
}
