from flask import Blueprint

from bobbin.core.api import api_operation
from bobbin.hobbies.catalog import load_catalog
from bobbin.hobbies.schemas import CatalogResponse

blueprint = Blueprint("hobbies", __name__)


@blueprint.get("/hobbies")
@api_operation
def get_hobby_catalog() -> CatalogResponse:
    """List every category with its hobbies."""
    return load_catalog()
