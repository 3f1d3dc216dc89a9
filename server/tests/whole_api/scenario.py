"""A member who owns one of everything, and the callers who try to reach it."""

import json
import re
from functools import partial
from pathlib import Path
from string import Template

from tests.support.accounts import read_latest_code
from tests.support.channels import create_channel, submit_thread
from tests.support.clients import create_member_client, list_values
from tests.support.commerce import (
    add_to_cart,
    build_confirmation,
    create_listed_product,
    deliver_order,
    open_shop,
    pay_order,
    submit_address,
    submit_order,
    submit_payout_account,
    submit_product,
    submit_review,
)
from tests.support.factories import DeviceFactory
from tests.support.media import upload_file, upload_photo
from tests.support.messaging import create_group, send_message
from tests.support.moderation import decide_case, list_cases, list_notices, submit_dispute, submit_report
from tests.support.posts import create_collection, create_photo_post, submit_comment, submit_post
from tests.support.projects import submit_project
from tests.support.tokens import build_receipt, buy_tokens, list_contents, submit_token_product, upload_lesson

OPENAPI_DOCUMENT = json.loads((Path(__file__).parents[2] / "openapi.json").read_text())
OPERATIONS = {
    operation["operationId"]: {**operation, "method": method, "path": path}
    for path, operation_by_method in OPENAPI_DOCUMENT["paths"].items()
    for method, operation in operation_by_method.items()
}
PRIVATE_TEXTS = {
    "email": "private-address@example.com",
    "street": "9 Private Lane",
    "account_last_digits": '"3000"',
    "message": "A private message",
    "draft": "Moon jar, private draft",
}


class Scenario:
    """`values` holds the IDs, by the name of the path parameter or `$placeholder` that takes each."""

    def __init__(self, app):
        create_member = partial(create_member_client, app)
        self.owner, self._partner = create_member(auth_subject=PRIVATE_TEXTS["email"]), create_member()
        self.callers = {
            "anonymous": app.test_client(),
            "member": create_member(),
            "blocked": create_member(),
            "suspended": create_member(status="suspended"),
            "moderator": create_member(role="moderator"),
            "owner": self.owner,
        }
        self.callers["anonymous"].token = None
        self.values = {
            "userId": self.owner.user.id,
            "partnerId": self._partner.user.id,
            "nonMemberId": create_member().user.id,
            "deviceId": DeviceFactory(user_id=self.owner.user.id).id,
            "photoKey": upload_photo(self.owner),
            "csvKey": upload_file(self.owner, b"TITLE,PRICE\nMug,28", "application/octet-stream"),
        }
        self._add_posts()
        self._add_conversations()
        self._add_shop()
        self._add_orders()
        self._add_codes()
        self.owner.post("/me/export")
        # Without a shop of their own, these would be refused before any check of ownership.
        for role in ("member", "blocked", "moderator"):
            open_shop(self.callers[role])
        self.owner.put(f"/users/{self.callers['blocked'].user.id}/block")

    def fill_placeholders(self, value):
        return json.loads(Template(json.dumps(value)).substitute(self.values))

    def send_request(self, role, operation_id, body, parameters):
        """Each of `parameters` replaces a path parameter's default, or else goes into the query string."""
        operation, query = OPERATIONS[operation_id], self.fill_placeholders(parameters)
        path = re.sub(
            r"{(\w+)}", lambda match: str(query.pop(match[1], None) or self.values[match[1]]), operation["path"]
        )
        return self.callers[role].open(
            path, method=operation["method"], query_string=query, json=self.fill_placeholders(body)
        )

    def _add_posts(self):
        owner, moderator = self.owner, self.callers["moderator"]
        post, channel_id = create_photo_post(owner), create_channel(owner, self._partner)
        submit_report(self._partner, "post", submit_post(owner).json["id"])
        [case] = list_cases(moderator)
        decide_case(moderator, case, "hide")
        self.values |= {
            "postId": post["id"],
            "postPhotoKey": post["media"][0]["key"],
            "commentId": submit_comment(owner, post["id"]).json["id"],
            "projectId": submit_project(owner).json["id"],
            "channelId": channel_id,
            "threadId": submit_thread(owner, channel_id).json["id"],
            "collectionId": create_collection(moderator, post["id"]),
            "caseId": case["id"],
            "noticeId": list_notices(owner)[0]["id"],
        }

    def _add_conversations(self):
        self.values["conversationId"] = group_id = create_group(self.owner, self._partner)
        self.values["messageId"] = send_message(self.owner, group_id, PRIVATE_TEXTS["message"])["data"]["id"]

    def _add_shop(self):
        owner = open_shop(self.owner)
        shop = submit_payout_account(owner, accountNumber="DE89370400440532013000").json
        product = submit_product(owner, stock=9, media=[{"key": upload_photo(owner)}], shouldPublish=True).json
        course = submit_token_product(owner, upload_lesson(owner), type="course").json
        self.values |= {
            "shopId": shop["id"],
            "optionId": shop["shippingOptions"][0]["id"],
            "productId": product["id"],
            "draftId": submit_product(owner, title=PRIVATE_TEXTS["draft"]).json["id"],
            "digitalDraftId": submit_token_product(owner, shouldPublish=False).json["id"],
            "courseId": course["id"],
            "contentId": list_contents(owner, course)[0]["id"],
        }

    def _add_orders(self):
        owner, partner = self.owner, open_shop(self._partner)
        submit_address(partner)
        address = submit_address(owner, streetAddress=PRIVATE_TEXTS["street"]).json
        bought_id = create_listed_product(partner, stock=9)
        purchase, disputed_purchase = (
            deliver_order(owner, partner, submit_order(owner, partner, bought_id).json) for _ in range(2)
        )
        sale = deliver_order(partner, owner, submit_order(partner, owner, self.values["productId"]).json)
        paid_sale = submit_order(partner, owner, self.values["productId"]).json
        pay_order(owner.application, paid_sale)
        submit_review(partner, sale)
        submit_dispute(partner, sale)
        submit_dispute(owner, disputed_purchase)
        add_to_cart(owner, bought_id)
        self.values |= {
            "addressId": address["id"],
            "partnerShopId": partner.shop_id,
            "partnerOptionId": build_confirmation(owner, partner)["shippingOptionId"],
            "boughtId": bought_id,
            "orderId": purchase["id"],
            "disputedOrderId": disputed_purchase["id"],
            "disputedSaleId": sale["id"],
            "paidSaleId": paid_sale["id"],
            "reviewId": list_values(owner, f"/shops/{owner.shop_id}/reviews", "id")[0],
            "transactionId": build_receipt(owner)["transactionId"],
        }
        for role in ("member", "blocked", "moderator", "owner"):
            buy_tokens(self.callers[role])

    def _add_codes(self):
        for name, path in {"signIn": "/auth/code", "email": "/me/email/code", "deletion": "/me/deletion/code"}.items():
            challenge = self.owner.post(path, json={"email": f"{name}@example.com"}).json
            self.values |= {f"{name}ChallengeId": challenge["challengeId"], f"{name}Code": read_latest_code(self.owner)}
