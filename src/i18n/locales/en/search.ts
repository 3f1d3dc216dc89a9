export const search = {
  title: 'Search',
  fieldLabel: 'Search Bobbin',
  segmentsLabel: 'Search for',
  segments: {users: 'Users', hashtags: 'Hashtags', channels: 'Channels', products: 'Products'},
  startTitle: 'Find your people',
  startMessage: 'Search by name, @handle, #hashtag, topic or product.',
  recent: 'Recent',
  clearRecent: 'Clear',
  noResultsTitle: 'No results',
  noResultsMessage: 'Check the spelling, or explore one of these hobbies.',
  offline: 'You’re offline. Connect to search.',
} as const;
