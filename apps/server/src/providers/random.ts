import { randomInt, randomUUID } from 'node:crypto';

export interface Random {
  id(): string;
  /** With leading zeros kept. */
  digits(count: number): string;
}

export const secureRandom: Random = {
  id: randomUUID,
  digits: (count) => String(randomInt(10 ** count)).padStart(count, '0'),
};
