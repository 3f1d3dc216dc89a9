export const payouts = {
  title: 'Payouts',
  next: 'Next payout · {{date}}',
  sales: 'Delivered orders, less refunds',
  tokens_one: '{{count, number}} earned token',
  tokens_other: '{{count, number}} earned tokens',
  owedTokens_one: '{{count, number}} token refunded after payout',
  owedTokens_other: '{{count, number}} tokens refunded after payout',
  includedTokens_one: 'Includes {{count, number}} token',
  includedTokens_other: 'Includes {{count, number}} tokens',
  account: 'To\u00a0••{{digits}}',
  noRate: 'No exchange rate',
  undelivered: 'Another {{amount}} will count once those orders are delivered.',
  withheld: 'Another {{amount}} is on hold until a reported problem is settled.',
  waitingTitle: 'Not ready to send yet',
  skippedTitle: 'Your last payout was skipped',
  skipReasons: {
    below_minimum: {
      next: 'Payouts start at {{minimum}}. Anything less carries over to the next week.',
      last: 'It was below the minimum, so it has carried over.',
    },
    account_not_verified: {
      next: 'We need a verified payout account to send your money to.',
      last: 'You had no verified payout account. Your earnings have carried over.',
    },
    negative_balance: {
      next: 'Payouts are paused while your token balance is below zero.',
      last: 'Your token balance was below zero.',
    },
    on_hold: {
      next: 'We’re checking an earlier payout with the bank.',
      last: 'Payouts were on hold. Your earnings have carried over.',
    },
    no_exchange_rate: {
      next: 'We have no exchange rate for your currency. Your tokens will wait until we do.',
      last: 'We had no exchange rate for your currency. Your tokens have carried over.',
    },
  },
  statuses: {queued: 'Preparing', submitted: 'On its way', sent: 'Sent', failed: 'Failed'},
  failedMessage: 'It has gone back to your earnings.',
  emptyHistory: 'We pay out your sales and earned tokens every Monday.',
  noShopTitle: 'Get paid for what you earn',
  noShopMessage:
    'Spend the tokens that you earn, or open a shop and we’ll pay them out every week.',
} as const;

export const analytics = {
  title: 'Analytics',
  period_one: '{{count}} day',
  period_other: '{{count}} days',
  revenueMinor: 'Revenue',
  revenueTokens: 'Token revenue',
  showTotal: 'Show the total',
  orderCount: {label: 'Orders', value: '{{value, number}}'},
  viewerCount: {label: 'Visitors', value: '{{value, number}}'},
  conversion: {
    label: 'Conversion',
    value: '{{value, number(style: percent; maximumFractionDigits: 1)}}',
  },
  increase: '+{{percent, number}}%',
  decrease: '−{{percent, number}}%',
  unchanged: 'Same',
  postOrders: 'Orders from posts',
  postOrdersHint: 'The buyer opened it from a post in the week before.',
  topProducts: 'Top products',
  topTokenProducts: 'Top downloads and courses',
  sold: '{{qty, number}} sold',
  emptyTitle: 'No revenue in this period',
  emptyMessage: 'Posting what you’re working on brings people to your shop.',
  method:
    'Compared with the {{dayCount}} days before. Revenue is your items’ prices less refunds, before fees and without shipping. Conversion is orders divided by visitors.',
  export: 'Export CSV',
  fileName: 'bobbin-sales-{{days}}-days',
} as const;
