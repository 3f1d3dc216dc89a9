from enum import StrEnum, auto

from pydantic import ConfigDict, Field

from bobbin.core.schemas import IntegerId, RequestSchema, ResponseSchema
from bobbin.media.schemas import MediaKey

MAX_IMPORT_BYTES = 10 * 1024 * 1024
MAX_IMPORT_ROW_COUNT = 5000
MAX_PREVIEW_ROW_COUNT = 200


class ImportRowStatus(StrEnum):
    NEW = auto()
    DUPLICATE = auto()
    EXTRA_CELLS = auto()
    TOTAL = auto()
    MISSING_TITLE = auto()
    TITLE_TOO_LONG = auto()
    DESCRIPTION_TOO_LONG = auto()
    INVALID_PRICE = auto()
    OTHER_CURRENCY = auto()
    INVALID_QUANTITY = auto()


class ImportFileRequest(RequestSchema):
    model_config = ConfigDict(json_schema_extra={"x-maxBytes": MAX_IMPORT_BYTES})

    key: MediaKey = Field(description="Of the uploaded CSV file.")


class ImportRequest(ImportFileRequest):
    hobby_id: IntegerId


class ImportRowResponse(ResponseSchema):
    row_number: int = Field(description="As a spreadsheet shows it.")
    status: ImportRowStatus
    title: str
    invalid_value: str
    price_minor: int
    stock: int


class ImportSummaryResponse(ResponseSchema):
    currency: str
    new_count: int
    duplicate_count: int
    invalid_count: int
    rows: list[ImportRowResponse] = Field(description=f"Up to {MAX_PREVIEW_ROW_COUNT}, invalid rows first.")
