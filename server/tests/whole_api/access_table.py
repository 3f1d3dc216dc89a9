"""A valid request for each operation, with the status that each caller gets. 200 stands for 204 too."""

from typing import NamedTuple

from tests.support.commerce import ADDRESS, IBAN, PRODUCT_DETAILS, SHIPPING_OPTION, SHOP_DETAILS
from tests.support.projects import PROJECT_DETAILS
from tests.support.tokens import TOKEN_PRODUCT_DETAILS


class Access(NamedTuple):
    anonymous: int = 401
    member: int = 200
    blocked: int = 200
    suspended: int = 403
    moderator: int = 200
    owner: int = 200


class Row:
    def __init__(self, access, body=None, /, **parameters):
        self.access, self.body, self.parameters = access, body, parameters


def allow_only_owner(status, **statuses):
    return Access(member=status, blocked=status, moderator=status)._replace(**statuses)


PUBLIC = Access(anonymous=200, suspended=200)
# These act on the caller's own data, or list what the caller may see.
ANY_ACCOUNT = Access(suspended=200)
ACTIVE = Access()
# These name something of the owner's.
UNBLOCKED = Access(blocked=404)
UNBLOCKED_OTHERS = Access(blocked=404, owner=422)
OWNER = allow_only_owner(404)
OWNER_EVEN_IF_SUSPENDED = allow_only_owner(404, suspended=404)
OWNER_OF_VISIBLE_ITEM = allow_only_owner(403, blocked=404)
MODERATOR = Access(member=403, blocked=403, owner=403)
# A provider's signature is needed.
NOBODY = Access(403, 403, 403, 403, 403, 403)

KEY = {"idempotencyKey": "0123456789abcdef"}
CHANNEL = {"hobbyId": 1, "name": "Socks", "description": ""}
PHOTOS = {"media": [{"key": "$photoKey", "altText": ""}]}
SEARCH = Row(ACTIVE, text="moon")

