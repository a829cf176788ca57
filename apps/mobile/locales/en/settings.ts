export const settings = {
  appearance: 'Appearance',
  theme: 'Theme',
  themes: { dark: 'Dark', light: 'Light', system: 'System' },
  language: 'Language',
  account: 'Account',
  added: 'Added {{when}}',
  lastUsed: 'Last used {{when}}',
  organization: {
    title: 'Organization',
    edit: 'Edit organization',
    none: 'None',
    currencyHint: 'Fixed once a salary, transaction or invoice uses it.',
    weekendHint: 'Days off for everyone without a shift. A change holds from today.',
    prefixHint: 'Goes before the number of each new invoice.',
  },
  members: {
    title: 'Members and roles',
    hint: 'Invite, change roles, remove',
    subtitle: 'Tap to change access',
  },
  backups: {
    title: 'Backups',
    last: 'Last backup',
    none: 'None yet',
    about: 'The server backs up all your data once a day.',
    overdue: 'The daily backup is overdue. Ask whoever runs your server to check it today.',
  },
  passkeys: {
    title: 'Passkeys',
    signIn: 'Sign in with a passkey',
    offer: 'Skip the code next time',
    about: 'A passkey signs you in with your fingerprint, face or screen lock.',
    add: 'Add a passkey',
    added: 'Passkey added',
    notNow: 'Not now',
    unsupported: 'Passkeys cannot be added here. Signing in with a code always works.',
    revoke: 'Remove passkey',
    revokeTitle: 'Remove the passkey {{name}}?',
    revokeMessage: 'It stops working at once. If the device is lost, sign it out too.',
  },
  devices: {
    title: 'Signed-in devices',
    unnamed: 'Unnamed device',
    current: 'This device',
    revoke: 'Sign out device',
    revokeTitle: 'Sign out {{name}}?',
    revokeMessage: 'It loses access at once. If it is lost, remove its passkey too.',
  },
  deleteOrganization: {
    label: 'Delete organization',
    title: 'Delete {{name}}?',
    message:
      'All its tasks, attendance, leave, payroll and books are erased for good. You must be its only member.',
    prompt: 'Type its name to confirm',
  },
  deleteAccount: {
    label: 'Delete account',
    title: 'Delete your account?',
    message:
      'Your personal tasks, passkeys, contact details and photo are erased for good, and you leave every organization. Organizations keep your name and your work records.',
  },
  notices: {
    backup_overdue:
      'Your data has not been backed up since {{backupAt}}. Ask whoever runs your server to check it.',
    backup_never_made:
      'The daily backup of your data is not working. Ask whoever runs your server to check it.',
  },
  fields: {
    weekend: 'Weekend',
    invoicePrefix: 'Invoice prefix',
  },
  values: {
    weekend: {
      0: 'Sunday',
      1: 'Monday',
      2: 'Tuesday',
      3: 'Wednesday',
      4: 'Thursday',
      5: 'Friday',
      6: 'Saturday',
    },
  },
  invalid: {
    no_working_day: 'Leave at least one working day.',
    not_a_prefix: 'Use letters, digits or # / . _ - and do not end with a digit.',
  },
  errors: {
    currency_in_use: 'Records in {{currency}} exist, so the local currency is fixed.',
    has_members: 'Remove the other members first, or transfer ownership.',
    owns_organization: 'You own {{orgName}}. Transfer its ownership or delete it first.',
    passkey_refused: 'That passkey was not accepted. Try again, or use a code.',
    passkey_needs_biometrics:
      'Passkeys need Face ID or Touch ID on this iPhone. Set one up, or sign in with a code.',
    passkey_not_used: 'No passkey was used. Try again, or sign in with a code.',
    passkey_not_made: 'No passkey was added. This device may have one already, or no screen lock.',
    too_many_passkeys: 'An account holds {{most}} passkeys. Remove one first.',
  },
} as const;
