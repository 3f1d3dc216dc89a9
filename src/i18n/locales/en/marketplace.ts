export const marketplace = {
  title: 'Marketplace',
  offline: 'You’re offline. Connect to buy.',
  browse: 'Browse the marketplace',
  forSale: 'For sale',
  allHobbies: 'All hobbies',
  ownHobbies: 'My hobbies',
  type: 'Type',
  types: {all: 'All types', physical: 'Physical', digital: 'Downloads', course: 'Courses'},
  sort: 'Sort by',
  sorts: {
    newest: 'Newest',
    top_rated: 'Top rated',
    lowest_price: 'Lowest price',
    highest_price: 'Highest price',
  },
  emptyTitle: 'Nothing for sale yet',
  emptyMessage: 'Yours could be the first shop here.',
  startSelling: 'Start selling',
  noMatchesTitle: 'Nothing like that yet',
  noMatchesMessage: 'Try another hobby or type.',
  clearFilters: 'Show everything',
} as const;

export const products = {
  title: 'Products',
  status: {draft: 'Draft', active: 'On sale', sold_out: 'Sold out', archived: 'Archived'},
  types: {physical: 'Physical', digital: 'Download', course: 'Course'},
  lowStock: 'Only {{stock, number}} left',
  soldOutNotice: 'This has sold out. Save it to check back later.',
  save: 'Save product',
} as const;

export const shop = {
  title: 'Shop',
  byOwner: 'by {{name}}, {{country}}',
  segments: {products: 'Products', reviews: 'Reviews', policies: 'Shipping'},
  emptyTitle: 'The shelves are empty',
  emptyMessage: 'Follow the maker to see what they’re working on.',
  closedTitle: 'Closed for now',
  policies: 'Shipping and returns',
  shipsFrom: 'Ships from {{country}}',
  shipsWithin_one: 'Ships in {{count}} day',
  shipsWithin_other: 'Ships in {{count}} days',
  zones: {domestic: 'Within {{country}}', international: 'Outside {{country}}'},
  shippingPrices: '{{firstPrice}}, then {{additionalPrice}} for each extra item',
  returns: 'Returns',
  noReturnPolicy: 'Ask the seller about returns before you buy.',
} as const;
