import {runAs, settle, type System} from './system';

const EVENT = 'app.notifee.notification-event';
const [PRESS, DELIVERED, TRIGGER_CREATED] = [1, 3, 7];
const FIRST_EXACT_ALARM_TYPE = 2;
const IOS_LIMIT = 64;
const ANDROID_LIMIT = 500;

const fromHtml = (html: string) =>
  html
    .replace(/<[^>]*>/g, '')
    .replaceAll('&lt;', '<')
    .replaceAll('&amp;', '&');

/**
 * Stands in for notifee's native half, as its published source behaves, so that
 * its own JavaScript and validators run. Install it before notifee is loaded.
 */
export function installNotifeePhone(system: System, androidApi = 36) {
  runAs(system, androidApi);
  const {
    AppRegistry,
    DeviceEventEmitter,
    NativeModules,
  } = require('react-native');
  const isAndroid = system === 'android';
  const headlessTasks = new Map();
  const triggers = new Map();
  const shown = new Map();
  const channels = new Map();
  const state = {
    permission: 'notAsked',
    isChannelBlocked: false,
    isInFront: true,
  };
  // Android deletes a cancelled trigger's row later, on another thread.
  const lateDeletes: string[] = [];
  const finishDeletes = () =>
    lateDeletes.splice(0).forEach(id => triggers.delete(id));
  let unreadPress = null;
  let activityIntent = null;

  async function emit(type: number, detail) {
    if (isAndroid && !state.isInFront) {
      await headlessTasks.get(EVENT)()({type, detail});
    } else {
      DeviceEventEmitter.emit(state.isInFront ? EVENT : `${EVENT}-background`, {
        type,
        detail,
      });
    }
  }

  const settings = async () => ({
    authorizationStatus: {granted: 1, denied: 0, notAsked: isAndroid ? 0 : -1}[
      state.permission
    ],
  });

  jest
    .spyOn(AppRegistry, 'registerHeadlessTask')
    .mockImplementation((key, task) => headlessTasks.set(key, task));

  NativeModules.NotifeeApiModule = {
    ANDROID_API_LEVEL: androidApi,
    addListener() {},
    removeListeners() {},
    getNotificationSettings: settings,
    requestPermission() {
      state.permission = state.permission === 'denied' ? 'denied' : 'granted';
      return settings();
    },
    openNotificationSettings: jest.fn(async () => {}),
    isChannelBlocked: async id => state.isChannelBlocked && channels.has(id),
    createChannel: async channel => channels.set(channel.id, channel),
    async createTriggerNotification(notification, trigger) {
      const others = triggers.size - Number(triggers.has(notification.id));
      if (isAndroid && others >= ANDROID_LIMIT) {
        throw new Error('Maximum limit of concurrent alarms 500 reached');
      }
      const isDropped = isAndroid
        ? trigger.alarmManager?.type >= FIRST_EXACT_ALARM_TYPE
        : others >= IOS_LIMIT;
      if (!isDropped) {
        triggers.set(notification.id, {notification, trigger});
      }
      finishDeletes();
      await emit(TRIGGER_CREATED, {notification});
    },
    async getTriggerNotificationIds() {
      const ids = [...triggers.keys()];
      finishDeletes();
      return ids;
    },
    cancelTriggerNotification: async id => triggers.delete(id),
    cancelAllNotificationsWithIds: async ids => lateDeletes.push(...ids),
    async cancelAllNotifications() {
      triggers.clear();
      shown.clear();
    },
    async getInitialNotification() {
      const launch = unreadPress ?? activityIntent;
      unreadPress = null;
      return launch;
    },
  };

  const asShown = (text: string) => (isAndroid ? fromHtml(text) : text);

  return {
    state,
    triggers,
    shown,
    channels,
    native: NativeModules.NotifeeApiModule,
    now: Date.now,
    setPermission: permission => (state.permission = permission),
    pending: () =>
      [...triggers.values()].map(({notification, trigger}) => ({
        id: notification.id,
        itemId: notification.data.itemId ?? null,
        fireAt: trigger.timestamp,
        message: {
          title: asShown(notification.title),
          body: asShown(notification.body),
        },
      })),
    async deliver(id: string) {
      const {notification} = triggers.get(id);
      triggers.delete(id);
      if (!isAndroid || channels.has(notification.android.channelId)) {
        shown.set(id, notification);
      }
      if (isAndroid || state.isInFront) {
        await emit(DELIVERED, {notification});
      }
    },
    /** `eventLost` is Android's tap while JavaScript is still starting. */
    async tap(id: string, {eventLost = false} = {}) {
      const press = {notification: shown.get(id), pressAction: {id: 'default'}};
      shown.delete(id);
      if (isAndroid) {
        unreadPress = press;
        activityIntent = {notification: press.notification};
      }
      if (!eventLost) {
        await emit(PRESS, press);
      }
      await settle();
    },
    /** Android after the process has died: the activity comes back with the intent of an old tap. */
    reopenFromRecents: notification => (activityIntent = {notification}),
  };
}
