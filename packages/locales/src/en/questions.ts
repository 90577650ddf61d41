export const questions = {
  title: 'Questions',
  question: 'Question',
  answered: 'Answered',
  answerTo: 'Answer to {{name, isolate}}',
  seeAnswer: 'See the answer',
  meToo: 'Me too',
  voteCount_one: 'One more student asks this',
  voteCount_other: '{{count}} more students ask this',
  openCount_one: '1 question',
  openCount_other: '{{count}} questions',
  mark: 'Mark as a question',
  unmark: 'Remove from questions',
  markAnswer: 'Mark as the answer',
  reopen: 'Reopen the question',
  tabs: {
    open: {
      title: 'Open',
      empty: 'No open questions',
      emptyHint: 'Students press and hold their own message, then choose “Mark as a question”.',
    },
    answered: {
      title: 'Answered',
      empty: 'No answered questions yet',
      emptyHint: 'Press and hold a reply to a question, then choose “Mark as the answer”.',
    },
  },
};
