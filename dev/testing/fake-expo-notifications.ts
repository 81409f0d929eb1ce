// Replaces the native module in component tests.

type Request = { identifier: string; content: { title: string; body: string }; trigger: { date?: number } };
type Response = { notification: { request: Request } };

const responseListeners = new Set<(response: Response) => void>();
let lastResponse: Response | null = null;

export const fakeNotificationCenter = {
  isGranted: true,
  isExactAlarmGranted: true,
  pendingById: new Map<string, Request>(),
  displayed: [] as Request[],
  tapNotification(request: Request): void {
    lastResponse = { notification: { request } };
    for (const listener of responseListeners) listener({ notification: { request } });
  },
};

export const fakeExpoNotifications = {
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: "date" },
  setNotificationHandler: (): void => {},
  setNotificationChannelAsync: async (): Promise<null> => null,
  getPermissionsAsync: async (): Promise<object> => ({ granted: fakeNotificationCenter.isGranted, canAskAgain: false }),
  getExactAlarmPermissionsAsync: async (): Promise<object> => ({ granted: fakeNotificationCenter.isExactAlarmGranted }),
  getAllScheduledNotificationsAsync: async (): Promise<Request[]> => [...fakeNotificationCenter.pendingById.values()],
  async scheduleNotificationAsync(request: Request): Promise<void> {
    if (request.trigger.date) fakeNotificationCenter.pendingById.set(request.identifier, request);
    else fakeNotificationCenter.displayed.push(request);
  },
  cancelScheduledNotificationAsync: async (id: string): Promise<boolean> =>
    fakeNotificationCenter.pendingById.delete(id),
  cancelAllScheduledNotificationsAsync: async (): Promise<void> => fakeNotificationCenter.pendingById.clear(),
  dismissAllNotificationsAsync: async (): Promise<Request[]> => fakeNotificationCenter.displayed.splice(0),
  getLastNotificationResponse: (): Response | null => lastResponse,
  clearLastNotificationResponse: (): null => (lastResponse = null),
  addNotificationReceivedListener: (): object => ({ remove: () => {} }),
  addNotificationResponseReceivedListener(listener: (response: Response) => void): object {
    responseListeners.add(listener);
    return { remove: () => responseListeners.delete(listener) };
  },
};
