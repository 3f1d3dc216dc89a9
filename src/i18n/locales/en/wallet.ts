export const wallet = {
  title: 'Wallet',
  open: 'Open wallet',
  offline: 'You’re offline. Connect to buy or send tokens.',
  tokenCount_one: '{{count, number}} token',
  tokenCount_other: '{{count, number}} tokens',
  unit: 'tokens',
  balance: 'Token balance',
  ownBalance: 'Your balance',
  earnings: 'Creator earnings: {{payableBalance, number}}',
  shortage_one: 'You need {{count, number}} more token',
  shortage_other: 'You need {{count, number}} more tokens',
  shortageMessage: 'Top up in your wallet to continue.',
  negativeTitle: 'Your balance is below zero',
  negativeMessage:
    'Tokens were refunded after they’d been spent or paid out. You can spend again once you’ve topped up or earned them back.',

  buy: 'Buy tokens',
  buyPack: 'Buy {{tokenCount, number}} tokens for {{price}}',
  paymentPageHint: 'You pay on the next page. Your tokens are added as soon as the money arrives.',
  credited_one: '{{count, number}} token added',
  credited_other: '{{count, number}} tokens added',
  notices: {
    noBilling: {
      title: 'Not available in this version',
      message: 'You can still spend and send the tokens that you have or earn.',
    },
    offline: {title: 'No connection', message: 'The packs will load when you’re back online.'},
    noPacks: {
      title: 'We can’t reach the store',
      message: 'Check that you’re signed in to it on this phone.',
    },
    pending: {
      title: 'Waiting for your payment',
      message: 'Your tokens will be added once the store approves it.',
    },
    unconfirmed: {
      title: 'Your tokens are on their way',
      message:
        'We couldn’t confirm your purchase yet. We’ll keep trying, so there’s no need to buy again.',
    },
    refused: {
      title: 'We couldn’t add a purchase',
      message:
        'If you made it with another Bobbin account, sign in to that one. Otherwise, ask the store for a refund.',
    },
    failed: {
      title: 'The purchase didn’t go through',
      message: 'Check your payment method in the store, then try again.',
    },
  },

  history: 'History',
  emptyHistory:
    'Tokens unlock patterns and courses, and say thank you to a maker. Each one you buy, earn or spend will show here.',
  credit: '+{{value, number}}',
  debit: '−{{value, number}}',
  hiddenMember: 'a member',
  fromEarnings: 'From your earnings',
  entries: {
    purchase: {title: 'Token pack', detail: 'Purchase'},
    storeRefund: {title: 'Token pack', detail: 'Refunded by the store'},
    reversedRefund: {title: 'Token pack', detail: 'Refund reversed'},
    unlock: {title: '{{title}}', detail: 'Unlocked'},
    sale: {title: '{{title}}', detail: 'Your share of a sale'},
    orderRefund: {title: '{{title}}', detail: 'Refund'},
    sent: {title: 'To {{title}}', detail: 'Sent'},
    received: {title: 'From {{title}}', detail: 'Received'},
    payout: {title: 'Payout', detail: 'To your bank'},
    settledDebt: {title: 'Payout', detail: 'Refunds deducted from it'},
    failedPayout: {title: 'Payout', detail: 'Failed and returned'},
  },
} as const;

export const sendTokens = {
  title: 'Send tokens',
  suggestions: 'Suggestions',
  amountLabel: 'Amount',
  noteLabel: 'Note (optional)',
  notePlaceholder: 'Say what it’s for',
  share: '{{name}} gets {{percent}}%',
  submit_one: 'Send {{count, number}} token',
  submit_other: 'Send {{count, number}} tokens',
  sent: 'Sent to {{name}}',
} as const;
