export const mail = {
  codes: {
    sign_up: {
      subject: 'Your Halaqa verification code',
      body: 'Enter this code in Halaqa to finish creating your account:',
    },
    password_reset: {
      subject: 'Reset your Halaqa password',
      body: 'Enter this code in Halaqa to choose a new password:',
    },
  },
  codeExpiry: 'The code works for 10 minutes. If you did not ask for it, ignore this message.',
  accountExists: {
    subject: 'You already have a Halaqa account',
    body: 'Someone tried to create a Halaqa account with this address, which already has one. If that was you, sign in instead. Otherwise, ignore this message.',
  },
  ticket: {
    subject: 'Halaqa support: {{category}}',
    sender: 'From {{name, isolate}} ({{role}}), {{email, isolate}}',
    reference: 'Ticket {{id}}',
    largeScreenshot: 'The screenshot is too large to attach. Its storage key is {{storageKey}}.',
  },
};
