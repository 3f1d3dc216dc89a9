export const seller = {
  title: 'Your shop',
  open: 'Open your shop',
  introductionTitle: 'Sell what you make',
  introductionMessage:
    'Reach people who already love your hobby. Listing is free, with a small fee when you sell.',
  introductionSteps: {
    details: 'Name your shop and say where you ship from.',
    payouts: 'Add a bank account and your shipping prices.',
    products: 'List your first product with a few photos.',
  },
  setupTitle: 'Nearly open',
  setupMessage:
    'You need a verified payout account to sell, and a shipping option for physical goods.',
  pausedTitle: 'Your shop is paused',
  resume: 'Reopen',

  allOrders: 'All',
  shipBy: 'Ship by {{date}}',
  addTracking: 'Add tracking',
  noOrders: {
    all: 'No orders yet',
    paid: 'Nothing to ship',
    shipped: 'Nothing on its way',
    delivered: 'Nothing delivered yet',
  },
  noOrdersMessage: 'We’ll email you whenever someone pays for an order.',

  noProductsTitle: 'No products yet',
  noProductsMessage: 'A clear photo, a title and a price are all you need to start.',
  mediaStatuses: {failed: 'An upload failed', held: 'Under review', processing: 'Processing'},
  stockOf: 'Stock of {{title}}',
  productOptions: 'Options for {{title}}',
  viewProduct: 'View product',
  archive: {
    label: 'Archive',
    title: 'Archive this product?',
    message: 'Buyers won’t see it, and its orders carry on. You can publish it again later.',
  },
  delete: {
    label: 'Delete draft',
    title: 'Delete this draft?',
    message: 'Its photos will be deleted too. You can’t undo this.',
  },
} as const;

export const productEditor = {
  new: 'New product',
  edit: 'Edit product',
  publish: 'Publish',
  publishNow: 'Put it on sale now',
  saved: 'Product saved',
  photosHint: 'The first one is the cover',
  titleLabel: 'Title',
  titlePlaceholder: 'What buyers search for',
  titleRequired: 'Give your product a title.',
  priceLabel: 'Price',
  priceHint: 'Include any tax. Bobbin keeps {{saleFeePercent}}% when it sells.',
  priceSummary: 'Buyers pay {{price}}, including any tax. Bobbin keeps {{saleFeePercent}}%.',
  tokenPriceHint: 'You earn {{percent}}% of the price. Enter 0 to give it away.',
  tokenPriceSummary: 'You earn {{tokens}} from each sale, worth {{value}} USD at payout.',
  stockLabel: 'In stock',
  stockChanged: 'This has just changed to {{stock}}. Check the number, then save again.',
  descriptionLabel: 'Description',
  descriptionPlaceholders: {
    physical: 'Size, materials and how to care for it',
    digital: 'What’s included, and the skills it needs',
    course: 'What people will learn, and what they’ll need',
  },
} as const;
