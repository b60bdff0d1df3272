// expo-notifications with the system behind it, after its source: NotificationsEmitter.ts,
// mapNotificationResponse.ts, and on Android ExpoHandlingDelegate.kt and NotificationSerializer.java.
import type {
  NotificationAction,
  NotificationHandler,
  NotificationRequestInput,
} from 'expo-notifications';
import { Platform } from 'react-native';
import { phone, runTask, setAppState } from './phone';

type Request = NotificationRequestInput & { identifier: string };
type Shown = { date: number; request: Request };
type Response = { actionIdentifier: string; notification: Shown };

function createTray() {
  return {
    permission: 'granted' as 'granted' | 'undetermined' | 'denied',
    /** What the user will answer to the system's prompt. */
    willAllow: true,
    categories: new Map<string, NotificationAction[]>(),
    channels: new Set<string>(),
    scheduled: new Map<string, Request>(),
    shown: new Map<string, Shown>(),
    /** Everything that was ever presented. */
    history: [] as Request[],
    task: undefined as string | undefined,
    lastResponse: null as Response | null,
    listeners: new Set<(response: Response) => void>(),
    handler: null as NotificationHandler | null,
  };
}

export const tray = ((globalThis as { testTray?: ReturnType<typeof createTray> }).testTray ??=
  createTray());

export const DEFAULT_ACTION_IDENTIFIER = 'expo.modules.notifications.actions.DEFAULT';
export const AndroidImportance = { HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

async function present(request: Request) {
  if (tray.permission !== 'granted') return;
  const notification = { date: Date.now(), request };
  // In the foreground, nothing shows unless a handler asks for it.
  if (
    phone.appState === 'active' &&
    !(await tray.handler?.handleNotification(notification as never))?.shouldShowList
  )
    return;
  tray.shown.set(request.identifier, notification);
  tray.history.push(request);
}

const permissions = () => ({
  status: tray.permission,
  granted: tray.permission === 'granted',
  canAskAgain: tray.permission !== 'denied',
});

export const getPermissionsAsync = async () => permissions();
export async function requestPermissionsAsync() {
  const canPrompt = Platform.OS === 'ios' || tray.channels.size > 0;
  if (tray.permission === 'undetermined' && canPrompt)
    tray.permission = tray.willAllow ? 'granted' : 'denied';
  return permissions();
}
export const setNotificationChannelAsync = async (id: string) => void tray.channels.add(id);
export async function setNotificationCategoryAsync(id: string, actions: NotificationAction[]) {
  if (/[:-]/.test(id)) throw new Error('A category id may hold neither ":" nor "-"');
  tray.categories.set(id, actions);
}
export async function registerTaskAsync(name: string) {
  if (!phone.process.tasks.has(name)) throw new Error(`Task ${name} is not defined`);
  tray.task = name;
  phone.registeredTasks.add(name);
}
export async function scheduleNotificationAsync(input: Request) {
  const request: Request = JSON.parse(JSON.stringify(input));
  if (!request.trigger || !('date' in request.trigger)) await present(request);
  else if (Platform.OS === 'android' || tray.scheduled.size < 64)
    tray.scheduled.set(request.identifier, request);
  return request.identifier;
}
export const getAllScheduledNotificationsAsync = async () => [...tray.scheduled.values()];
export const getPresentedNotificationsAsync = async () => [...tray.shown.values()];
export const cancelScheduledNotificationAsync = async (id: string) =>
  void tray.scheduled.delete(id);
export const cancelAllScheduledNotificationsAsync = async () => tray.scheduled.clear();
export const dismissNotificationAsync = async (id: string) => void tray.shown.delete(id);
export const dismissAllNotificationsAsync = async () => tray.shown.clear();
export const getLastNotificationResponse = () => tray.lastResponse;
export const clearLastNotificationResponse = () => void (tray.lastResponse = null);
export const setNotificationHandler = (handler: NotificationHandler) =>
  void (tray.handler = handler);
export function addNotificationResponseReceivedListener(listener: (response: Response) => void) {
  tray.listeners.add(listener);
  return { remove: () => tray.listeners.delete(listener) };
}

/** The time of every armed notification comes. */
export async function fireScheduled() {
  const due = [...tray.scheduled.values()];
  tray.scheduled.clear();
  for (const request of due) await present(request);
}

/** Presses a button, or without one the notification itself. `launch` starts a closed app. */
export async function press(identifier: string, buttonTitle?: string, launch?: () => unknown) {
  const notification = tray.shown.get(identifier)!;
  const { data, ...content } = notification.request.content;
  const action = tray.categories
    .get(content.categoryIdentifier ?? '')
    ?.find((each) => each.buttonTitle === buttonTitle);
  if (buttonTitle && !action) throw new Error(`The notification has no button "${buttonTitle}"`);
  const response = {
    actionIdentifier: action?.identifier ?? DEFAULT_ACTION_IDENTIFIER,
    notification,
  };
  const opensApp = action?.options?.opensAppToForeground ?? true;
  const runsTask = Platform.OS === 'android' && action && phone.appState !== 'active';

  if (Platform.OS === 'ios' || !action) tray.shown.delete(identifier);
  if (launch && Platform.OS === 'ios' && !opensApp) return;
  if (opensApp) setAppState('active');
  tray.lastResponse = response;
  tray.listeners.forEach((listener) => listener(response));
  launch?.();
  if (runsTask) {
    const request = {
      ...notification.request,
      content: { ...content, dataString: JSON.stringify(data) },
    };
    await runTask(tray.task!, { ...response, notification: { ...notification, request } });
  }
}
