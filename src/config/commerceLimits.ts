/** The server's input rules for shops, products, orders and reviews, read from its OpenAPI file. */
import {
  CreateProductRequestSchema,
  CreateReviewRequestSchema,
  ImportFileRequestSchema,
  PayoutAccountRequestSchema,
  ShippingOptionRequestSchema,
  ShopRequestSchema,
  TrackingRequestSchema,
} from '../api/generated/schemas.gen';

const shopFields = ShopRequestSchema.properties;
const productFields = CreateProductRequestSchema.properties;
const trackingFields = TrackingRequestSchema.properties;

export const MAX_SHOP_NAME_GRAPHEMES = shopFields.name['x-maxGraphemes'];
export const MAX_SHOP_DESCRIPTION_GRAPHEMES = shopFields.description['x-maxGraphemes'];
export const MAX_RETURN_POLICY_GRAPHEMES = shopFields.returnPolicy['x-maxGraphemes'];
export const PROCESSING_DAYS_RANGE = shopFields.processingDays;
export const MAX_HOLDER_NAME_GRAPHEMES =
  PayoutAccountRequestSchema.properties.holderName['x-maxGraphemes'];
export const MAX_SHIPPING_NAME_GRAPHEMES =
  ShippingOptionRequestSchema.properties.name['x-maxGraphemes'];
export const MAX_PRODUCT_TITLE_GRAPHEMES = productFields.title['x-maxGraphemes'];
export const MAX_PRODUCT_DESCRIPTION_GRAPHEMES = productFields.description['x-maxGraphemes'];
export const MAX_PRICE_MINOR = productFields.priceMinor.maximum;
export const STOCK_RANGE = productFields.stock;
export const MAX_CARRIER_GRAPHEMES = trackingFields.carrier['x-maxGraphemes'];
export const MAX_TRACKING_NO_GRAPHEMES = trackingFields.trackingNo['x-maxGraphemes'];
export const MAX_REVIEW_GRAPHEMES = CreateReviewRequestSchema.properties.body['x-maxGraphemes'];

export const MAX_IMPORT_BYTES = ImportFileRequestSchema['x-maxBytes'];
