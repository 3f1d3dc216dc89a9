"""What stays of a deleted member's posts, threads, comments and reviews: their text, under an anonymous author."""

from sqlalchemy import Uuid, any_, literal, select, update
from sqlalchemy.dialects.postgresql import ARRAY

from bobbin.accounts.generated_names import generate_anonymous_handle
from bobbin.comments.writing import remove_comment
from bobbin.core.database import db
from bobbin.models.accounts import DELETED_DISPLAY_NAME, User, UserStatus
from bobbin.models.channels import Thread
from bobbin.models.comments import Comment, CommentStatus
from bobbin.models.moderation import ModerationCase, ModerationState
from bobbin.models.notifications import Notification
from bobbin.models.posts import Post, PostStatus
from bobbin.models.reviews import Review
from bobbin.posts.editing import remove_post
from bobbin.threads.editing import remove_thread


def anonymize_content(user: User, *, should_delete: bool) -> None:
    """Delete what is unpublished, or everything if `should_delete`. The caller deletes the detached media."""
    posts = db.session.scalars(select(Post).filter_by(author_id=user.id)).all()
    threads = db.session.scalars(select(Thread).filter_by(author_id=user.id)).all()
    comments = db.session.scalars(select(Comment).filter_by(author_id=user.id)).all()
    reviews = db.session.scalars(select(Review).filter_by(author_id=user.id)).all()

    for post in posts:
        if post.status is PostStatus.PUBLISHED and (post.caption or post.comment_count) and not should_delete:
            post.attachments = []
        elif post.status is not PostStatus.REMOVED:
            remove_post(user, post.id)
    for thread in threads:
        if thread.status is PostStatus.PUBLISHED and not should_delete:
            thread.attachments = []
        elif thread.status is not PostStatus.REMOVED:
            remove_thread(user, thread.id)
    for comment in comments:
        if comment.status is CommentStatus.HIDDEN or (comment.status is CommentStatus.PUBLISHED and should_delete):
            remove_comment(user, comment.id)
    for review in reviews:
        if should_delete or review.moderation_state is not ModerationState.VISIBLE:
            review.body = ""
    _assign_anonymous_author([*posts, *threads, *comments])
    # A seller knows who wrote each review, so reviews get an author of their own.
    _assign_anonymous_author([*reviews])


def unlink_mentions(user: User) -> None:
    """Other members' texts stay as they wrote them, but no longer tie the handle to the account."""
    subject_ids = select(Notification.subject_id).filter_by(recipient_id=user.id)
    items: list[Post | Thread | Comment] = [
        *db.session.scalars(select(Post).where(Post.id.in_(subject_ids))),
        *db.session.scalars(select(Thread).where(Thread.id.in_(subject_ids))),
        *db.session.scalars(select(Comment).where(Comment.id.in_(subject_ids))),
    ]
    for item in items:
        item.mentions = {handle: user_id for handle, user_id in item.mentions.items() if user_id != str(user.id)}


def _assign_anonymous_author(items: list[Post | Thread | Comment | Review]) -> None:
    if not items:
        return
    previous_author_id = items[0].author_id
    author = User(handle=generate_anonymous_handle(), display_name=DELETED_DISPLAY_NAME, status=UserStatus.ANONYMOUS)
    db.session.add(author)
    db.session.flush()
    for item in items:
        item.author_id = author.id
    is_about_items = ModerationCase.target_id == any_(literal([item.id for item in items], ARRAY(Uuid())))
    db.session.execute(
        update(ModerationCase).filter_by(owner_id=previous_author_id).where(is_about_items).values(owner_id=author.id)
    )
