import { t } from '@errand/messages';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { refreshStale } from '@/data/connection';
import { useUnreadFeedCount } from '@/data/feed';
import { TabBar, tabOptions } from '@/ui';

export function CustomerTabs(): ReactNode {
  const unread = useUnreadFeedCount();
  return (
    // Tabs stay mounted, while opening hours and lists change with time alone.
    <Tabs tabBar={(props) => <TabBar {...props} />} screenListeners={{ focus: refreshStale }}>
      <Tabs.Screen name="index" options={tabOptions(t('tabs.home'), 'house')} />
      <Tabs.Screen name="tasks" options={tabOptions(t('myTasks.title'), 'list-checks')} />
      <Tabs.Screen name="updates" options={tabOptions(t('feed.title'), 'bell', unread)} />
      <Tabs.Screen name="account" options={tabOptions(t('account.title'), 'user')} />
    </Tabs>
  );
}
