export const support = {
  categories: { bug: 'خلل في التطبيق', feedback: 'ملاحظة أو اقتراح' },
};
