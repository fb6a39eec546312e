/** A local notification. Its text names no provider, condition or amount. */
export type Reminder = {
  /** Stable across rebuilds, such as `appeal:<id>:14`. */
  id: string;
  fireAt: Date;
  title: string;
  body: string;
  /** The in-app path that a tap opens. */
  path: string;
};

export const REMINDER_HOUR = 9;
