export const files = {
  download: 'Download {{name}}',
  open: 'Open {{name}}',
  share: 'Share {{name}}',
  cancelUpload: 'Cancel upload',
  uploadAgain: 'Upload again',
  remove: 'Remove {{name}}',
  uploading: 'Uploading',
  notUploaded: 'Not uploaded',
  downloading: 'Downloading',
  waitingToDownload: 'Waiting for the server…',
  cancelDownload: 'Cancel download',
  empty: '{{name, isolate}} is empty.',
  tooLarge: '{{name, isolate}} is {{size}}. A file can be up to {{limit}}.',
  tooManyPhotos: 'Too many photos: {{limit}} of {{total}} added.',
  openSettings: 'Open settings',
  browserPermissionSteps:
    'Press the icon beside the address in your browser, allow it for this site, then try again.',
  permissionTitles: {
    camera: 'Allow the camera',
    photos: 'Allow access to photos',
    microphone: 'Allow the microphone',
  },
  permissionReasons: {
    camera: 'Halaqa needs the camera to take a photo, and access is turned off.',
    photos: 'Halaqa needs access to the photos that you choose, and it is turned off.',
    microphone: 'Halaqa needs the microphone to record a voice note, and access is turned off.',
  },
};
