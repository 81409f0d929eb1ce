/** `path` is the URL path of the screen that the notification opens. */
export type PushContent = { title: string; body: string; path: string };

/** `received` arrives while the app is open; `opened` follows a tap on a system notification. */
export type PushMessage = ({ type: "received" } & PushContent) | { type: "opened"; path: string };

export type PushMessageHandler = (message: PushMessage) => void;

export type PushGateway = {
  /** Starts delivering the reminders of `userId` to this device. Returns a function that stops it. */
  register: (userId: string) => () => void;
  /** Returns a function that removes `handler`. */
  onMessage: (handler: PushMessageHandler) => () => void;
};

export type LocalNotification = PushContent & { id: string; notifyAtMs: number };

/** `inexact`: Android shows notifications but may delay them. */
export type NotificationPermission = "granted" | "inexact" | "undetermined" | "denied";

/** The platform's notification system. */
export type SystemNotifications = {
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<unknown>;
  /** How many notifications the system can hold for later. */
  maxPendingCount: number;
  listPendingIds: () => Promise<string[]>;
  /** Shows `notification` after `delayMs`, or at once if that is not positive. */
  scheduleNotification: (notification: LocalNotification, delayMs: number) => Promise<void>;
  cancelNotification: (id: string) => Promise<void>;
  /** Removes pending and displayed notifications. */
  clearNotifications: () => Promise<void>;
  onMessage: PushGateway["onMessage"];
};
