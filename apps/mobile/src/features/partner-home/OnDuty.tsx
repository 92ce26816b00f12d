import { type ReactNode, useEffect } from 'react';
import { client } from '@/data/client';
import { useConfig } from '@/data/config';
import { applyOfferEvent, refreshDuty, useDuty, useHeldTasks } from '@/data/duty';
import { refreshEarnings } from '@/data/earnings';
import { useFeedEvents } from '@/data/feedEvents';
import { keepReportingPosition } from '@/data/whereabouts';
import { OfferBanner } from './OfferBanner';

/** What runs for a partner whichever screen is open: their position goes out, and offers and earnings come in. */
export function OnDuty(): ReactNode {
  const isDemo = useConfig().demo !== null;
  const isOnline = useDuty().data?.isOnline ?? false;
  const { active, upcoming } = useHeldTasks();
  const isWorking = isOnline || active.length + upcoming.length > 0;

  useEffect(() => (isWorking ? keepReportingPosition(isDemo) : undefined), [isWorking, isDemo]);

  // The feed starts from the moment it connects, so an offer made just before would be missed.
  useEffect(() => client.live.onStatus((status) => status === 'live' && void refreshDuty()), []);

  useFeedEvents((item) => {
    applyOfferEvent(item);
    if (['completed', 'completed_by_staff', 'cancelled', 'given_back', 'tip'].includes(item.event.type))
      refreshEarnings();
  });

  return <OfferBanner />;
}
