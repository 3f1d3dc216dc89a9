export const shopSetup = {
  settings: 'Shop settings',
  view: 'View your shop',
  pause: 'Pause the shop',
  pauseHint: 'A paused shop takes no new orders. You still need to ship the open ones.',

  details: 'Shop details',
  create: 'Create shop',
  nameLabel: 'Shop name',
  nameRequired: 'Give your shop a name.',
  descriptionLabel: 'About your shop',
  descriptionPlaceholder: 'What do you make, and how?',
  countryLabel: 'Ships from',
  timeZoneLabel: 'Time zone',
  timeZoneRequired: 'Choose the city that shares your time zone.',
  currencyRequired: 'Choose the currency you sell in.',
  currencyHint: 'You can change this until your first order.',
  currencyChangeHint:
    'Prices won’t be converted. Your products become drafts, so check them and your shipping prices.',
  processingDaysLabel: 'Days you need to ship an order',
  processingDaysHint: 'After that, the buyer can cancel for a refund.',
  returnPolicyLabel: 'Return policy',
  returnPolicyPlaceholder: 'Returns within 14 days, unused',
} as const;

export const payoutAccount = {
  title: 'Payout account',
  status: {
    none: {
      label: 'Needed',
      title: 'Where should your money go?',
      message: 'Your shop can sell once this account is verified. Buyers never see it.',
    },
    pending: {
      label: 'In review',
      title: 'We’re checking your account',
      message: 'You can add products in the meantime. They go on sale once it’s verified.',
    },
    verified: {
      label: 'Verified',
      title: 'Your account is verified',
      message: 'There’s nothing more to do here.',
    },
    rejected: {
      label: 'Not accepted',
      title: 'We couldn’t verify that account',
      message: 'Check that the name matches your bank’s records, or try another account.',
    },
  },
  endingIn: 'Account ending in {{digits}}',
  replace: 'Use another account',
  replaceMessage: 'Your shop will take no new orders until the new account is verified.',
  submit: 'Verify account',
  holderNameLabel: 'Name on the account',
  holderNameRequired: 'Enter the name that your bank has.',
  accountNumberLabel: 'IBAN or account number',
  accountNumberRequired: 'Enter your IBAN or account number.',
  accountNumberInvalid: 'That number doesn’t look right. Check it for typos.',
  bankCodeLabel: 'BIC or routing number',
  bankCodeHint: 'You can leave this empty if you entered an IBAN.',
  bankCodeInvalid: 'Enter your bank’s code, in letters and digits.',
} as const;

export const shipping = {
  title: 'Shipping',
  optionCount_zero: 'Needed',
  optionCount_one: '{{count}} option',
  optionCount_other: '{{count}} options',
  emptyTitle: 'No shipping options',
  emptyMessage: 'You need at least one to sell physical goods.',
  add: 'Add an option',
  delete: 'Delete {{name}}',
  deleteTitle: 'Delete {{name}}?',
  deleteMessage: 'Orders that already use it won’t change.',

  option: 'Shipping option',
  zoneLabel: 'Destination',
  nameLabel: 'Name',
  namePlaceholder: 'Tracked post',
  nameRequired: 'Give it a name that buyers will understand.',
  firstPriceLabel: 'First item',
  firstPriceHint: 'Enter 0 for free shipping.',
  additionalPriceLabel: 'Each extra item',
} as const;
