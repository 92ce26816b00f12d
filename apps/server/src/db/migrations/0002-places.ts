export const places = `
create table places (
  place_id text collate "C" primary key,
  -- Null while no area holds the place: it is kept, but never found.
  area_id uuid references areas on delete set null,
  address text not null,
  locality text not null,
  lat float8 not null,
  lng float8 not null,
  approximate boolean not null,

  -- How a later import recognises the place.
  fingerprint text collate "C" not null unique,
  source text not null,
  source_id text not null,
  has_place_id boolean not null,

  -- The server works these out, so search needs no extension and no particular database locale.
  position point not null,
  name_key text collate "C" not null,
  name_words tsvector not null,
  words tsvector not null
);
create index places_words on places using gin (words);
create index places_name_key on places (name_key);
create index places_position on places using gist (position) where area_id is not null;

-- Every word of the gazetteer under each of its stems, for correcting typos.
create table place_words (
  stem text collate "C",
  word text collate "C",
  -- How many imported places have had the word. It only steers the choice of index terms.
  uses integer not null,
  primary key (stem, word)
);
create index place_words_common on place_words (word) where uses > 5000;
`;
