"""Model-written. Each section is a heading and a body."""

from bobbin.core.languages import mark_translatable
from bobbin.legal.schemas import LegalDocumentName

TERMS_SECTIONS = [
    (
        mark_translatable("Who runs Bobbin"),
        mark_translatable("Bobbin is run by {operator}, {address}. You can reach us at {support_email}."),
    ),
    (
        mark_translatable("Who can join"),
        mark_translatable(
            "You must be 16 or older. Your account is for you alone, and anyone who can read your email can sign "
            "in to it, so keep that inbox safe."
        ),
    ),
    (
        mark_translatable("Your work stays yours"),
        mark_translatable(
            "You own what you post. You allow Bobbin to store it, resize it and show it to others until you "
            "delete it. Only post what you made or have permission to share."
        ),
    ),
    (
        mark_translatable("Moderation"),
        mark_translatable(
            "We may hide content and suspend accounts that break our Community Rules. We tell you why, and you "
            "can appeal each decision once. While suspended, you keep your library and open orders, and your shop "
            "and payouts pause."
        ),
    ),
    (
        mark_translatable("Buying"),
        mark_translatable(
            "You buy from the seller, and pay through Bobbin. You can cancel an order that hasn’t been shipped in "
            "time, and report a problem until {dispute_window} after delivery. If you and the seller can’t "
            "agree, a moderator decides. Your rights under consumer law aren’t affected."
        ),
    ),
    (
        mark_translatable("Selling"),
        mark_translatable(
            "Describe your products honestly, ship them on time and include any tax in your prices. Bobbin keeps "
            "{fee_percent} of the price of physical goods, and you earn {share_percent} of the tokens that you "
            "receive. We pay out every week. Buyers keep the downloads and courses that they unlock, even if you "
            "leave."
        ),
    ),
    (
        mark_translatable("Tokens"),
        mark_translatable(
            "Tokens unlock downloads and courses, and can be sent to other members. Tokens that you buy can’t be "
            "exchanged for money, and tokens that you send can’t be taken back. What you unlock is for your own "
            "use."
        ),
    ),
    (
        mark_translatable("Make with care"),
        mark_translatable(
            "Advice here comes from fellow hobbyists. Use your own judgement with tools, heat and chemicals."
        ),
    ),
    (
        mark_translatable("Leaving"),
        mark_translatable("You can delete your account at any time, in Settings or at {deletion_url}."),
    ),
]

