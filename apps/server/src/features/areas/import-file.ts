import { extname } from 'node:path';
import { importRefusal, unreadable } from './import-refusal';
import { refuseSwellingJson } from './json-bulk';

/** A file as the command line or an upload hands it over. Only the name's last part matters. */
export interface ImportFile {
  name: string;
  bytes: Uint8Array;
}

const MAX_FILE_MEGABYTES = 200;

const JSON_EXTENSIONS = ['.json', '.geojson'];

/** Formats that people bring by mistake, by how they begin. */
const FOREIGN_FORMATS: [start: RegExp, name: string][] = [
  [/^PK[^\x20-\x7e]/, 'a zip archive or a spreadsheet workbook'],
  [/^\xd0\xcf.\xe0/, 'a spreadsheet workbook'],
  [/^%PDF/, 'a PDF document'],
  [/^(\x89PNG|\xff\xd8\xff)/, 'a picture'],
  [/^(\xef\xbb\xbf)?\s*<(!doctype html|html)/i, 'a web page'],
  [/^(\xef\xbb\xbf)?\s*<(\?xml|kml|gpx|osm)/i, 'XML'],
];

export function checkFileSize(name: string, sizeBytes: number): void {
  if (sizeBytes > MAX_FILE_MEGABYTES * 1_000_000) {
    throw importRefusal('file_too_large', `${name} is larger than the limit of ${MAX_FILE_MEGABYTES} MB.`);
  }
}

/** @param expected The formats that the importer reads, for the message of a refusal. */
export function readText({ name, bytes }: ImportFile, expected: string): string {
  checkFileSize(name, bytes.length);
  const start = String.fromCharCode(...bytes.subarray(0, 200));
  const foreign = FOREIGN_FORMATS.find(([pattern]) => pattern.test(start));
  if (foreign) throw unreadable(`${name} is ${foreign[1]}, not ${expected}. Export it as ${expected}.`);

  const notText = unreadable(`${name} is not UTF-8 text. Save it as ${expected} with the UTF-8 encoding.`);
  let text: string;
  try {
    text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw notText;
  }
  if (text.includes('\0')) throw notText;
  if (!/\S/.test(text)) throw unreadable(`${name} is empty.`);
  return text;
}

export function isNamedAsJson(name: string): boolean {
  return JSON_EXTENSIONS.includes(extname(name).toLowerCase());
}

export function parseJson(name: string, text: string, expected: string): unknown {
  refuseSwellingJson(name, text);
  try {
    return JSON.parse(text);
  } catch (error) {
    const cause = (error as Error).message.replace(/[\s\p{Cc}]+/gu, ' ');
    throw unreadable(`${name} is not ${expected}: it is not valid JSON (${cause}).`);
  }
}

export function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}
