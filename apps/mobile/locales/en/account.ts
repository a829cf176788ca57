export const account = {
  codeHint: 'Look for our mail at {{email}}.',
  codeAskedAgain: 'Look in your mail, and use the newest code.',
  noMail:
    'No mail? Look in your junk folder. After many requests no new code is sent, and the newest one still works. If you are new here, ask your manager for an invite.',
  invalid: {
    not_a_code: 'A code has 6 digits, or 20 if it is a long one.',
    unknown_currency: 'No currency has that code. The Iraqi dinar is IQD.',
  },
  errors: {
    wrong_code: 'That code is wrong or no longer works. Ask for a new one.',
    not_invited: 'This server is private. Ask your manager for an invite.',
    too_many_invites:
      'The invite is saved, but not mailed: too many have gone out today. Send it again tomorrow.',
    too_many_sockets: 'The app is open in too many places. Close some tabs or devices.',
    too_many_organizations: 'You can own {{most}} organizations. Transfer or delete one first.',
    daily_limit:
      'Your account has saved its {{megabytes}} MB for today. The rest waits until tomorrow.',
  },
};