PRIVACY_SECTIONS = [
    (
        mark_translatable("Who is responsible"),
        mark_translatable(
            "{operator}, {address}, is responsible for your data. Write to {support_email} with any question about it."
        ),
    ),
    (
        mark_translatable("What we keep"),
        mark_translatable(
            "Your email address, profile, settings and hobbies, your posts, threads, comments, messages, likes "
            "and saved items, the channels you join, who you follow and block, and the names of the devices you "
            "sign in on. We use your IP address briefly to prevent abuse."
        ),
    ),
    (
        mark_translatable("Why we keep it"),
        mark_translatable(
            "To provide the service that you signed up for, to keep it safe, which is our legitimate interest, "
            "and to meet our duties under tax and accounting law. We don’t sell your data, share it for "
            "advertising, show ads or follow you around other apps."
        ),
    ),
    (
        mark_translatable("What others see"),
        mark_translatable(
            "Members see your name, handle, photo, bio, hobbies, posts, threads, comments, likes, reviews, "
            "channels and follows. Anyone who has the link to a photo or video that you posted can open it. Your "
            "email address, saved items, blocks and reports are never shown to other members. Shops and products also "
            "have public web pages, and so do your posts and projects if you turn that on in Settings."
        ),
    ),
    (
        mark_translatable("Your photos and videos"),
        mark_translatable(
            "We remove location and camera details from every photo and video before anyone sees it. Deleting a "
            "post deletes its files."
        ),
    ),
    (
        mark_translatable("Your messages"),
        mark_translatable(
            "Messages are encrypted on their way to us, and their text is stored encrypted. They aren’t "
            "end-to-end encrypted: our servers hold the keys. If someone reports a message, moderators see it and "
            "the five before it."
        ),
    ),
    (
        mark_translatable("Automatic checks and reports"),
        mark_translatable(
            "Our own servers check public text for blocked words, and photos and videos, including those in "
            "chats, for sexual content. What they flag waits for a moderator. We keep reports, decisions and a "
            "copy of the reported text. Only a person can suspend an account."
        ),
    ),
    (
        mark_translatable("Buying and selling"),
        mark_translatable(
            "We keep your cart, saved addresses, orders, token history, library and lesson progress, and a "
            "seller’s payout account. For six months we keep which shops you visited; sellers see only the number "
            "of visitors. A seller gets your address once you’ve paid. We never see card details."
        ),
    ),
    (
        mark_translatable("Who else handles it"),
        mark_translatable(
            "The companies that host our servers and deliver our emails and notifications, and the bank, payment "
            "provider or app store that handles a payment."
        ),
    ),
    (
        mark_translatable("On your device"),
        mark_translatable(
            "Bobbin saves what you’ve recently viewed so you can read offline, and removes it when you sign out. "
            "Drafts and recent searches stay until you clear them."
        ),
    ),
    (
        mark_translatable("Deleting your account"),
        mark_translatable(
            "Delete it in Settings or at {deletion_url}. We hide it at once, and erase your personal data and "
            "files within 30 days. The text of your posts stays without your name, unless you ask us to delete "
            "it. Orders stay in our accounts without your name or street address, and buyers keep what they "
            "unlocked. A payout account stays until its last payout has been sent."
        ),
    ),
    (
        mark_translatable("Your rights"),
        mark_translatable(
            "You can download a copy of your data and correct it in Settings. You can also ask us to limit or "
            "stop using it, and complain to your data protection authority. We never treat you differently for "
            "using these rights."
        ),
    ),
]

RULES_SECTIONS = [
    (
        mark_translatable("Be kind"),
        mark_translatable(
            "Everyone was a beginner once. No harassment, threats or hate, and don’t share other people’s private "
            "details."
        ),
    ),
    (
        mark_translatable("No spam"),
        mark_translatable(
            "Share your shop and your work where they fit. Don’t flood feeds, channels or chats, and don’t buy or "
            "trade followers, likes or reviews."
        ),
    ),
    (
        mark_translatable("Nothing sexual or graphic"),
        mark_translatable(
            "Bobbin is open to people from 16. No pornography, sexual advances or gore. Figure drawing and "
            "sculpture are welcome, though our automatic check may hold them for a moderator first."
        ),
    ),
    (
        mark_translatable("No scams or stolen work"),
        mark_translatable(
            "Sell only what you made or have the right to sell, and credit the designers whose patterns you use. "
            "Don’t pretend to be someone else, or ask buyers to pay outside Bobbin."
        ),
    ),
    (
        mark_translatable("Nothing illegal or dangerous"),
        mark_translatable(
            "Don’t offer or promote anything that is illegal where you or your buyers live, or that encourages "
            "people to harm themselves or others."
        ),
    ),
    (
        mark_translatable("If you see something wrong"),
        mark_translatable(
            "Choose Report from its menu. We never tell anyone who reported them. Something that several members "
            "report is hidden until a moderator has looked at it. For anything else, write to {support_email}."
        ),
    ),
]

LEGAL_TEXTS = {
    LegalDocumentName.TERMS: (mark_translatable("Terms"), TERMS_SECTIONS),
    LegalDocumentName.PRIVACY: (mark_translatable("Privacy Policy"), PRIVACY_SECTIONS),
    LegalDocumentName.RULES: (mark_translatable("Community Rules"), RULES_SECTIONS),
}
