export interface Reminder {
  /** Unique within its source. */
  id: string;
  /** When to remind, as an ISO instant. */
  at: string;
  title: string;
  body: string;
  /** The page that a tap opens, such as `/w/<workspaceId>/tasks/<id>`. */
  link: string;
  /** How long the app goes on showing it to someone who missed it. An hour, unless given. */
  until?: string;
}

/** `unsupported` is a browser, which can't wake a closed page at a set time. */
export type Permission = 'granted' | 'denied' | 'unasked' | 'unsupported';

/** The device's own notifications. */
export interface Notifier {
  permission(): Promise<Permission>;
  askPermission(channelName: string): Promise<Permission>;
  /** Makes these the only pending notifications. */
  schedule(reminders: Reminder[], channelName: string): Promise<void>;
  /** Removes what is pending and what is already showing. */
  erase(): Promise<void>;
  /** Also reports the tap that started the app. Returns how to stop listening. */
  onTap(open: (link: string) => void): () => void;
}
