import type { Role } from '@errand/domain';

/** Whoever a good token belongs to. */
export interface Actor {
  userId: string;
  role: Role;
  sessionId: string;
}
