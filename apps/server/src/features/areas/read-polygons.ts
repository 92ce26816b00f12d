import type { LatLng } from '@errand/domain';
import { z } from 'zod';
import { isScribble } from '../../geography/boundary';
import type { Rings } from './area-shape';
import { CONVERT_TO_DEGREES, isOnEarth, looksProjected, mirrored } from './coordinates';
import { type Feature, featuresOf, textOf } from './geojson';
import { type ImportFile, parseJson, readText } from './import-file';
import { importRefusal, listSome, unreadable } from './import-refusal';

const MAX_VERTICES = 1_000_000;
const MAX_PROPERTIES_OFFERED = 30;
const MAX_VALUES_OFFERED = 2000;
const MAX_OFFERED_LENGTH = 100;
const POLYGON_TYPES = ['Polygon', 'MultiPolygon'];

const MultiPolygonCoordinates = z.array(z.array(z.array(z.array(z.number()).min(2))));

export interface FeatureProperty {
  key: string;
  values: string[];
}

interface Polygons {
  polygons: Rings[];
  featuresSkipped: number;
  properties: FeatureProperty[];
}

/** The polygons of a GeoJSON file, or of those features whose property matches `where` (KEY=VALUE). */
export function readPolygons(file: ImportFile, where?: string): Polygons {
  const features = featuresOf(parseJson(file.name, readText(file, 'GeoJSON'), 'GeoJSON'));
  if (!features) throw unreadable(`${file.name} is JSON but not GeoJSON: it holds no feature or geometry.`);

  const chosen = where === undefined ? features : choose(features, where);
  const geometries = chosen.flatMap((feature) => feature.geometries);
  const parsed = MultiPolygonCoordinates.safeParse(
    geometries.flatMap(({ type, coordinates }) => {
      if (type === 'MultiPolygon') return coordinates;
      return type === 'Polygon' ? [coordinates] : [];
    }),
  );
  if (!parsed.success) {
    throw unreadable(`${file.name} has a polygon that is not a list of rings of [longitude, latitude] numbers.`);
  }
  if (parsed.data.length === 0) {
    const found = geometries.length > 0 ? `, only ${listSome(geometries.map(({ type }) => type))} geometry` : '';
    throw importRefusal(
      'no_polygons',
      `${file.name} has no polygons${found}. An area needs a Polygon or MultiPolygon.`,
    );
  }

  const vertices = parsed.data.flat(2);
  if (vertices.length > MAX_VERTICES) {
    const limit = MAX_VERTICES.toLocaleString('en');
    throw importRefusal('file_too_large', `${file.name} has more than ${limit} vertices. Simplify the boundary.`);
  }
  for (const [lng = 0, lat = 0] of vertices) checkDegrees(file.name, { lat, lng });
  if (isScribble({ type: 'MultiPolygon', coordinates: parsed.data })) {
    throw unreadable(`The edges of ${file.name} cross each other everywhere. A ring must list its points in order.`);
  }
  const skipped = chosen.filter((feature) => !feature.geometries.some(({ type }) => POLYGON_TYPES.includes(type)));
  return { polygons: parsed.data, featuresSkipped: skipped.length, properties: tellingProperties(features) };
}

function keysOf(features: Feature[]): string[] {
  return [...new Set(features.flatMap(({ properties }) => Object.keys(properties)))];
}

/** Those by which some features could be chosen over others. */
function tellingProperties(features: Feature[]): FeatureProperty[] {
  const isOffered = (text: string): boolean => text.trim() !== '' && text.length <= MAX_OFFERED_LENGTH;
  return keysOf(features)
    .filter(isOffered)
    .slice(0, MAX_PROPERTIES_OFFERED)
    .map((key) => {
      const values = new Set(features.map(({ properties }) => textOf(properties[key])).filter(isOffered));
      return { key, values: [...values].sort().slice(0, MAX_VALUES_OFFERED) };
    })
    .filter(({ values }) => values.length > 1);
}

function choose(features: Feature[], where: string): Feature[] {
  const [, key, value] = /^([^=]+)=(.*)$/s.exec(where) ?? [];
  if (key === undefined || value === undefined) {
    throw importRefusal(
      'invalid_option',
      `Choose features as KEY=VALUE, such as name=Belfort, not "${where}".`,
      'where',
    );
  }

  const keys = keysOf(features);
  const property = keys.find((name) => name === key) ?? keys.find((name) => comparable(name) === comparable(key));
  if (property === undefined) {
    const known = keys.length > 0 ? `The properties are: ${listSome(keys, 30)}.` : 'The file has no properties.';
    throw importRefusal('no_matching_feature', `No feature has a property "${key}". ${known}`, 'where');
  }

  const valueIn = ({ properties }: Feature): string => textOf(properties[property]);
  const chosen = features.filter((feature) => comparable(valueIn(feature)) === comparable(value));
  if (chosen.length > 0) return chosen;

  const isAlike = (other: string): number => Number(comparable(other).startsWith(comparable(value).slice(0, 3)));
  const values = features.map(valueIn).filter(Boolean);
  const alikeFirst = values.toSorted((a, b) => isAlike(b) - isAlike(a));
  throw importRefusal(
    'no_matching_feature',
    `No feature has ${property}=${value}. Its values are: ${listSome(alikeFirst)}.`,
    'where',
  );
}

function comparable(text: string): string {
  return text.trim().normalize().toLowerCase();
}

function checkDegrees(name: string, point: LatLng): void {
  if (isOnEarth(point)) return;
  const position = `[${point.lng}, ${point.lat}]`;
  if (looksProjected(point)) {
    const cause = `${name} has projected coordinates such as ${position}: they look like metres, not degrees.`;
    throw importRefusal('projected_coordinates', `${cause} ${CONVERT_TO_DEGREES}`);
  }
  if (isOnEarth(mirrored(point))) {
    throw importRefusal(
      'swapped_coordinates',
      `Latitude and longitude look swapped in ${name}: ${position} has a latitude beyond 90. GeoJSON puts longitude first.`,
    );
  }
  throw unreadable(`${name} has the position ${position}, which is out of range for longitude and latitude.`);
}
