"""The heading and message of each order email."""

from bobbin.core.languages import mark_translatable
from bobbin.models.orders import OrderAction, OrderRole

CANCELLED_FOR_DELETION_TEXTS = (
    mark_translatable("An unpaid order was cancelled"),
    mark_translatable("The buyer or the seller has deleted their account."),
)

EMAIL_TEXTS = {
    OrderRole.BUYER: {
        OrderAction.PLACE: (
            mark_translatable("Your order is reserved"),
            mark_translatable(
                "{shop} is holding your items for {duration}. If you’ve already paid, there’s nothing more to do."
            ),
        ),
        OrderAction.PAY: (
            mark_translatable("Thank you for your order"),
            mark_translatable("Your payment has arrived. {shop} will ship by {ship_by}."),
        ),
        OrderAction.CANCEL: (
            mark_translatable("You cancelled your order"),
            mark_translatable("There’s nothing to pay."),
        ),
        OrderAction.EXPIRE: (
            mark_translatable("Your order has expired"),
            mark_translatable(
                "No payment arrived in time, so the items are back on sale. If one arrives later, we’ll refund it."
            ),
        ),
        OrderAction.SHIP: (
            mark_translatable("Your order is on its way"),
            mark_translatable("{shop} has shipped your order."),
        ),
        OrderAction.CORRECT_TRACKING: (
            mark_translatable("Your tracking number has changed"),
            mark_translatable("{shop} has corrected it."),
        ),
        OrderAction.CONFIRM_DELIVERY: (
            mark_translatable("Your order has arrived"),
            mark_translatable("We hope you love it. A review helps {shop} a lot."),
        ),
        OrderAction.AUTO_DELIVER: (
            mark_translatable("Your order should have arrived"),
            mark_translatable(
                "We’ve marked it as delivered. If it hasn’t come, message {shop} or report a problem from the order."
            ),
        ),
        OrderAction.CANCEL_LATE: (
            mark_translatable("You cancelled your order"),
            mark_translatable("It wasn’t shipped in time. We’re refunding it in full."),
        ),
        OrderAction.REFUND: (
            mark_translatable("Your order has been refunded"),
            mark_translatable("{shop} has refunded it. The money is on its way back."),
        ),
        OrderAction.AUTO_REFUND: (
            mark_translatable("Your order has been refunded"),
            mark_translatable("{shop} didn’t ship it in time, so we’re refunding it in full."),
        ),
        OrderAction.OPEN_DISPUTE: (
            mark_translatable("We’ve received your report"),
            mark_translatable("We’ve told {shop}, who can reply or refund you. Otherwise a moderator will decide."),
        ),
        OrderAction.ANSWER_DISPUTE: (
            mark_translatable("The seller has replied"),
            mark_translatable("{shop} has replied to the problem that you reported."),
        ),
        OrderAction.WITHDRAW_DISPUTE: (
            mark_translatable("You withdrew your report"),
            mark_translatable("The order carries on as usual."),
        ),
        OrderAction.REJECT_DISPUTE: (
            mark_translatable("We’ve reviewed your order"),
            mark_translatable("A moderator looked into your report and decided not to refund the order."),
        ),
        OrderAction.REOPEN_DISPUTE: (
            mark_translatable("We’re reviewing your order again"),
            mark_translatable("A moderator has reopened your report."),
        ),
        OrderAction.UPHOLD_DISPUTE: (
            mark_translatable("Your order has been refunded"),
            mark_translatable("A moderator looked into your report. We’re refunding the order in full."),
        ),
        OrderAction.CANCEL_FOR_DELETION: CANCELLED_FOR_DELETION_TEXTS,
        OrderAction.REFUND_FOR_DELETION: (
            mark_translatable("Your order has been refunded"),
            mark_translatable("An account was deleted before it was shipped, so we’re refunding it in full."),
        ),
        OrderAction.RETURN_PAYMENT: (
            mark_translatable("We’re returning a payment"),
            mark_translatable(
                "We couldn’t accept a payment for this order: it was already paid or cancelled, or the amount was "
                "different. We’re refunding that payment in full."
            ),
        ),
    },
    OrderRole.SELLER: {
        OrderAction.PLACE: (
            mark_translatable("An order is waiting for payment"),
            mark_translatable("These items are reserved for {buyer}. Ship them only once the order shows as paid."),
        ),
        OrderAction.PAY: (
            mark_translatable("You made a sale"),
            mark_translatable("{buyer} has paid. Please ship by {ship_by}."),
        ),
        OrderAction.CANCEL: (
            mark_translatable("An unpaid order was cancelled"),
            mark_translatable("{buyer} cancelled it. The items are back in stock."),
        ),
        OrderAction.EXPIRE: (
            mark_translatable("An unpaid order has expired"),
            mark_translatable("{buyer} didn’t pay in time. The items are back in stock."),
        ),
        OrderAction.SHIP: (
            mark_translatable("You shipped an order"),
            mark_translatable("We’ve sent the tracking details to {buyer}."),
        ),
        OrderAction.CORRECT_TRACKING: (
            mark_translatable("You changed a tracking number"),
            mark_translatable("We’ve sent the tracking details to {buyer}."),
        ),
        OrderAction.CONFIRM_DELIVERY: (
            mark_translatable("Your parcel has arrived"),
            mark_translatable("{buyer} has confirmed the delivery."),
        ),
        OrderAction.AUTO_DELIVER: (
            mark_translatable("Your parcel counts as delivered"),
            mark_translatable("We’ve marked the order of {buyer} as delivered."),
        ),
        OrderAction.CANCEL_LATE: (
            mark_translatable("A late order was cancelled"),
            mark_translatable(
                "{buyer} cancelled it after its ship-by date and is being refunded. Please don’t ship it."
            ),
        ),
        OrderAction.OPEN_DISPUTE: (
            mark_translatable("A buyer has reported a problem"),
            mark_translatable(
                "You can reply to {buyer} or refund them from the order. Its earnings are on hold until this is "
                "settled."
            ),
        ),
        OrderAction.ANSWER_DISPUTE: (
            mark_translatable("You replied to a reported problem"),
            mark_translatable("We’ve told {buyer}."),
        ),
        OrderAction.WITHDRAW_DISPUTE: (
            mark_translatable("A problem has been settled"),
            mark_translatable("{buyer} has withdrawn their report."),
        ),
        OrderAction.REJECT_DISPUTE: (
            mark_translatable("A problem has been settled"),
            mark_translatable("A moderator decided not to refund {buyer}. The order’s earnings are no longer on hold."),
        ),
        OrderAction.REOPEN_DISPUTE: (
            mark_translatable("We’re reviewing an order again"),
            mark_translatable("A moderator has reopened the report of {buyer}. The order’s earnings are on hold."),
        ),
        OrderAction.UPHOLD_DISPUTE: (
            mark_translatable("An order was refunded"),
            mark_translatable("A moderator looked into the problem that {buyer} reported, and refunded them in full."),
        ),
        OrderAction.CANCEL_FOR_DELETION: CANCELLED_FOR_DELETION_TEXTS,
        OrderAction.REFUND_FOR_DELETION: (
            mark_translatable("An unshipped order was refunded"),
            mark_translatable("An account was deleted, so we’re refunding the order. Please don’t ship it."),
        ),
        OrderAction.REFUND: (
            mark_translatable("You refunded an order"),
            mark_translatable("The money is on its way back to {buyer}."),
        ),
        OrderAction.AUTO_REFUND: (
            mark_translatable("An unshipped order was refunded"),
            mark_translatable("It was due to ship by {ship_by}, so we’re refunding {buyer}. Please don’t ship it."),
        ),
        OrderAction.RETURN_PAYMENT: (
            mark_translatable("A payment didn’t match its order"),
            mark_translatable("{buyer} paid twice, too late or a different amount. We’re returning that payment only."),
        ),
    },
}

TOKEN_EMAIL_TEXTS = {
    OrderRole.BUYER: {
        OrderAction.UNLOCK: (
            mark_translatable("It’s in your library"),
            mark_translatable("Thank you for supporting {shop}. You’ll get any updates too."),
        ),
        OrderAction.REFUND: (
            mark_translatable("Your tokens have been refunded"),
            mark_translatable(
                "{shop} has refunded this order. The tokens are back in your wallet, and its items have left your "
                "library."
            ),
        ),
    },
    OrderRole.SELLER: {
        OrderAction.UNLOCK: (
            mark_translatable("You made a sale"),
            mark_translatable("{buyer} has unlocked this. Your share is in your wallet."),
        ),
        OrderAction.REFUND: (
            mark_translatable("You refunded an order"),
            mark_translatable("{buyer} has their tokens back, and no longer has access."),
        ),
    },
}
