import { importRefusal, listSome } from './import-refusal';

/** The usual names of each column, best first, as `columnKey` spells them. */
const USUAL_NAMES = {
  lat: 'lat latitude stoplat breitengrad breite latitud latitudine y coordy ycoord pointy',
  lng: 'lng lon long longitude stoplon langengrad lange longitud longitudine x coordx xcoord pointx',
  id: 'placeid stopid id osmid',
  name: 'name stopname placename title label standort bezeichnung nom nombre nome naam place',
  address: 'address fulladdress formattedaddress displayname streetaddress adresse anschrift direccion indirizzo addr',
  number: 'number housenumber houseno doorno hausnummer numero',
  street: 'street streetname road strasse nomvoie voie rue calle',
  locality: 'locality suburb neighbourhood neighborhood stadtteil ortsteil quartier barrio',
  town: 'town city village nomcommune commune ville stadt ort',
};

type Role = keyof typeof USUAL_NAMES;

/** Takes a row's cells and gives one of its values, tidied; empty when the file has no such column. */
type Reader = (cells: string[]) => string;

export interface PlaceColumns {
  id: Reader;
  address: Reader;
  locality: Reader;
  hasPlaceIds: boolean;
  names: string[];
}

function columnKey(name: string): string {
  return name
    .normalize('NFKD')
    .toLowerCase()
    .replace('ß', 'ss')
    .replace(/[^\p{L}\p{N}]/gu, '');
}

/** Drops a unit, as in "Latitude (deg)", and a namespace, as in "tags/name" or "addr:street". */
function bareKey(name: string): string {
  return columnKey(name.replace(/[([].*/s, '').replace(/^\s*(tags|properties|addr)[/:.](addr:)?/i, ''));
}

/** Every column that could play the role, best first. */
export function findColumns(names: string[], role: Role): number[] {
  const keys = names.map(bareKey);
  return USUAL_NAMES[role].split(' ').flatMap((usual) => (keys.includes(usual) ? [keys.indexOf(usual)] : []));
}

export function mapColumns(names: string[], addressTemplate?: string): PlaceColumns {
  const reader = (role: Role): Reader => {
    const columns = findColumns(names, role);
    return (cells) => tidy(cells[columns.find((column) => cells[column]?.trim()) ?? -1]);
  };
  return {
    id: reader('id'),
    locality: reader('locality'),
    address: addressTemplate === undefined ? usualAddress(reader) : templateAddress(names, addressTemplate),
    hasPlaceIds: names.map(columnKey).includes('placeid'),
    names,
  };
}

/** "Name, 12 Street, Locality, Town", from whichever of those the file has, saying nothing twice. */
function usualAddress(reader: (role: Role) => Reader): Reader {
  const [name, address, number, street] = [reader('name'), reader('address'), reader('number'), reader('street')];
  const wider = [reader('locality'), reader('town')];
  return (cells) => {
    const streetAddress = address(cells) || (street(cells) && `${number(cells)} ${street(cells)}`.trim());
    const own = streetAddress.startsWith(name(cells)) ? streetAddress : extend(name(cells), streetAddress);
    return own && wider.reduce((text, part) => extend(text, part(cells)), own);
  };
}

function extend(text: string, part: string): string {
  return text.toLowerCase().includes(part.toLowerCase()) ? text : `${text}, ${part}`;
}

function templateAddress(names: string[], template: string): Reader {
  // Splitting on a capture leaves the literal text at even positions and the column names at odd ones.
  const pieces = template.split(/\{([^{}]*)\}/).map((piece, i) => (i % 2 === 0 ? piece : columnNamed(names, piece)));
  const columns = pieces.filter((piece) => typeof piece === 'number');
  if (columns.length === 0) {
    throw importRefusal(
      'invalid_option',
      `The address template names no column. Put each in braces, such as "{name}, {town}".`,
      'address',
    );
  }
  return (cells) => {
    if (columns.every((column) => !tidy(cells[column]))) return '';
    const filled = pieces.map((piece) => (typeof piece === 'number' ? (cells[piece] ?? '') : piece)).join('');
    return tidy(
      filled
        .split(/,(?= |$)/)
        .map(tidy)
        .filter(Boolean)
        .join(', '),
    );
  };
}

function columnNamed(names: string[], name: string): number {
  const column = names.includes(name) ? names.indexOf(name) : names.map(columnKey).indexOf(columnKey(name));
  if (column >= 0) return column;
  throw importRefusal(
    'missing_columns',
    `The address template names {${name}}, but the columns are: ${listSome(names, 30)}.`,
    'address',
  );
}

/** Joiners stay inside a word, where they change how Indic scripts are drawn. */
function tidy(cell = ''): string {
  const text = cell.replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ').replace(/^[ \p{Cf}]+| $/gu, '');
  return text.normalize();
}
