import { Refusal } from '@errand/contract';
import { z } from 'zod';
import type { Db } from '../../db/database';
import { readPhone } from '../../geography/phone';
import type { Identifier } from '../../providers/codes/code-sender';
import type { Tools } from '../../runtime/services';

export interface TypedIdentifier {
  identifier: string;
  country?: string;
}

/** Every way of typing one number or address gives one stored form, so one account and one count of failures. */
export async function readIdentifier(
  db: Db,
  { areas }: Pick<Tools, 'areas'>,
  typed: TypedIdentifier,
): Promise<Identifier> {
  const { identifier, country } = typed;
  const kind = identifier.includes('@') ? 'email' : 'phone';
  const value =
    kind === 'email'
      ? z.email().safeParse(identifier.toLowerCase()).data
      : readPhone(identifier, country ?? (await areas.defaultCountry(db)));
  if (!value) throw new Refusal('identifier_invalid');
  return { kind, value };
}
