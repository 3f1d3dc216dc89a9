export const collections = {
  title: 'Collections',
  screenTitle: 'Collection',
  summary_one: '{{count, number}} post · Picked by Bobbin',
  summary_other: '{{count, number}} posts · Picked by Bobbin',
  emptyMessage: 'This collection is still being put together.',

  addPost: 'Add to a collection',
  noneTitle: 'No collections yet',
  noneMessage: 'Start one with this post.',
  create: 'New collection',
  options: 'Collection options',
  edit: 'Edit collection',
  titleLabel: 'Title',
  descriptionLabel: 'Description',
  delete: 'Delete collection',
  deleteTitle: 'Delete this collection?',
  deleteMessage: 'Its posts will stay on Bobbin.',
} as const;
