import type { LatLng } from '@errand/domain';
import squareMetresOf from '@turf/area';
import {
  Clipper,
  ClipType,
  EndType,
  FillRule,
  JoinType,
  type Path64,
  type Paths64,
  type PolyPath64,
  PolyTree64,
} from 'clipper2-ts';
import type { Position } from 'geojson';
import polylabel from 'polylabel';
import { type Boundary, compileBoundary } from '../../geography/boundary';

export type Rings = Position[][];

export interface AreaShape {
  boundary: Boundary;
  /** For drawing only: it strays from the boundary. */
  outline: Boundary;
  centre: LatLng;
  sizeKm2: number;
}

/** Clipper works on whole numbers; one unit is about a centimetre. */
const UNITS_PER_DEGREE = 1e7;
const MAX_OUTLINE_VERTICES = 400;
/** About 20 metres: neighbouring wards are often drawn with a hairline gap between them. */
const SEAM_UNITS = 2000;

/** Dissolves polygons into one valid shape, or gives null when they enclose nothing. */
export function shapeArea(polygons: Rings[]): AreaShape | null {
  const paths = Clipper.union(polygons.flatMap(untangle), FillRule.NonZero);
  if (paths.length === 0) return null;

  const boundary = toBoundary(paths);
  const outline = toBoundary(simplify(paths));
  const middle = deepestPoint(outline);
  const centre = compileBoundary(boundary).contains(middle) ? middle : deepestPoint(boundary);
  return { boundary, outline, centre, sizeKm2: squareMetresOf(boundary) / 1e6 };
}

/**
 * Fills each ring, however it winds or crosses itself, then lets rings cancel out where they overlap.
 * A "hole" that lies outside its shell so becomes the detached part that its author meant.
 */
function untangle(rings: Rings): Paths64 {
  const filled = rings.flatMap((ring) => Clipper.union([toPath(ring)], FillRule.NonZero));
  return rings.length === 1 ? filled : Clipper.union(filled, FillRule.EvenOdd);
}

function simplify(paths: Paths64): Paths64 {
  if (countVertices(paths) <= MAX_OUTLINE_VERTICES) return paths;

  const grow = (shape: Paths64, units: number): Paths64 =>
    Clipper.inflatePaths(shape, units, JoinType.Miter, EndType.Polygon);
  const sealed = grow(grow(Clipper.simplifyPaths(paths, SEAM_UNITS / 4), SEAM_UNITS), -SEAM_UNITS);
  const largestFirst = (sealed.length > 0 ? sealed : paths).toSorted(
    (a, b) => Math.abs(Clipper.area(b)) - Math.abs(Clipper.area(a)),
  );

  let outline = largestFirst.slice(0, MAX_OUTLINE_VERTICES / 10);
  const rings = outline;
  for (let tolerance = SEAM_UNITS / 4; countVertices(outline) > MAX_OUTLINE_VERTICES; tolerance *= 1.3) {
    const simpler = Clipper.union(Clipper.ramerDouglasPeuckerPaths(rings, tolerance), FillRule.Positive);
    if (simpler.length === 0) break;
    outline = simpler;
  }
  return outline;
}

function countVertices(paths: Paths64): number {
  return paths.reduce((count, path) => count + path.length + 1, 0);
}

/** The point of the largest part that lies farthest from any edge. */
function deepestPoint({ coordinates }: Boundary): LatLng {
  const sizeOf = (rings: Rings): number => squareMetresOf({ type: 'Polygon', coordinates: rings });
  const largest = coordinates.reduce((best, rings) => (sizeOf(rings) > sizeOf(best) ? rings : best));
  const precisionDegrees = Math.sqrt(sizeOf(largest)) / 111_000 / 500;
  const [lng, lat] = polylabel(largest as [number, number][][], precisionDegrees);
  return { lat: Number(lat.toFixed(7)), lng: Number(lng.toFixed(7)) };
}

function toPath(ring: Position[]): Path64 {
  return ring.map(([lng = 0, lat = 0]) => ({
    x: Math.round(lng * UNITS_PER_DEGREE),
    y: Math.round(lat * UNITS_PER_DEGREE),
  }));
}

function toBoundary(paths: Paths64): Boundary {
  const tree = new PolyTree64();
  Clipper.booleanOpWithPolyTree(ClipType.Union, paths, null, tree, FillRule.NonZero);
  return { type: 'MultiPolygon', coordinates: partsOf(tree) };
}

function partsOf(parent: PolyPath64): Rings[] {
  return childrenOf(parent).flatMap((shell) => {
    const holes = childrenOf(shell);
    return [[shell, ...holes].map(toRing), ...holes.flatMap(partsOf)];
  });
}

function childrenOf(parent: PolyPath64): PolyPath64[] {
  return Array.from({ length: parent.count }, (_, i) => parent.child(i));
}

function toRing({ polygon }: PolyPath64): Position[] {
  const corners = (polygon ?? []).map(({ x, y }) => [x / UNITS_PER_DEGREE, y / UNITS_PER_DEGREE]);
  return [...corners, ...corners.slice(0, 1)];
}
