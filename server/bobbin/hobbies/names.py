"""The catalog is stored in English. Each other language has a file that maps those names to its own."""

import json
from functools import cache
from typing import cast

from sqlalchemy import bindparam, func
from sqlalchemy.dialects.postgresql import JSONB

from bobbin.core.languages import TRANSLATIONS_DIRECTORY, Language, get_language
from bobbin.models.hobbies import Hobby


def translate_hobby_name(english_name: str) -> str:
    """Translate the name of a hobby or a category."""
    return _get_current_names().get(english_name, english_name)


@cache
def load_hobby_names(language: Language) -> dict[str, str]:
    if language is Language.EN:
        return {}
    return cast(dict[str, str], json.loads((TRANSLATIONS_DIRECTORY / language / "hobbies.json").read_bytes()))


def _get_current_names() -> dict[str, str]:
    return load_hobby_names(get_language())


_current_names = bindparam("hobby_names", type_=JSONB(), callable_=_get_current_names)
TRANSLATED_HOBBY_NAME = func.coalesce(func.jsonb_extract_path_text(_current_names, Hobby.name), Hobby.name)
