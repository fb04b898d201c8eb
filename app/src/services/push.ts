export interface PushMessage {
  /** The id of the notification on the server. */
  id: string;
  title: string;
  body: string;
  /** The path of the screen that it is about. */
  link: string;
}

type Unsubscribe = () => void;

export interface PushService {
  /** Starts delivery for the signed-in account. The result stops it. */
  register(): Unsubscribe;
  /** A message arrived while the app was open. */
  onMessage(handler: (message: PushMessage) => void): Unsubscribe;
  /** The person tapped a notification, including the one that started the app. */
  onOpen(handler: (message: PushMessage) => void): Unsubscribe;
}
