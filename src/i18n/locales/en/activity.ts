export const activity = {
  title: 'Activity',
  unread: 'New',
  types: {
    like: 'liked your post',
    comment: 'commented on your post',
    reply: 'replied to your comment',
    thread_reply: 'replied to your thread',
    mention: 'mentioned you',
    follow: 'started following you',
  },
  groupedLikes_one: 'and {{count, number}} other liked your post',
  groupedLikes_other: 'and {{count, number}} others liked your post',
  emptyTitle: 'Nothing new yet',
  emptyMessage: 'Likes, comments, mentions and new followers will show up here.',
  promptTitle: 'Don’t miss a reply',
  promptMessage: 'Get a notification when someone responds to you.',
  promptAction: 'Turn on',
} as const;
