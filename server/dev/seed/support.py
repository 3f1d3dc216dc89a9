from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta

import time_machine
from sqlalchemy import select

from bobbin.core.clock import get_current_time
from bobbin.core.database import db
from bobbin.models.accounts import User
from bobbin.models.hobbies import Hobby
from bobbin.models.products import Product


@contextmanager
def backdate_events(age_hours: float) -> Iterator[None]:
    with time_machine.travel(get_current_time() - timedelta(hours=age_hours)):
        yield
        db.session.flush()


def get_user(handle: str) -> User:
    return db.session.scalars(select(User).where(User.handle == handle)).one()


def get_hobby_id(slug: str) -> int:
    return db.session.scalars(select(Hobby.id).where(Hobby.slug == slug)).one()


def load_product_by_title(title: str) -> Product:
    return db.session.scalars(select(Product).where(Product.title == title)).one()
