let openDialogs = 0;

function countDialogs(change: number): void {
  openDialogs += change;
  document.getElementById('root')?.setAttribute('aria-hidden', String(openDialogs > 0));
}

export function hideAppFromReaders(): () => void {
  countDialogs(1);
  return () => countDialogs(-1);
}
