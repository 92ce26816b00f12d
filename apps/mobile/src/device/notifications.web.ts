import type { LocalNotification } from './types';

const supported = 'Notification' in window;
const tapListeners = new Set<(taskId: string) => void>();

export async function askToNotify(): Promise<boolean> {
  return supported && (await Notification.requestPermission()) === 'granted';
}

export async function notify({ title, body, taskId }: LocalNotification): Promise<boolean> {
  if (!supported || Notification.permission !== 'granted') return false;
  try {
    const notification = new Notification(title, { body });
    notification.onclick = (): void => {
      window.focus();
      notification.close();
      if (taskId) for (const listener of tapListeners) listener(taskId);
    };
    return true;
  } catch {
    // Chrome on Android allows notifications only from a service worker.
    return false;
  }
}

export function onNotificationTap(listener: (taskId: string) => void): () => void {
  tapListeners.add(listener);
  return () => void tapListeners.delete(listener);
}
