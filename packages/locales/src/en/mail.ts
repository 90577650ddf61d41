export const mail = {
  signUpCode: {
    subject: 'Your Halaqa verification code',
    body: 'Enter this code in Halaqa to finish creating your account:',
  },
  codeExpiry: 'The code works for ten minutes. If you did not ask for it, ignore this message.',
  accountExists: {
    subject: 'You already have a Halaqa account',
    body: 'Someone tried to create a Halaqa account with this address, which already has one. If that was you, sign in instead. Otherwise, ignore this message.',
  },
};
