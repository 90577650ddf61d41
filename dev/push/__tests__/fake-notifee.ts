/** Notifee with its real enums and validators, and an in-memory system in place of native code. */
import * as notificationTypes from '@notifee/react-native/src/types/Notification';
import * as androidTypes from '@notifee/react-native/src/types/NotificationAndroid';
import * as triggerTypes from '@notifee/react-native/src/types/Trigger';
import validateAndroidChannel from '@notifee/react-native/src/validators/validateAndroidChannel';
import validateNotification from '@notifee/react-native/src/validators/validateNotification';
import validateTrigger from '@notifee/react-native/src/validators/validateTrigger';

export const system = {};

export function resetSystem() {
  Object.assign(system, {
    authorizationStatus: notificationTypes.AuthorizationStatus.AUTHORIZED,
    channels: [],
    displayed: new Map(),
    scheduled: new Map(),
    initialNotification: null,
  });
}

const getSettings = async () => ({ authorizationStatus: system.authorizationStatus });

export const notifeeModule = {
  ...notificationTypes,
  ...androidTypes,
  ...triggerTypes,
  default: {
    getNotificationSettings: getSettings,
    requestPermission: getSettings,
    createChannels: async channels => void (system.channels = channels.map(validateAndroidChannel)),
    async displayNotification(notification) {
      system.displayed.set(notification.id, validateNotification(notification));
    },
    getDisplayedNotifications: async () => [...system.displayed.keys()].map(id => ({ id })),
    cancelDisplayedNotification: async id => void system.displayed.delete(id),
    async createTriggerNotification(notification, trigger) {
      system.scheduled.set(notification.id, {
        ...validateNotification(notification),
        ...validateTrigger(trigger),
      });
    },
    getTriggerNotificationIds: async () => [...system.scheduled.keys()],
    cancelTriggerNotification: async id => void system.scheduled.delete(id),
    getInitialNotification: async () => system.initialNotification,
    onForegroundEvent: listener => void (system.emitForegroundEvent = listener),
    onBackgroundEvent: listener => void (system.emitBackgroundEvent = listener),
  },
};
