export const support = {
  title: 'Support',
  category: 'Category',
  categories: { bug: 'Something is not working', feedback: 'Feedback or an idea' },
  message: 'Message',
  messageHint: "Your university's support team sees your real name and e-mail address.",
  addScreenshot: 'Add a screenshot (optional)',
  removeScreenshot: 'Remove the screenshot',
  send: 'Send',
  sent: 'Thank you',
  sentDescription: 'Your message was sent. Any reply goes to {{email, isolate}}.',
};
