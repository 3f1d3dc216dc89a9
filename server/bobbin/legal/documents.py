from datetime import timedelta

from bobbin.core.languages import format_duration, translate_text
from bobbin.core.settings import get_settings
from bobbin.legal.schemas import LegalDocumentName, LegalDocumentResponse, LegalSectionResponse
from bobbin.legal.texts import LEGAL_TEXTS


def build_legal_document(name: LegalDocumentName) -> LegalDocumentResponse:
    """Fill in the operator's details and the deployment's own rates and periods."""
    settings = get_settings()
    values = {
        "operator": settings.operator_name,
        "address": settings.operator_address,
        "support_email": settings.support_email,
        "deletion_url": f"{settings.public_base_url}/account/delete",
        "fee_percent": f"{settings.sale_fee_percent}%",
        "share_percent": f"{settings.creator_share_percent}%",
        "dispute_window": format_duration(timedelta(days=settings.dispute_window_days)),
    }
    title, sections = LEGAL_TEXTS[name]
    return LegalDocumentResponse(
        title=translate_text(title),
        sections=[
            LegalSectionResponse(heading=translate_text(heading), body=translate_text(body, **values))
            for heading, body in sections
        ],
    )
