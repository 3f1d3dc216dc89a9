export const legal = {
  terms: {
    title: 'Terms',
    sections: [
      {
        heading: 'Who can join',
        body: 'You must be 16 or older. Your account is for you alone, and anyone who can read your email can sign in to it, so keep that inbox safe.',
      },
      {
        heading: 'Your work stays yours',
        body: 'You own what you post. You allow Bobbin to store it, resize it and show it to other members until you delete it. Only post what you made or have permission to share.',
      },
      {
        heading: 'Be good company',
        body: 'No harassment, spam, scams, sexual content or anything illegal. We may hide posts and suspend accounts that break these rules.',
      },
      {
        heading: 'Tokens',
        body: 'Tokens unlock downloads and courses, and can be sent to other members. Tokens that you buy can’t be exchanged for money, and tokens that you send can’t be taken back. What you unlock is for your own use.',
      },
      {
        heading: 'Make with care',
        body: 'Advice here comes from fellow hobbyists. Use your own judgement with tools, heat and chemicals.',
      },
    ],
  },
  privacy: {
    title: 'Privacy Policy',
    sections: [
      {
        heading: 'What we keep',
        body: 'Your email address, profile and hobbies, your posts, threads, comments, messages, likes and saved posts, the channels you join, who you follow and block, and the names of the devices you sign in on. We use your IP address briefly to prevent abuse.',
      },
      {
        heading: 'What others see',
        body: 'Members see your name, handle, photo, bio, hobbies, posts, threads, comments, likes, channels and follows. Anyone who has the link to a photo or video that you posted can open it. Your email address, saved posts and blocks are never shown.',
      },
      {
        heading: 'Your photos and videos',
        body: 'We remove location and camera details from every photo and video before anyone sees it, and check it automatically on our own servers. Deleting a post deletes its files.',
      },
      {
        heading: 'Your messages',
        body: 'Messages are shown only to the people in the conversation. They are encrypted on their way to us, and their text is stored encrypted. They aren’t end-to-end encrypted: our servers hold the keys.',
      },
      {
        heading: 'Buying and selling',
        body: 'We keep your cart, saved addresses, orders, reviews, token history, library and lesson progress, and a seller’s payout account. For six months we keep which shops you visited; sellers see only the number of visitors. A seller gets your address once you’ve paid. Reviews are shown to all members. We never see card details.',
      },
      {
        heading: 'On your device',
        body: 'Bobbin saves recent posts, messages and orders so you can read offline, and removes them when you sign out. Drafts and recent searches stay until you clear them.',
      },
      {
        heading: 'What we don’t do',
        body: 'We don’t sell your data, show ads or follow you around other apps.',
      },
    ],
  },
} as const;
