import { type FamilyMember, type ParsedInputOf, Refusal } from '@errand/contract';
import type { Db } from '../../db/database';
import type { Work } from '../../events/work';
import { readPhone } from '../../geography/phone';
import { lockAccount } from '../../tasks/account-lock';

const MAX_FAMILY_MEMBERS = 50;

export function listFamily(db: Db, ownerId: string): Promise<FamilyMember[]> {
  return db
    .selectFrom('family_members')
    .select(['id', 'name', 'relation', 'phone'])
    .where('owner_id', '=', ownerId)
    .orderBy('name')
    .orderBy('id')
    .execute();
}

export async function saveFamilyMember(
  work: Work,
  ownerId: string,
  input: ParsedInputOf<'saveFamilyMember'>,
): Promise<void> {
  const { tx } = work;
  const phone = readPhone(input.phone, input.country ?? (await work.areas.defaultCountry(tx)));
  if (!phone) throw new Refusal('phone_invalid');
  await lockAccount(work, ownerId);
  const others = (await listFamily(tx, ownerId)).filter(({ id }) => id !== input.memberId);
  if (others.length >= MAX_FAMILY_MEMBERS) throw new Refusal('family_limit_reached', { max: MAX_FAMILY_MEMBERS });

  const member = { name: input.name, relation: input.relation, phone };
  await tx
    .insertInto('family_members')
    .values({ id: input.memberId, owner_id: ownerId, ...member })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(member).where('family_members.owner_id', '=', ownerId))
    .returning('id')
    .executeTakeFirstOrThrow(() => new Refusal('not_found'));
}

export async function deleteFamilyMember(work: Work, ownerId: string, memberId: string): Promise<void> {
  await lockAccount(work, ownerId);
  await work.tx.deleteFrom('family_members').where('id', '=', memberId).where('owner_id', '=', ownerId).execute();
}