ROW_BY_OPERATION = {
    "checkLiveness": Row(PUBLIC),
    "checkReadiness": Row(PUBLIC),
    "getLegalDocument": Row(PUBLIC, name="terms"),
    "requestSignInCode": Row(PUBLIC, {"email": "new@example.com"}),
    "verifySignInCode": Row(
        PUBLIC, {"challengeId": "$signInChallengeId", "code": "$signInCode", "deviceName": "Phone"}
    ),
    "receiveGatewayNotification": Row(NOBODY, {}),
    "receiveAppStoreNotification": Row(NOBODY, {"signedPayload": "a.b.c"}),
    # Accounts
    "getAccount": Row(ANY_ACCOUNT),
    "deleteSession": Row(ANY_ACCOUNT),
    "listDevices": Row(ANY_ACCOUNT),
    "deleteOtherDevices": Row(ANY_ACCOUNT),
    # It ignores an ID that is not the caller's.
    "deleteDevice": Row(ANY_ACCOUNT),
    "updateProfile": Row(ACTIVE, {"displayName": "Alex", "handle": "alex", "bio": ""}),
    "setAvatar": Row(allow_only_owner(422), {"key": "$photoKey"}),
    "deleteAvatar": Row(ACTIVE),
    "setHobbies": Row(ACTIVE, {"hobbyIds": [1]}),
    "setCurrency": Row(ACTIVE, {"currency": "EUR"}),
    "setLocale": Row(ANY_ACCOUNT, {"locale": "de"}),
    "setMutedNotifications": Row(ACTIVE, {"categories": ["likes"]}),
    "setPublicPages": Row(ACTIVE, {"hasPublicPages": True}),
    "requestEmailChangeCode": Row(ACTIVE, {"email": "new@example.com"}),
    "changeEmail": Row(allow_only_owner(422), {"challengeId": "$emailChallengeId", "code": "$emailCode"}),
    "getDataExport": Row(ANY_ACCOUNT),
    "requestDataExport": Row(ANY_ACCOUNT),
    "getDataExportUrl": Row(OWNER_EVEN_IF_SUSPENDED),
    "getDeletionPreview": Row(ANY_ACCOUNT),
    "requestDeletionCode": Row(ANY_ACCOUNT),
    "deleteAccount": Row(
        allow_only_owner(422, suspended=422),
        {"challengeId": "$deletionChallengeId", "code": "$deletionCode", "shouldDeletePosts": True},
    ),
    "listActivity": Row(ACTIVE),
    "getUnreadActivityCount": Row(ACTIVE),
    "markActivityRead": Row(ACTIVE, {"until": "2027-01-01T00:00:00Z"}),
    "registerPushDevice": Row(ACTIVE),
    # Members
    "getProfile": Row(UNBLOCKED),
    "listFollowers": Row(UNBLOCKED),
    "listFollowees": Row(UNBLOCKED),
    "followUser": Row(UNBLOCKED_OTHERS),
    "unfollowUser": Row(UNBLOCKED_OTHERS),
    "blockUser": Row(Access(owner=422)),
    "unblockUser": Row(ACTIVE),
    "listBlockedUsers": Row(ACTIVE),
    # Posts and projects
    "createUploadUrl": Row(ACTIVE, {"contentType": "image/jpeg", "byteSize": 10}),
    "copyPhoto": Row(OWNER, {"key": "$postPhotoKey"}),
    "createPost": Row(
        allow_only_owner(422), {**KEY, **PHOTOS, "hobbyId": 1, "caption": "Yoke", "projectId": "$projectId"}
    ),
    "getPost": Row(UNBLOCKED),
    "updatePost": Row(OWNER, {"hobbyId": 1, "caption": "Yoke", "altTexts": [""]}),
    "deletePost": Row(OWNER),
    "likePost": Row(UNBLOCKED),
    "unlikePost": Row(UNBLOCKED),
    "listLikers": Row(UNBLOCKED),
    "bookmarkPost": Row(UNBLOCKED),
    "unbookmarkPost": Row(ACTIVE),
    "listBookmarkedPosts": Row(ACTIVE),
    "listUserPosts": Row(ACTIVE),
    "listComments": Row(UNBLOCKED),
    "createComment": Row(UNBLOCKED, {**KEY, "body": "Lovely", "parentId": "$commentId"}),
    "getComment": Row(UNBLOCKED),
    "updateComment": Row(OWNER, {"body": "Lovely"}),
    "deleteComment": Row(OWNER),
    "listReplies": Row(UNBLOCKED),
    "createProject": Row(ACTIVE, {**KEY, **PROJECT_DETAILS, "materials": [{"name": "Clay"}]}),
    "listUserProjects": Row(ACTIVE),
    "getProject": Row(UNBLOCKED),
    "updateProject": Row(OWNER, PROJECT_DETAILS),
    "deleteProject": Row(OWNER),
    "listProjectPosts": Row(ACTIVE),
    "followProject": Row(UNBLOCKED),
    "unfollowProject": Row(UNBLOCKED),
    # Discovery
    "getHobbyCatalog": Row(ACTIVE),
    "getFeed": Row(ACTIVE),
    "getFollowingFeed": Row(ACTIVE),
    "listHashtagPosts": Row(ACTIVE, hashtag="wip"),
    "getTrending": Row(ACTIVE),
    "listSuggestedCreators": Row(ACTIVE),
    "searchUsers": Row(ACTIVE, text="member"),
    "searchHashtags": SEARCH,
    "searchChannels": Row(ACTIVE, text="channel"),
    "searchProducts": SEARCH,
    "listRelatedHobbies": SEARCH,
    "listCollections": Row(ACTIVE),
    "getCollection": Row(ACTIVE),
    "listCollectionPosts": Row(ACTIVE),
    "createCollection": Row(MODERATOR, {"title": "Winter", "description": ""}),
    "updateCollection": Row(MODERATOR, {"title": "Winter"}),
    "deleteCollection": Row(MODERATOR),
    "addCollectionPost": Row(MODERATOR),
    "removeCollectionPost": Row(MODERATOR),
    # Channels
    "listJoinedChannels": Row(ACTIVE),
    "listSuggestedChannels": Row(ACTIVE),
    "listHobbyChannels": Row(ACTIVE, hobbyId=1),
    "createChannel": Row(ACTIVE, CHANNEL),
    "getChannel": Row(UNBLOCKED),
    "updateChannel": Row(OWNER_OF_VISIBLE_ITEM, CHANNEL),
    "joinChannel": Row(UNBLOCKED),
    "leaveChannel": Row(UNBLOCKED),
    "markChannelRead": Row(ACTIVE),
    "listChannelMembers": Row(UNBLOCKED),
    "listThreads": Row(UNBLOCKED),
    "createThread": Row(OWNER_OF_VISIBLE_ITEM, {**KEY, "title": "Floats", "body": ""}),
    "getThread": Row(UNBLOCKED),
    "updateThread": Row(OWNER, {"title": "Floats", "body": ""}),
    "deleteThread": Row(OWNER),
    "moderateThread": Row(OWNER, {"pinned": True}),
    "listThreadComments": Row(UNBLOCKED),
    "createThreadComment": Row(UNBLOCKED, {**KEY, "body": "Stagger them"}),
    # Messages
    "listConversations": Row(ACTIVE),
    "getUnreadMessageCount": Row(ACTIVE),
    "createGroup": Row(ACTIVE, {**KEY, "name": "Sock club", "memberIds": ["$partnerId"]}),
    "openDirectConversation": Row(UNBLOCKED_OTHERS),
    "getConversation": Row(OWNER),
    "renameGroup": Row(OWNER, {"name": "Hat club"}),
    "muteConversation": Row(OWNER, {"isMuted": True}),
    "addGroupMembers": Row(OWNER, {"memberIds": ["$nonMemberId"]}),
    "removeGroupMember": Row(OWNER, userId="$partnerId"),
    "listMessages": Row(OWNER),
    "getMessage": Row(OWNER),
    "deleteMessage": Row(OWNER),
    # Moderation
    "createReport": Row(UNBLOCKED_OTHERS, {"targetType": "post", "targetId": "$postId", "reason": "spam", "note": ""}),
    "listModerationNotices": Row(ANY_ACCOUNT),
    "createAppeal": Row(OWNER_EVEN_IF_SUSPENDED, {"text": "A mistake"}),
    "listCases": Row(MODERATOR, queue="reports"),
    "getQueueCounts": Row(MODERATOR),
    "getCase": Row(MODERATOR),
    "performCaseAction": Row(MODERATOR, {"type": "suspend", "reason": "spam", "note": ""}),
    "listModerationLog": Row(MODERATOR),
    # Buying
    "listCountries": Row(ACTIVE),
    "listCurrencies": Row(ANY_ACCOUNT),
    "getAddressRules": Row(ACTIVE, countryCode="US"),
    "listAddresses": Row(ACTIVE),
    "createAddress": Row(ACTIVE, ADDRESS),
    "updateAddress": Row(OWNER, ADDRESS),
    "deleteAddress": Row(OWNER),
    "listProducts": Row(ACTIVE),
    "getProduct": Row(OWNER, productId="$draftId"),
    "recordProductView": Row(ACTIVE),
    "listCommunityPosts": Row(UNBLOCKED),
    "listLinkableProducts": Row(ACTIVE),
    "getShop": Row(UNBLOCKED),
    "listShopProducts": Row(ACTIVE),
    "bookmarkProduct": Row(UNBLOCKED),
    "unbookmarkProduct": Row(ACTIVE),
    "listBookmarkedProducts": Row(ACTIVE),
    "getCart": Row(ACTIVE),
    "setCartItem": Row(Access(blocked=404, owner=403), {"qty": 1}),
    "deleteCartItem": Row(ACTIVE),
    # It ignores an address that is not the caller's.
    "getCheckout": Row(ACTIVE, shopId="$partnerShopId", addressId="$addressId"),
    "createOrder": Row(
        OWNER,
        {
            **KEY,
            "shopId": "$partnerShopId",
            "addressId": "$addressId",
            "shippingOptionId": "$partnerOptionId",
            "items": [{"productId": "$boughtId", "qty": 1, "unitMinor": 12000}],
            "totalMinor": 12900,
            "currency": "EUR",
        },
    ),
    "listOrders": Row(ANY_ACCOUNT),
    "getOrder": Row(OWNER_EVEN_IF_SUSPENDED),
    "openDispute": Row(OWNER_EVEN_IF_SUSPENDED, {"reason": "damaged", "description": "Cracked"}),
    "withdrawDispute": Row(OWNER_EVEN_IF_SUSPENDED, orderId="$disputedOrderId"),
    "createReview": Row(OWNER, {"productId": "$boughtId", "rating": 5, "body": ""}),
    "listProductReviews": Row(ACTIVE),
    "listShopReviews": Row(ACTIVE),
    "getShopRating": Row(ACTIVE),
    # Tokens
    "getWallet": Row(ACTIVE),
    "listTokenEntries": Row(ACTIVE),
    "submitReceipt": Row(
        allow_only_owner(422), {"store": "google_play", "packId": "tokens_100", "transactionId": "$transactionId"}
    ),
    "createPackOrder": Row(ACTIVE, {"packId": "tokens_100"}),
    "sendTokens": Row(UNBLOCKED_OTHERS, {**KEY, "recipientId": "$userId", "tokenCount": 10, "note": ""}),
    "unlockProducts": Row(
        Access(blocked=409, owner=403), {**KEY, "items": [{"productId": "$courseId", "tokenPrice": 100}]}
    ),
    "listLibrary": Row(ANY_ACCOUNT),
    "getProductContents": Row(Access(blocked=404, suspended=200)),
    "getContentUrl": Row(OWNER_EVEN_IF_SUSPENDED),
    "saveLessonProgress": Row(OWNER_EVEN_IF_SUSPENDED, {"positionSec": 1, "isCompleted": False}),
    # Selling
    "getOwnShop": Row(ANY_ACCOUNT),
    "saveShop": Row(ACTIVE, {**SHOP_DETAILS, "name": "Slow Kiln"}),
    "pauseShop": Row(ACTIVE, {"isPaused": True}),
    "setPayoutAccount": Row(ACTIVE, {"holderName": "Mateo Ruiz", "accountNumber": IBAN, "bankCode": ""}),
    "createShippingOption": Row(ACTIVE, SHIPPING_OPTION),
    "updateShippingOption": Row(OWNER, SHIPPING_OPTION),
    "deleteShippingOption": Row(OWNER),
    "listOwnProducts": Row(ACTIVE),
    "createProduct": Row(ACTIVE, {**KEY, **PRODUCT_DETAILS, "stock": 1}),
    "updateProduct": Row(OWNER, PRODUCT_DETAILS, productId="$draftId"),
    "deleteProduct": Row(OWNER, productId="$draftId"),
    "setProductStatus": Row(OWNER, {"status": "archived"}),
    "setProductStock": Row(OWNER, {"expectedStock": 1, "stock": 2}, productId="$draftId"),
    "createTokenProduct": Row(ACTIVE, {**KEY, **TOKEN_PRODUCT_DETAILS, "type": "digital", "media": [], "contents": []}),
    "updateTokenProduct": Row(
        OWNER, {**TOKEN_PRODUCT_DETAILS, "media": [], "contents": []}, productId="$digitalDraftId"
    ),
    "previewImport": Row(allow_only_owner(422), {"key": "$csvKey"}),
    "importProducts": Row(allow_only_owner(422), {"key": "$csvKey", "hobbyId": 1}),
    "listSellerOrders": Row(Access(suspended=404)),
    "performOrderAction": Row(OWNER_EVEN_IF_SUSPENDED, {"action": "refund"}, orderId="$paidSaleId"),
    "setOrderTracking": Row(
        OWNER_EVEN_IF_SUSPENDED, {"carrier": "Correos", "trackingNo": "PK 1"}, orderId="$paidSaleId"
    ),
    "answerDispute": Row(OWNER_EVEN_IF_SUSPENDED, {"sellerAnswer": "Sorry"}, orderId="$disputedSaleId"),
    "replyToReview": Row(OWNER, {"sellerReply": "Thank you"}),
    "listPayouts": Row(Access(suspended=404)),
    "getNextPayout": Row(Access(suspended=404)),
    "getAnalytics": Row(ACTIVE, days=30),
    "getSalesExportUrl": Row(ACTIVE, days=30),
}

# Only a member of the conversation may send these.
PAYLOAD_BY_EVENT = {
    "message:send": {**KEY, "conversationId": "$conversationId", "text": "Hello"},
    "conversation:read": {"conversationId": "$conversationId", "sequence": 1},
    "typing": {"conversationId": "$conversationId"},
}
