from random import Random

from bobbin.accounts.avatars import set_pending_avatar
from bobbin.core.database import db
from bobbin.hobbies.selection import replace_user_hobbies
from bobbin.models.accounts import User
from bobbin.relationships.follows import add_follow
from dev.seed.data_files import MEMBERS, SeedMember
from dev.seed.media import upload_seed_file
from dev.seed.support import backdate_events, get_hobby_id, get_user


def create_member(member: SeedMember) -> None:
    user = User(
        auth_subject=member.email,
        handle=member.handle,
        display_name=member.display_name,
        bio=member.bio,
        role=member.role,
        has_edited_profile=True,
    )
    db.session.add(user)
    db.session.flush()
    replace_user_hobbies(user, [get_hobby_id(slug) for slug in member.hobbies])
    if member.avatar:
        set_pending_avatar(user, upload_seed_file(user, member.avatar))


def create_follows() -> None:
    random = Random(0)
    for member in MEMBERS:
        for handle in member.follows:
            with backdate_events(age_hours=random.uniform(1, 120)):
                add_follow(get_user(member.handle), get_user(handle).id)
