import type { Role } from '@errand/domain';
import { t } from '@errand/messages';
import { router, usePathname } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { taskHref } from '@/components/taskHref';
import { nowMs } from '@/data/client';
import { cacheFeedItem, isOwnAction } from '@/data/feed';
import { useFeedEvents } from '@/data/feedEvents';
import { askToNotify, isInForeground, notify, onNotificationTap, toast } from '@/device';
import { describeEvent, destinationOf } from './describeEvent';

/** Keeps the feed up to date, and tells the person what they would otherwise miss. Mounted once. */
export function FeedNotifier({ role }: { role: Role }): ReactNode {
  const pathname = usePathname();

  useFeedEvents(async (item) => {
    cacheFeedItem(item);
    const { event } = item;
    // With a booking just made there is something to be told about, so the question explains itself.
    if (event.type === 'booked') void askToNotify();

    const news = describeEvent(item, role);
    if (news === null || isOwnAction(event, role)) return;
    if (event.type === 'offer' && Date.parse(event.offer.expiresAt) <= nowMs()) return;

    const href = destinationOf(item, role);
    // A task that was taken away leaves a partner's Home without a word, so only its own screen tells of it.
    const telling = event.type === 'given_back' ? taskHref(role, item.taskId) : href;
    const isOnScreen = telling.includes(item.taskId) ? pathname.startsWith(telling) : pathname === telling;
    // A call rings over whatever screen is open.
    if (isInForeground() && (isOnScreen || pathname.endsWith('/updates') || event.type === 'incoming_call')) return;

    const category = t(`category.${item.category}`);
    const isShown = await notify({ title: news, body: category, href });
    // An offer has a banner of its own.
    if (!isShown && event.type !== 'offer') toast(t('feed.toast', { category, news }), 'none');
  });

  useEffect(() => onNotificationTap((href) => router.navigate(href)), []);
  return null;
}
