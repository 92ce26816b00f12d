import { useConfig } from '@/data/config';
import { useSession } from '@/data/session';
import type { SignInMethod } from '@/data/signIn';

/** The way to sign in that the account lacks, if the service can send codes to it. */
export function useMissingMethod(): SignInMethod | undefined {
  const account = useSession((session) => session.account);
  return useConfig().signInMethods.find((method) => account?.[method] === null);
}
