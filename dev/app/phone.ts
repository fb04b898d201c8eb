import type { PushMessage } from '@partiu/app/src/services/push';
import * as Notifications from 'expo-notifications';
import type { Tray } from './pollingPush';

export { phoneServices as device } from '@partiu/app/src/services/device/phoneServices';

// Polling runs while the app is open and shows its own toast, so a banner would say it twice.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: false,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

export const tray: Tray = {
  async show(message) {
    const { granted } = await Notifications.requestPermissionsAsync();
    if (!granted) return;
    await Notifications.scheduleNotificationAsync({
      identifier: message.id,
      content: { title: message.title, body: message.body, data: { message } },
      trigger: null,
    });
  },
  onOpen(handler) {
    const open = (response: Notifications.NotificationResponse | null) => {
      const message = response?.notification.request.content.data?.message;
      if (!message) return;
      Notifications.clearLastNotificationResponse();
      handler(message as PushMessage);
    };
    open(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },
};
