export const reminders = {
  channel: 'Reminders',
  open: 'Reminder: {{title}}',
  dismiss: 'Dismiss reminder',
  more: '{{number}} more',
  due: 'Due {{time}}',
  dueIn: 'Due {{time}} · {{workspace}}',
  denied: 'Notifications are off, so reminders show only inside the app.',
  unsupported:
    'In a browser, reminders show only while the app is open. For alerts, allow notifications in the phone app’s settings.',
  openSettings: 'Open settings',
} as const;
