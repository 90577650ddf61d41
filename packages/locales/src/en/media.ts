export const media = {
  photo: 'Photo',
  gif: 'GIF',
  voiceNote: 'Voice note',
  viewPhoto: 'View the photo',
  viewGif: 'View the GIF',
  gifBadge: 'GIF · {{size}}',
  play: 'Play {{name}}',
  pause: 'Pause {{name}}',
  position: 'Playback position',
  received: '{{received}} of {{size}}',
  playbackFailed: 'Could not play this. Press play to try again.',
  videoFailed: 'Could not play this video. Try again, or download it for another app.',
};
