import { Refusal } from '@errand/contract';
import { addMs, DAY_MS, type Role } from '@errand/domain';
import { jwtVerify, SignJWT } from 'jose';
import { CompiledQuery } from 'kysely';
import { LRUCache } from 'lru-cache';
import { anyOf } from '../db/any-of';
import type { Work } from '../events/work';
import { topics } from '../providers/bus';
import type { Actor } from '../runtime/actor';
import type { Services } from '../runtime/services';

const SESSION_MS = 90 * DAY_MS;
const AUDIENCE = 'errand-booking';

function signingKey({ settings }: Services): Uint8Array {
  return Buffer.from(settings.secret);
}

export async function startSession({ tx, now, random }: Work, userId: string): Promise<string> {
  const id = random.id();
  await tx
    .insertInto('sessions')
    .values({ id, user_id: userId, expires_at: addMs(now, SESSION_MS) })
    .execute();
  return id;
}

/** Ends one of an account's sessions, or all of them, with their sockets. */
export async function endSessions(work: Work, userId: string, sessionId?: string): Promise<void> {
  const all = work.tx.deleteFrom('sessions').where('user_id', '=', userId);
  await (sessionId ? all.where('id', '=', sessionId) : all).execute();
  work.hint(topics.sessions(userId));
}

export async function issueToken(services: Services, sessionId: string): Promise<string> {
  const session = await services.db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.user_id')
    .select(['auth_subject', 'expires_at'])
    .where('sessions.id', '=', sessionId)
    .executeTakeFirstOrThrow(() => new Refusal('unauthenticated'));
  return new SignJWT({ sid: sessionId })
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(session.auth_subject)
    .setAudience(AUDIENCE)
    .setExpirationTime(session.expires_at)
    .sign(signingKey(services));
}

interface Claims {
  sub: string;
  sid: string;
}

const SELECT_SESSION = `
  select u.id as "userId", u.role from sessions s join users u on u.id = s.user_id
  where s.id = $1 and u.auth_subject = $2 and s.expires_at > $3`;

export type Authenticate = (token: string | undefined) => Promise<Actor>;

/** A token's signature is checked once and remembered. Its session is looked up every time, so revocation is instant. */
export function authenticator(services: Services): Authenticate {
  const verified = new LRUCache<string, Claims>({ max: 50_000 });

  async function verify(token: string): Promise<Claims> {
    const options = { algorithms: ['HS256'], audience: AUDIENCE, currentDate: services.clock.now() };
    const { payload } = await jwtVerify<Claims>(token, signingKey(services), options).catch(() => {
      throw new Refusal('unauthenticated');
    });
    verified.set(token, payload);
    return payload;
  }

  return async (token = '') => {
    const { sid, sub } = verified.get(token) ?? (await verify(token));
    const query = CompiledQuery.raw(SELECT_SESSION, [sid, sub, services.clock.now()]);
    const [user] = (await services.db.executeQuery<{ userId: string; role: Role }>(query)).rows;
    if (!user) throw new Refusal('unauthenticated');
    return { userId: user.userId, role: user.role, sessionId: sid };
  };
}

export type ActorState = 'same' | 'changed' | 'gone';

/** Gives a test of whether an actor is as they signed in: their session still good, and their role the same. */
export async function recheckActors({ db, clock }: Services, actors: Actor[]): Promise<(actor: Actor) => ActorState> {
  const sessions = await db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.user_id')
    .select(['sessions.id', 'role'])
    .where('sessions.id', '=', anyOf(actors.map(({ sessionId }) => sessionId)))
    .where('expires_at', '>', clock.now())
    .execute();
  const roles = new Map(sessions.map(({ id, role }) => [id, role]));
  return ({ sessionId, role }) => (!roles.has(sessionId) ? 'gone' : roles.get(sessionId) === role ? 'same' : 'changed');
}
