export const search = {
  title: 'Search',
  fieldLabel: 'Search Bobbin',
  segmentsLabel: 'Search for',
  segments: {users: 'Users', hashtags: 'Hashtags'},
  startTitle: 'Find your people',
  startMessage: 'Search by name, @handle or #hashtag.',
  recent: 'Recent',
  clearRecent: 'Clear',
  noResultsTitle: 'No results',
  noResultsMessage: 'Check the spelling, or explore one of these hobbies.',
  offline: 'You’re offline. Connect to search.',
} as const;
