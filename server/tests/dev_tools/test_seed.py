from bobbin.core.database import db
from bobbin.models.accounts import User
from bobbin.models.posts import Post
from dev.seed.community import create_community
from dev.seed.data_files import MEMBERS, POSTS
from tests.support.database import count_rows


def test_every_member_and_post_of_the_data_files_loads(app):
    with app.app_context():
        create_community()
        db.session.commit()

    assert (count_rows(User), count_rows(Post)) == (len(MEMBERS), len(POSTS))
