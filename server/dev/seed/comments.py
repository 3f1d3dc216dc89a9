from uuid import UUID, uuid4

from bobbin.comments.schemas import CreateCommentRequest
from bobbin.comments.writing import submit_comment
from bobbin.models.channels import Thread
from bobbin.models.posts import Post
from dev.seed.data_files import SeedComment
from dev.seed.support import backdate_events, get_user

# The age of a comment, relative to that of the previous comment or of its parent.
COMMENT_AGE_RATIO = 0.7


def create_comments(
    comments: list[SeedComment], subject: Post | Thread, parent_id: UUID | None, age_hours: float
) -> None:
    for comment in comments:
        age_hours *= COMMENT_AGE_RATIO
        draft = CreateCommentRequest(idempotency_key=uuid4().hex, body=comment.body, parent_id=parent_id)
        with backdate_events(age_hours):
            comment_id = submit_comment(get_user(comment.author), subject, draft)
        create_comments(comment.replies, subject, comment_id, age_hours)
