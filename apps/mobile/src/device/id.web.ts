import { v4 } from 'uuid';

/** `crypto.randomUUID` is missing on plain-http pages, such as the demo opened over a LAN. */
export function newId(): string {
  return v4();
}
