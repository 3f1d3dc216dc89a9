"""The heading and message of each order email."""

from bobbin.models.orders import OrderAction, OrderRole

EMAIL_TEXTS = {
    OrderRole.BUYER: {
        OrderAction.PLACE: (
            "Your order is reserved",
            "{shop} is holding your items for {hours} hours. If you’ve already paid, there’s nothing more to do.",
        ),
        OrderAction.PAY: ("Thank you for your order", "Your payment has arrived. {shop} will ship by {ship_by}."),
        OrderAction.CANCEL: ("You cancelled your order", "There’s nothing to pay."),
        OrderAction.EXPIRE: (
            "Your order has expired",
            "No payment arrived in time, so the items are back on sale. If one arrives later, we’ll refund it.",
        ),
        OrderAction.SHIP: ("Your order is on its way", "{shop} has shipped your order."),
        OrderAction.CORRECT_TRACKING: ("Your tracking number has changed", "{shop} has corrected it."),
        OrderAction.CONFIRM_DELIVERY: ("Your order has arrived", "We hope you love it. A review helps {shop} a lot."),
        OrderAction.AUTO_DELIVER: (
            "Your order should have arrived",
            "We’ve marked it as delivered. If it hasn’t come, message {shop} from the order.",
        ),
        OrderAction.CANCEL_LATE: ("You cancelled your order", "It wasn’t shipped in time. We’re refunding it in full."),
        OrderAction.REFUND: ("Your order has been refunded", "{shop} has refunded it. The money is on its way back."),
        OrderAction.AUTO_REFUND: (
            "Your order has been refunded",
            "{shop} didn’t ship it in time, so we’re refunding it in full.",
        ),
        OrderAction.RETURN_PAYMENT: (
            "We’re returning a payment",
            "We couldn’t accept a payment for this order: it was already paid or cancelled, or the amount was "
            "different. We’re refunding that payment in full.",
        ),
    },
    OrderRole.SELLER: {
        OrderAction.PAY: ("You made a sale", "{buyer} has paid. Please ship by {ship_by}."),
        OrderAction.CANCEL: ("An unpaid order was cancelled", "{buyer} cancelled it. The items are back in stock."),
        OrderAction.EXPIRE: ("An unpaid order has expired", "{buyer} didn’t pay in time. The items are back in stock."),
        OrderAction.SHIP: ("You shipped an order", "We’ve sent the tracking details to {buyer}."),
        OrderAction.CONFIRM_DELIVERY: ("Your parcel has arrived", "{buyer} has confirmed the delivery."),
        OrderAction.AUTO_DELIVER: (
            "Your parcel counts as delivered",
            "We’ve marked the order of {buyer} as delivered.",
        ),
        OrderAction.CANCEL_LATE: (
            "A late order was cancelled",
            "{buyer} cancelled it after its ship-by date and is being refunded. Please don’t ship it.",
        ),
        OrderAction.REFUND: ("You refunded an order", "The money is on its way back to {buyer}."),
        OrderAction.AUTO_REFUND: (
            "An unshipped order was refunded",
            "It was due to ship by {ship_by}, so we’re refunding {buyer}. Please don’t ship it.",
        ),
    },
}

TOKEN_EMAIL_TEXTS = {
    OrderRole.BUYER: {
        OrderAction.UNLOCK: ("It’s in your library", "Thank you for supporting {shop}. You’ll get any updates too."),
        OrderAction.REFUND: (
            "Your tokens have been refunded",
            "{shop} has refunded this order. The tokens are back in your wallet, and its items have left your library.",
        ),
    },
    OrderRole.SELLER: {
        OrderAction.UNLOCK: ("You made a sale", "{buyer} has unlocked this. Your share is in your wallet."),
        OrderAction.REFUND: ("You refunded an order", "{buyer} has their tokens back, and no longer has access."),
    },
}
