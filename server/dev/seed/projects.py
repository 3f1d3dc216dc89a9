from uuid import UUID, uuid4

from sqlalchemy import select

from bobbin.core.database import db
from bobbin.models.posts import Post
from bobbin.models.products import Product
from bobbin.projects.editing import insert_project
from bobbin.projects.follows import set_project_follow
from bobbin.projects.schemas import CreateProjectRequest, MaterialRequest
from dev.seed.data_files import PROJECTS
from dev.seed.support import get_hobby_id, get_user, load_product_by_title


def create_projects(post_ids_by_cover: dict[str, UUID]) -> None:
    for seed_project in PROJECTS:
        materials = [
            MaterialRequest(name=name, product_id=db.session.scalar(select(Product.id).filter_by(title=name)))
            for name in seed_project.materials
        ]
        draft = CreateProjectRequest(
            idempotency_key=uuid4().hex,
            title=seed_project.title,
            hobby_id=get_hobby_id(seed_project.hobby),
            status=seed_project.status,
            materials=materials,
        )
        project_id = insert_project(get_user(seed_project.owner), draft)
        posts = [db.session.get_one(Post, post_ids_by_cover[cover]) for cover in seed_project.covers]
        for post in posts:
            post.project_id = project_id
        product = load_product_by_title(seed_project.product)
        posts[-1].product_id = product.id
        if product.title == seed_project.title:
            product.project_id = project_id
        for handle in seed_project.followers:
            set_project_follow(get_user(handle), project_id, is_followed=True)
