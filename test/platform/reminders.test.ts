import {DAY_MS} from '@domain/days';
import {describeRemindersContract} from '../contracts/reminders';
import {resourceExists} from '../native/support/androidProject';
import {installNotifeePhone} from './support/notifeePhone';
import {SYSTEMS, settle, type System} from './support/system';

function launch(system: System, androidApi?: number) {
  jest.resetModules();
  const phone = installNotifeePhone(system, androidApi);
  const reminders = require('@platform/reminders').createNotifeeReminders();
  phone.setPermission('granted');
  const schedule = () =>
    reminders.schedule('a', 'd7', Date.now() + DAY_MS, {
      title: 'Title',
      body: 'Body',
    });
  return {
    ...phone,
    reminders,
    schedule,
    notifee: require('@notifee/react-native'),
  };
}

describe.each(SYSTEMS)('on %s', system => {
  describeRemindersContract('notifee', () => launch(system));

  it('tells a tap that comes in the background once', async () => {
    const phone = launch(system);
    const listener = jest.fn();
    phone.reminders.onTap(listener);
    phone.state.isInFront = false;
    await phone.deliver(await phone.schedule());
    await phone.tap('a:d7');

    expect(listener.mock.calls).toEqual([['a']]);
  });

  it('leaves a delivered reminder on show until all are cancelled', async () => {
    const phone = launch(system);
    await phone.deliver(await phone.schedule());

    await phone.reminders.cancel('a:d7');
    expect(phone.shown.size).toBe(1);
    await phone.reminders.cancelAll();
    expect(phone.shown.size).toBe(0);
  });
});

describe('on ios', () => {
  it('sounds, and shows while the app is open', async () => {
    const phone = launch('ios');
    const {notification} = phone.triggers.get(await phone.schedule());

    expect(notification.ios).toMatchObject({
      sound: 'default',
      foregroundPresentationOptions: {banner: true, list: true, sound: true},
    });
  });

  it.each(['notAsked', 'denied'])(
    'knows %s for what it is',
    async permission => {
      const phone = launch('ios');
      phone.setPermission(permission);

      expect(await phone.reminders.permission()).toBe(permission);
    },
  );
});

describe('on android', () => {
  it('sounds, stays private, opens the app, and wakes the phone without an exact alarm', async () => {
    const phone = launch('android');
    const {AlarmType, AndroidImportance, AndroidVisibility} = phone.notifee;
    const {notification, trigger} = phone.triggers.get(await phone.schedule());
    const alert = {
      sound: 'default',
      importance: AndroidImportance.HIGH,
      visibility: AndroidVisibility.PRIVATE,
    };

    expect(phone.channels.get(notification.android.channelId)).toMatchObject(
      alert,
    );
    expect(notification.android).toMatchObject({
      ...alert,
      pressAction: {id: 'default', launchActivity: 'default'},
    });
    expect(resourceExists(`@drawable/${notification.android.smallIcon}`)).toBe(
      true,
    );
    expect(trigger.alarmManager).toEqual({
      type: AlarmType.SET_AND_ALLOW_WHILE_IDLE,
    });
  });

  it.each([
    [32, 'denied'],
    [33, 'unclear'],
  ])(
    'at API %d calls notifications that are off %s',
    async (api, permission) => {
      const phone = launch('android', api);
      phone.setPermission('denied');

      expect(await phone.reminders.permission()).toBe(permission);
    },
  );

  it('counts a blocked channel as denied', async () => {
    const phone = launch('android');
    await phone.schedule();
    phone.state.isChannelBlocked = true;

    expect(await phone.reminders.permission()).toBe('denied');
    expect(await phone.reminders.requestPermission()).toBe('denied');
    expect(await phone.schedule()).toBeNull();
  });

  it('ends its background task only when every listener has, failed or not', async () => {
    const phone = launch('android');
    const steps = [];
    phone.state.isInFront = false;
    phone.reminders.onDelivered(() => Promise.reject(new Error('Disk full')));
    phone.reminders.onDelivered(() =>
      settle().then(() => steps.push('refilled')),
    );
    await phone.deliver(await phone.schedule());
    steps.push('task ended');

    expect(steps).toEqual(['refilled', 'task ended']);
  });

  it.each([false, true])(
    'tells the tap that started the app once (event lost: %s)',
    async eventLost => {
      const phone = launch('android');
      const listener = jest.fn();
      await phone.deliver(await phone.schedule());
      await phone.tap('a:d7', {eventLost});
      phone.reminders.onTap(listener);
      await settle();

      expect(listener.mock.calls).toEqual([['a']]);
    },
  );

  it('does not repeat a tap when the activity is made again', async () => {
    const phone = launch('android');
    const listener = jest.fn();
    const unsubscribe = phone.reminders.onTap(listener);
    await phone.deliver(await phone.schedule());
    await phone.tap('a:d7');
    unsubscribe();
    phone.reminders.onTap(listener);
    await settle();

    expect(listener.mock.calls).toEqual([['a']]);
  });

  it('does not repeat an old tap when reopened from recents', async () => {
    const before = launch('android');
    const {notification} = before.triggers.get(await before.schedule());
    const phone = launch('android');
    const listener = jest.fn();
    phone.reopenFromRecents(notification);
    phone.reminders.onTap(listener);
    await settle();

    expect(listener).not.toHaveBeenCalled();
  });
});
