export const files = {
  download: 'Download {{name}}',
  remove: 'Remove {{name}}',
  uploading: 'Uploading',
  downloading: 'Downloading',
  waitingToDownload: 'Waiting for the server…',
  cancelDownload: 'Cancel download',
  empty: '{{name, isolate}} is empty.',
  tooLarge: '{{name, isolate}} is {{size}}. A file can be up to {{limit}}.',
};
