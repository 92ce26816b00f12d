export const PAGE_SIZE = 30;

/** Splits `PAGE_SIZE + 1` rows into a page and the cursor for the next, if there is one. */
export function toPage<Row, Cursor>(rows: Row[], cursorOf: (row: Row) => Cursor): { rows: Row[]; next: Cursor | null } {
  const last = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  return { rows: rows.slice(0, PAGE_SIZE), next: last === undefined ? null : cursorOf(last) };
}

/** For a list that has to be worked out whole anyway. Pages count from 1. */
export function toNumberedPage<Row>(rows: Row[], page: number): { rows: Row[]; pageCount: number } {
  return { rows: rows.slice((page - 1) * PAGE_SIZE, page * PAGE_SIZE), pageCount: Math.ceil(rows.length / PAGE_SIZE) };
}
