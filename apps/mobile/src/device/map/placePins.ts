import type { LatLng } from '@errand/domain';

export const pinSize = { dot: 28, labelWidth: 132, labelHeight: 20, gap: 2, partner: 52, partnerDisc: 30 };
/** A generous guess, since a phone's map cannot measure a marker's text. */
const LETTER_WIDTH = 7.5;
const LABEL_PADDING = 12;

export type LabelSide = 'below' | 'above' | null;
export type PlacedStop<Stop> = { stop: Stop; at: LatLng; side: LabelSide };

/** In points on the screen, around its centre. */
type Box = { x: number; y: number; width: number; height: number };

/** A pin has room for an address's first part only. */
export function shortLabel(label: string): string {
  return label.replace(/,.*/s, '');
}

function overlaps(one: Box, other: Box): boolean {
  return (
    2 * Math.abs(one.x - other.x) < one.width + other.width && 2 * Math.abs(one.y - other.y) < one.height + other.height
  );
}

function movedClearOf(taken: readonly Box[], box: Box): Box {
  const direction = box.x < (taken.find((other) => overlaps(box, other))?.x ?? 0) ? -1 : 1;
  const moved = { ...box };
  while (taken.some((other) => overlaps(moved, other))) moved.x += direction;
  return moved;
}

function labelBox(dot: Box, label: string, side: LabelSide): Box {
  const { labelWidth, labelHeight, gap } = pinSize;
  const width = Math.min(labelWidth, shortLabel(label).length * LETTER_WIDTH + LABEL_PADDING);
  const offset = (dot.height + labelHeight) / 2 + gap;
  return { x: dot.x, y: dot.y + (side === 'below' ? offset : -offset), width, height: labelHeight };
}

/**
 * Keeps every pin in sight: one that would cover another steps sideways, and a label takes the side that is free, or
 * is left out. `lngPerPoint` is the map's scale. Until that is known, nothing is moved.
 */
export function placePins<Stop extends LatLng & { label: string }>(
  stops: readonly Stop[],
  partner: LatLng | null,
  lngPerPoint: number | null,
): { stops: PlacedStop<Stop>[]; partner: LatLng | null } {
  const [origin] = stops;
  if (!origin || !lngPerPoint) return { stops: stops.map((stop) => ({ stop, at: stop, side: 'below' })), partner };

  const latPerPoint = lngPerPoint * Math.cos((origin.lat * Math.PI) / 180);
  const taken: Box[] = [];
  const place = ({ lat, lng }: LatLng, size: number): { box: Box; at: LatLng } => {
    const x = (lng - origin.lng) / lngPerPoint;
    const box = movedClearOf(taken, { x, y: (origin.lat - lat) / latPerPoint, width: size, height: size });
    taken.push(box);
    return { box, at: { lat, lng: lng + (box.x - x) * lngPerPoint } };
  };
  const dots = stops.map((stop) => ({ stop, ...place(stop, pinSize.dot) }));
  const partnerPin = partner && place(partner, pinSize.partnerDisc);

  const placed = dots.map(({ stop, box, at }): PlacedStop<Stop> => {
    const isFree = (side: LabelSide): boolean =>
      !taken.some((other) => overlaps(labelBox(box, stop.label, side), other));
    const side = (['below', 'above'] as const).find(isFree) ?? null;
    if (side) taken.push(labelBox(box, stop.label, side));
    return { stop, at, side };
  });
  return { stops: placed, partner: partnerPin?.at ?? null };
}
