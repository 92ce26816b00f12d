import { unreadable } from './import-refusal';

const MAX_DEPTH = 100;
/** The tersest real coordinates, "[77,12],", take this many. Each list or object costs tens of bytes once parsed. */
const MIN_CHARACTERS_PER_CONTAINER = 8;
const CONTAINERS_ALWAYS_ALLOWED = 100_000;

/** Refuses JSON that would swell many times over, before parsing it: running out of memory in there ends the process. */
export function refuseSwellingJson(name: string, text: string): void {
  let spareContainers = CONTAINERS_ALWAYS_ALLOWED + text.length / MIN_CHARACTERS_PER_CONTAINER;
  let depth = 0;
  let isInString = false;
  for (let at = 0; at < text.length; at++) {
    const character = text[at];
    if (character === '"') isInString = !isInString;
    else if (isInString) at += Number(character === '\\');
    else if (character === ']' || character === '}') depth--;
    else if (character === '[' || character === '{') {
      if (++depth > MAX_DEPTH) throw unreadable(`${name} is nested more than ${MAX_DEPTH} levels deep.`);
      if (--spareContainers < 0) throw unreadable(`${name} is mostly empty lists or objects.`);
    }
  }
}
