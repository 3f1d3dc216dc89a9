from enum import StrEnum, auto

from bobbin.core.schemas import RequestSchema, ResponseSchema


class LegalDocumentName(StrEnum):
    TERMS = auto()
    PRIVACY = auto()
    RULES = auto()


class LegalDocumentQuery(RequestSchema):
    name: LegalDocumentName


class LegalSectionResponse(ResponseSchema):
    heading: str
    body: str


class LegalDocumentResponse(ResponseSchema):
    title: str
    sections: list[LegalSectionResponse]
