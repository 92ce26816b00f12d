import { t } from '@errand/messages';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { LocalNotification } from './types';

const channelId = 'tasks';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(channelId, {
    name: t('ui.notificationChannel'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** Resolves to whether notifications are allowed. */
export async function askToNotify(): Promise<boolean> {
  try {
    // Android shows its prompt only once the app has a channel.
    await createChannel();
    return (await Notifications.requestPermissionsAsync()).granted;
  } catch {
    return false;
  }
}

/** Never prompts. Resolves to whether it was shown, so that the caller can use a toast instead. */
export async function notify({ title, body, href }: LocalNotification): Promise<boolean> {
  try {
    if (!(await Notifications.getPermissionsAsync()).granted) return false;
    await createChannel();
    await Notifications.scheduleNotificationAsync({
      content: { title, body, data: { href } },
      trigger: Platform.OS === 'android' ? { channelId } : null,
    });
    return true;
  } catch {
    return false;
  }
}

/** Also reports the tap that started the app. Returns a function that stops listening. */
export function onNotificationTap(listener: (href: string) => void): () => void {
  const report = (response: Notifications.NotificationResponse | null): void => {
    const href = response?.notification.request.content.data?.href;
    if (typeof href !== 'string') return;
    Notifications.clearLastNotificationResponse();
    listener(href);
  };
  report(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(report);
  return () => subscription.remove();
}
