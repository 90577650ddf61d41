export const messageSearch = {
  title: 'Search',
  label: 'Search this room',
  start: 'Find a message or a file',
  startHint: 'Type a word, or part of one, from its text or name.',
  empty: 'Nothing found',
  emptyHint: 'Try fewer words, or a shorter part of one.',
};

export const sharedFiles = {
  title: 'Files',
  kinds: { documents: 'Documents', photos: 'Photos', audio: 'Audio' },
  details: '{{name, isolate}} · {{size}} · {{time}}',
  empty: 'Nothing shared yet',
  emptyHint: 'What members attach in the chat is collected here.',
};
