"""Normalization and length limits of text that members write."""

from dataclasses import dataclass

import regex
from pydantic import GetCoreSchemaHandler, GetJsonSchemaHandler
from pydantic.json_schema import JsonSchemaValue
from pydantic_core import CoreSchema, core_schema

# One grapheme can carry any number of combining marks, so the UTF-8 size is limited too.
MAX_AVERAGE_GRAPHEME_BYTES = 16

GRAPHEME_PATTERN = regex.compile(r"\X")
# Bidirectional embeddings and overrides would also reorder the text around a name.
CONTROL_CHARACTER_PATTERN = regex.compile(r"(?![\n\t])[\p{Cc}\u202a-\u202e\u2066-\u2069]")
VISIBLE_CHARACTER_PATTERN = regex.compile(r"[^\s\p{Default_Ignorable_Code_Point}]")


def count_graphemes(text: str) -> int:
    return len(GRAPHEME_PATTERN.findall(text))


@dataclass(frozen=True, kw_only=True)
class UserText:
    """Pydantic annotation: `Annotated[str, UserText(max_graphemes=50)]`.

    The limit reaches the app as `x-maxGraphemes` in the OpenAPI file.
    """

    max_graphemes: int
    is_multiline: bool = False
    is_required: bool = False

    def validate_text(self, text: str) -> str:
        text = "\n".join(text.splitlines()) if self.is_multiline else " ".join(text.split())
        text = CONTROL_CHARACTER_PATTERN.sub("", text).strip()
        if not VISIBLE_CHARACTER_PATTERN.search(text):
            text = ""

        max_bytes = self.max_graphemes * MAX_AVERAGE_GRAPHEME_BYTES
        if self.is_required and not text:
            raise ValueError("text must not be blank")
        if len(text.encode()) > max_bytes:
            raise ValueError(f"text exceeds {max_bytes} bytes")
        if len(text) > self.max_graphemes and count_graphemes(text) > self.max_graphemes:
            raise ValueError(f"text exceeds {self.max_graphemes} characters")
        return text

    def __get_pydantic_core_schema__(self, source_type: type, handler: GetCoreSchemaHandler) -> CoreSchema:
        return core_schema.no_info_after_validator_function(self.validate_text, handler(source_type))

    def __get_pydantic_json_schema__(self, schema: CoreSchema, handler: GetJsonSchemaHandler) -> JsonSchemaValue:
        return {**handler(schema), "x-maxGraphemes": self.max_graphemes}
