import { isObject } from './import-file';
import { unreadable } from './import-refusal';

export interface Geometry {
  type: string;
  coordinates: unknown;
}

/** A feature whose geometries have been taken out of any collections. Their coordinates are still unchecked. */
export interface Feature {
  id: unknown;
  properties: Record<string, unknown>;
  geometries: Geometry[];
}

const MAX_COLLECTION_DEPTH = 8;
const TYPES_READ = ['Point', 'MultiPoint', 'Polygon', 'MultiPolygon'];

/** The features of any GeoJSON value, a bare geometry counting as one; null when the value is not GeoJSON. */
export function featuresOf(value: unknown): Feature[] | null {
  if (!isObject(value)) return null;
  if (Array.isArray(value.features)) return value.features.map(toFeature);
  if (value.type === 'Feature') return [toFeature(value)];
  const geometries = geometriesOf(value, 0);
  return geometries.length > 0 ? [{ id: undefined, properties: {}, geometries }] : null;
}

function toFeature(value: unknown): Feature {
  const { id, properties, geometry } = isObject(value) ? value : {};
  return { id, properties: isObject(properties) ? properties : {}, geometries: geometriesOf(geometry, 0) };
}

function geometriesOf(value: unknown, depth: number): Geometry[] {
  if (!isObject(value) || typeof value.type !== 'string') return [];
  if (!Array.isArray(value.geometries)) {
    return 'coordinates' in value ? [{ type: standardType(value.type), coordinates: value.coordinates }] : [];
  }
  if (depth >= MAX_COLLECTION_DEPTH) {
    throw unreadable(`Geometry collections are nested deeper than the limit of ${MAX_COLLECTION_DEPTH}.`);
  }
  return value.geometries.flatMap((member) => geometriesOf(member, depth + 1));
}

function standardType(type: string): string {
  return TYPES_READ.find((standard) => standard.toLowerCase() === type.trim().toLowerCase()) ?? type;
}

/** A property or field as text. Lists, objects and nulls have none. */
export function textOf(value: unknown): string {
  return ['string', 'number', 'boolean'].includes(typeof value) ? String(value) : '';
}
