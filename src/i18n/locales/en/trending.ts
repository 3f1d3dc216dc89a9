export const trending = {
  title: 'Trending',
  risingHobbies: 'Rising today',
  activeHobbies: 'Most active this week',
  risingHashtags: 'Hashtags, last 24 hours',
  activeHashtags: 'Most used hashtags this week',
  growth: '{{ratio, number(maximumFractionDigits: 1)}}× usual',
  creators: 'Makers in your hobbies',
  emptyTitle: 'A quiet week so far',
  emptyMessage: 'Share what you’re working on and start something.',
  emptyHashtagMessage: 'Add {{name}} to a caption and it will show up here.',
} as const;
