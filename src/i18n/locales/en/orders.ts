export const orders = {
  title: 'Orders',
  order: 'Order',
  numbered: 'Order {{number}}',
  emptyTitle: 'No orders yet',
  emptyMessage: 'What you buy will show up here, with its tracking.',
  offline: 'You’re offline. This order may have changed.',
  late: 'Running late',

  buyer: {
    message: 'Message seller',
    titles: {
      pending_payment: 'Waiting for payment',
      paid: 'Being prepared',
      shipped: 'On its way',
      delivered: 'Delivered',
      cancelled: 'Cancelled',
      refunded: 'Refunded',
    },
    messages: {
      pending_payment:
        'We’re holding your items until {{dueTime}}. If you’ve already paid, this will update when the money arrives.',
      paid: '{{name}} will ship it by {{shipByDate}}.',
      late: 'It was due to ship by {{shipByDate}}. You can wait, or cancel for a full refund.',
      shipped:
        'We’ll mark it as delivered on {{dueDate}}, or as soon as you tell us it has arrived.',
      delivered: 'We hope you love it.',
      cancelled: 'There’s nothing to pay.',
      refunded: '{{total}} is on its way back to you.',
      refundSent: 'We’ve sent {{total}} back the way you paid.',
    },
  },
  seller: {
    message: 'Message buyer',
    titles: {
      pending_payment: 'Not paid yet',
      paid: 'To ship',
      shipped: 'Shipped',
      delivered: 'Delivered',
      cancelled: 'Cancelled',
      refunded: 'Refunded',
    },
    messages: {
      pending_payment: '{{name}} has until {{dueTime}} to pay. Please don’t ship it yet.',
      paid: '{{name}} has paid. Ship it by {{shipByDate}}.',
      late: 'It was due by {{shipByDate}}. {{name}} can now cancel, and we’ll refund it on {{dueDate}}.',
      shipped: 'It counts as delivered when {{name}} confirms, or on {{dueDate}}.',
      delivered: 'Your sale to {{name}} is complete.',
      cancelled: '{{name}} didn’t pay, so the items are back in stock.',
      refunded: '{{total}} is on its way back to {{name}}.',
      refundSent: 'We’ve sent {{total}} back to {{name}}.',
    },
  },

  unlocked: 'Unlocked',
  openLibrary: 'Open your library',
  tokenMessages: {
    buyer: {
      delivered: 'It’s yours to keep, with any updates.',
      refunded: 'The tokens are back in your wallet, and this has left your library.',
    },
    seller: {
      delivered: '{{name}} has this in their library.',
      refunded: '{{name}} has their tokens back, and no longer has access.',
    },
  },
  tokenRefundMessage:
    'The buyer gets {{total}} back and loses access. Your share of {{share}} comes out of your wallet, or your next payout if it has been paid out.',

  steps: {
    place: 'Ordered',
    pay: 'Paid',
    unlock: 'Unlocked',
    cancel: 'Cancelled by the buyer',
    expire: 'Not paid in time',
    ship: 'Shipped',
    correct_tracking: 'Tracking corrected',
    confirm_delivery: 'Delivered',
    auto_deliver: 'Marked as delivered',
    cancel_late: 'Cancelled after the ship-by date',
    refund: 'Refunded by the seller',
    auto_refund: 'Refunded, as it wasn’t shipped',
    return_payment: 'A late, extra or incorrect payment was refunded',
  },
  upcomingStep: 'Not yet',

  actions: {
    cancel: {
      label: 'Cancel order',
      title: 'Cancel this order?',
      message: 'Its items go back on sale. If you’ve already sent the {{total}}, we’ll return it.',
    },
    cancel_late: {
      label: 'Cancel and refund',
      title: 'Cancel this order?',
      message: 'You’ll get {{total}} back. You can’t undo this.',
    },
    confirm_delivery: {
      label: 'It has arrived',
      title: 'Do you have your parcel?',
      message: 'This completes your {{total}} order, and lets you write a review.',
    },
    refund: {
      label: 'Refund order',
      title: 'Refund this order in full?',
      message: 'The buyer gets {{total}} back. You can’t undo this.',
    },
  },
  pay: 'Pay now',
  browserFailed: 'We couldn’t open your browser. The payment link is in your email too.',
  fee: 'Bobbin’s fee',
  earnings: 'You earn',
  copyAddress: 'Copy the address',
  copyTracking: 'Copies the tracking number',

  ship: 'Mark as shipped',
  tracking: 'Tracking',
  editTracking: 'Edit tracking',
  carrierLabel: 'Carrier',
  carrierRequired: 'Say who is delivering it.',
  trackingNoLabel: 'Tracking number',
  trackingNoRequired: 'Enter the number from your postage receipt.',
} as const;
