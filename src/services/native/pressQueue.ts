import type {NotificationTarget, Notifier} from '../types';

interface PressQueue {
  add(notificationId: string, target: NotificationTarget): void;
  listen: Notifier['onPress'];
}

/** The press that starts the app can be reported twice, and before anything listens for it. */
export function createPressQueue(): PressQueue {
  const listeners = new Set<(target: NotificationTarget) => void>();
  let lastId: string | undefined;
  let waiting: NotificationTarget | undefined;

  const deliver = (target: NotificationTarget) => {
    waiting = listeners.size === 0 ? target : undefined;
    listeners.forEach(listener => listener(target));
  };

  return {
    add(notificationId, target) {
      if (notificationId !== lastId) {
        lastId = notificationId;
        deliver(target);
      }
    },
    listen(listener) {
      listeners.add(listener);
      if (waiting) {
        deliver(waiting);
      }
      return () => void listeners.delete(listener);
    },
  };
}
