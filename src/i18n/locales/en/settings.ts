export const settings = {
  preferences: 'Preferences',
  account: 'Account',
  help: 'Help and legal',
  language: 'Language',
  notifications: 'Notifications',
  notificationCategories: {
    messages: 'Messages',
    comments: 'Comments and replies',
    mentions: 'Mentions',
    likes: 'Likes',
    follows: 'New followers',
    orders: 'Orders',
    reviews: 'Reviews',
    tokens: 'Tokens received',
    library: 'Library updates',
    projects: 'Projects you follow',
  },
  notificationsHint:
    'Everything still shows in your Inbox, and we always email you about orders and your account.',
  notificationsOffTitle: 'Off on this device',
  notificationsOffMessage: 'You’ll only see badges inside Bobbin.',
  changeEmail: 'Change email',
  changeEmailMessage:
    'You sign in as {{email}}. We’ll send a code to the new address to check that it’s yours.',
  newEmailLabel: 'New email address',
  requestCode: 'Email me a code',
  support: 'Contact support',
  supportMessage: 'Write to us at {{email}}, from the address that you sign in with.',
  writeEmail: 'Write an email',
} as const;

export const devices = {
  title: 'Signed-in devices',
  hint: 'Every phone and browser that you sign in on shows here. If you don’t recognise one, sign it out.',
  current: 'This device',
  signedIn: 'Since {{time}}',
  signOutTitle: 'Sign out on {{name}}?',
  signOutOthers: 'Sign out everywhere else',
  signOutOthersTitle: 'Sign out on all other devices?',
  signOutMessage: 'Signing in there again will take a new code from your email.',
} as const;

export const dataExport = {
  title: 'Download your data',
  heading: 'Everything you’ve made here',
  message:
    'Get a ZIP file with your profile, posts, photos, videos, messages, orders and everything else that we store about you.',
  offline: 'You’re offline. Connect to get your data.',
  request: 'Prepare my data',
  requestAgain: 'Prepare a newer copy',
  preparingTitle: 'We’re gathering it',
  preparingMessage: 'You can leave this screen. We’ll email you when it’s ready.',
  failedTitle: 'We couldn’t prepare it',
  readyTitle: 'Your data is ready',
  readyMessage: '{{size}} · Available until {{date}}',
  download: 'Download',
} as const;

export const deletion = {
  title: 'Delete account',
  heading: 'Before you go',
  personalTitle: 'For your account',
  lostTokens_one: 'You’ll lose {{count, number}} token.',
  lostTokens_other: 'You’ll lose {{count, number}} tokens.',
  lostLibraryItems_one: 'You’ll lose {{count, number}} item in your library.',
  lostLibraryItems_other: 'You’ll lose {{count, number}} items in your library.',
  refundedOrders_one: 'We’ll refund {{count, number}} unshipped order.',
  refundedOrders_other: 'We’ll refund {{count, number}} unshipped orders.',
  finalPayout: 'We’ll pay out your {{amount}}.',
  unpayableEarnings: 'We can’t pay out your {{amount}} at the moment. Contact support first.',
  postsLabel: 'Your posts, threads, comments and reviews',
  posts: {
    keep: {label: 'Keep their text', hint: 'It stays for others to read, without your name.'},
    delete: {label: 'Delete them', hint: 'Only the stars of your reviews stay.'},
  },
  submit: 'Delete my account',
  done: 'Your account has been deleted.',
} as const;
