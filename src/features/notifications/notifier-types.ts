export type ActivityNotification = { activityId: string; title: string; body: string };

/** `requestable` can be granted in a prompt. `blocked` can be changed only in the system settings. */
export type NotificationAccess = 'granted' | 'requestable' | 'blocked' | 'unsupported';

export type Notifier = {
  getAccess(): Promise<NotificationAccess>;
  requestAccess(): Promise<NotificationAccess>;
  showNotification(notification: ActivityNotification): Promise<void>;
  dismissNotifications(): Promise<void>;
  /** Returns the function that unsubscribes. */
  subscribeToTaps(onTap: (activityId: string) => void): () => void;
};
