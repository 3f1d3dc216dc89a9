export const hobbies = {
  pickerTitle: 'What are you into?',
  pickerSubtitle: 'Pick up to {{limit}}. Your feed starts here.',
  editTitle: 'Your hobbies',
  searchLabel: 'Search {{total}} hobbies',
  noResultsTitle: 'No hobby by that name',
  noResultsMessage: 'Try a shorter word, or the closest thing to it.',
  selectedCount: '{{total}} selected',
  emptySelectionHint: 'Pick at least one',
  selectionHint: 'Change them any time',
  selectedTab: 'Yours',
  limitReached: 'That’s {{limit}} already. Remove one to add another.',
  offline: 'You’re offline. Connect to save your hobbies.',
} as const;
