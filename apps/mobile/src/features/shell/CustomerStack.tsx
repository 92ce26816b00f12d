import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useSession } from '@/data/session';
import { PlainStack } from './PlainStack';

/** "/" means home for everyone, so a partner who is sent here goes on to their own. */
export function CustomerStack(): ReactNode {
  const isPartner = useSession((session) => session.account?.role === 'partner');
  return isPartner ? <Redirect href="/partner" /> : <PlainStack />;
}
