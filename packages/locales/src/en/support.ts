export const support = {
  categories: { bug: 'Something is not working', feedback: 'Feedback or an idea' },
};
