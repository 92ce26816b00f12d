import type { LatLng } from '@errand/domain';
import Flatbush from 'flatbush';
import type { MultiPolygon } from 'geojson';

export type Boundary = MultiPolygon;

export interface CompiledBoundary {
  contains(point: LatLng): boolean;
}

interface Edge {
  part: number;
  from: LatLng;
  to: LatLng;
}

/**
 * Indexes a boundary's edges, so that a test reads only the few that lie due east of the point.
 * A point is inside when it is on an edge, or when an odd number of one part's edges lie east of it.
 */
export function compileBoundary(boundary: Boundary): CompiledBoundary {
  const edges = edgesOf(boundary);
  if (edges.length === 0) return { contains: () => false };

  const index = indexOf(edges);

  return {
    contains({ lat, lng }: LatLng): boolean {
      if (lng < index.minX) return false;
      const oddParts = new Set<number>();
      for (const found of index.search(lng, lat, index.maxX, lat)) {
        const { part, from, to } = edges[found] as Edge;
        const side = (to.lng - from.lng) * (lat - from.lat) - (to.lat - from.lat) * (lng - from.lng);
        if (side === 0 && lng >= Math.min(from.lng, to.lng) && lng <= Math.max(from.lng, to.lng)) return true;
        const crossesEast = from.lat > lat !== to.lat > lat && side > 0 === to.lat > from.lat;
        if (crossesEast && !oddParts.delete(part)) oddParts.add(part);
      }
      return oddParts.size > 0;
    },
  };
}

/** Whether so many edges lie across each other that the rings are a scribble, which would take minutes to untangle. */
export function isScribble(boundary: Boundary): boolean {
  const edges = edgesOf(boundary);
  if (edges.length === 0) return false;
  const index = indexOf(edges);
  // Wards that share their borders stay far below this.
  let overlapsLeft = 500_000 + 50 * edges.length;
  return edges.some((edge) => {
    overlapsLeft -= index.search(...boxOf(edge)).length;
    return overlapsLeft < 0;
  });
}

function indexOf(edges: Edge[]): Flatbush {
  const index = new Flatbush(edges.length);
  for (const edge of edges) index.add(...boxOf(edge));
  index.finish();
  return index;
}

function boxOf({ from, to }: Edge): [west: number, south: number, east: number, north: number] {
  return [
    Math.min(from.lng, to.lng),
    Math.min(from.lat, to.lat),
    Math.max(from.lng, to.lng),
    Math.max(from.lat, to.lat),
  ];
}

function edgesOf(boundary: Boundary): Edge[] {
  return boundary.coordinates.flatMap((rings, part) =>
    rings.flatMap((ring) => {
      const corners = ring.map(([lng = 0, lat = 0]) => ({ lat, lng }));
      return corners.map((from, i) => ({ part, from, to: corners[(i + 1) % corners.length] ?? from }));
    }),
  );
}
