export const common = {
  appName: 'Halaqa',
  back: 'Back',
  cancel: 'Cancel',
  clear: 'Clear',
  close: 'Close',
  continue: 'Continue',
  copied: 'Copied',
  discard: 'Discard',
  discardTitle: 'Discard your changes?',
  discardMessage: 'What you entered on this screen has not been saved.',
  hideTyped: 'Hide what you typed',
  showTyped: 'Show what you typed',
  loadFailed: 'Could not load this',
  loading: 'Loading',
  retry: 'Retry',
  save: 'Save',
  showMore: 'Show more',
};

export const roles = { student: 'Student', teacher: 'Teacher' };

export const time = {
  today: 'Today',
  tomorrow: 'Tomorrow',
  yesterday: 'Yesterday',
  dayAndTime: '{{day}}, {{time}}',
  withZone: '{{time}} ({{zone}})',
};

export const size = {
  kilobytes: '{{value}} KB',
  megabytes: '{{value}} MB',
  gigabytes: '{{value}} GB',
};
