export const profile = {
  title: 'Profile',
  language: 'Language',
  signOut: 'Sign out',
  signOutTitle: 'Sign out of Halaqa?',
  signOutMessage: 'Your saved rooms and files are removed from this device.',
  unsentWarning_one: 'One item has not been sent yet and will be lost.',
  unsentWarning_other: '{{count}} items have not been sent yet and will be lost.',
};
