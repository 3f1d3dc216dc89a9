"""SQL expressions for the rows of the member whose data is exported or erased. That member is the viewer."""

from sqlalchemy import or_, select

from bobbin.models.orders import Order
from bobbin.models.shops import Shop
from bobbin.visibility import VIEWER_ID

SHOP_ID = select(Shop.id).where(Shop.owner_id == VIEWER_ID).correlate(None).scalar_subquery()
IS_OWN_ORDER = or_(Order.buyer_id == VIEWER_ID, Order.shop_id == SHOP_ID)
