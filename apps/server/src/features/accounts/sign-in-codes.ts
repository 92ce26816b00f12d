import { Refusal, SIGN_IN_CODE_DIGITS } from '@errand/contract';
import { addMs, HOUR_MS, MINUTE_MS } from '@errand/domain';
import type { Work } from '../../events/work';
import type { Identifier } from '../../providers/codes/code-sender';
import { keyedHash } from '../../runtime/keyed-hash';
import type { Services } from '../../runtime/services';
import { type Limit, minutesUntil, spendShared } from '../../transport/limits';

const CODE_LIFE_MS = 10 * MINUTE_MS;
const MAX_FAILURES = 5;
/** Failures are forgotten this long after the latest, and not sooner: a new code does not reset them. */
const FAILURE_MEMORY_MS = 15 * MINUTE_MS;

const PER_IDENTIFIER: Limit = { name: 'codes-per-identifier', count: 5, windowMs: 15 * MINUTE_MS };
/** Generous, since a mobile network puts thousands of phones behind one address. */
const PER_ADDRESS: Limit = { name: 'codes-per-address', count: 100, windowMs: HOUR_MS };
const IN_TOTAL: Limit = { name: 'codes-in-total', count: 3000, windowMs: HOUR_MS };

/** Never looks at accounts, so its reply cannot reveal who has one. Gives the code only where the demo shows it. */
export async function sendCode(services: Services, to: Identifier, ip: string): Promise<string | null> {
  if (!services.codes.kinds.includes(to.kind)) throw new Refusal('sign_in_method_unavailable');
  // The demo sends nothing, so it has no inbox to flood and no bill to run up.
  if (!services.settings.demo) {
    await spendShared(services, PER_ADDRESS, ip);
    await spendShared(services, PER_IDENTIFIER, to.value);
    await spendShared(services, IN_TOTAL);
  }

  const code = services.random.digits(SIGN_IN_CODE_DIGITS);
  const fresh = {
    code_hash: keyedHash(services, to.value, code),
    expires_at: addMs(services.clock.now(), CODE_LIFE_MS),
  };
  await services.db
    .insertInto('sign_in_codes')
    .values({ identifier_hash: keyedHash(services, to.value), ...fresh })
    .onConflict((conflict) => conflict.column('identifier_hash').doUpdateSet(fresh))
    .execute();

  const { showOnScreen } = await services.codes.send(to, code).catch((error: NodeJS.ErrnoException) => {
    // A mail server's own words quote the address.
    services.log.error({ code: error.code }, 'A sign-in code could not be sent');
    throw new Refusal('code_not_sent');
  });
  return showOnScreen ? code : null;
}

/** Uses up a right code. A refusal is returned, not thrown, so that the failure it counted is committed. */
export async function redeemCode(work: Work, identifier: Identifier, code: string): Promise<Refusal | null> {
  const { tx, now } = work;
  const key = keyedHash(work, identifier.value);
  const row = await tx
    .selectFrom('sign_in_codes')
    .selectAll()
    .where('identifier_hash', '=', key)
    .forUpdate()
    .executeTakeFirst();
  if (!row) return new Refusal('sign_in_code_wrong');

  const forgottenAt = addMs(row.last_failure_at ?? new Date(0), FAILURE_MEMORY_MS);
  const failures = now < forgottenAt ? row.failures : 0;
  if (failures >= MAX_FAILURES) return new Refusal('sign_in_locked', { minutes: minutesUntil(forgottenAt, now) });

  const isRight = now < row.expires_at && row.code_hash === keyedHash(work, identifier.value, code);
  await tx
    .updateTable('sign_in_codes')
    .set(isRight ? { code_hash: null, failures: 0 } : { failures: failures + 1, last_failure_at: now })
    .where('identifier_hash', '=', key)
    .execute();
  return isRight ? null : new Refusal('sign_in_code_wrong');
}
