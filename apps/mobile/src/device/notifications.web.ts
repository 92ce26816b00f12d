import type { LocalNotification } from './types';

const supported = 'Notification' in window;
const tapListeners = new Set<(href: string) => void>();

export async function askToNotify(): Promise<boolean> {
  return supported && (await Notification.requestPermission()) === 'granted';
}

export async function notify({ title, body, href }: LocalNotification): Promise<boolean> {
  if (!supported || Notification.permission !== 'granted') return false;
  try {
    const notification = new Notification(title, { body });
    notification.onclick = (): void => {
      window.focus();
      notification.close();
      for (const listener of tapListeners) listener(href);
    };
    return true;
  } catch {
    // Chrome on Android allows notifications only from a service worker.
    return false;
  }
}

export function onNotificationTap(listener: (href: string) => void): () => void {
  tapListeners.add(listener);
  return () => void tapListeners.delete(listener);
}
