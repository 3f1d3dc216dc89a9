from flask import Blueprint, Response

from bobbin.core.api import allow_anonymous, api_operation
from bobbin.core.pages import render_page
from bobbin.legal.documents import build_legal_document
from bobbin.legal.schemas import LegalDocumentName, LegalDocumentQuery, LegalDocumentResponse

blueprint = Blueprint("legal", __name__)


@blueprint.get("/legal")
@api_operation
@allow_anonymous
def get_legal_document(query: LegalDocumentQuery) -> LegalDocumentResponse:
    """Return the terms, privacy policy or community rules in the language of the request."""
    return build_legal_document(query.name)


@blueprint.get(f"/legal/<any({', '.join(LegalDocumentName)}):name>")
@allow_anonymous
def show_legal_page(name: str) -> Response:
    return render_page("legal/document.html", document=build_legal_document(LegalDocumentName(name)))
