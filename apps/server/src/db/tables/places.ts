export interface PlaceTables {
  places: {
    place_id: string;
    area_id: string | null;
    address: string;
    locality: string;
    lat: number;
    lng: number;
    approximate: boolean;
    fingerprint: string;
    source: string;
    source_id: string;
    has_place_id: boolean;
    position: unknown;
    name_key: string;
    name_words: string;
    words: string;
  };
  place_words: { stem: string; word: string; uses: number };
}
