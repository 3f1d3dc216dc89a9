"""The language of emails, pages and reference data. Source texts are English, and `translations/` has the rest."""

import re
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import date, timedelta
from enum import StrEnum, auto
from functools import cache
from gettext import GNUTranslations, NullTranslations
from io import BytesIO
from pathlib import Path
from typing import cast

from babel import Locale
from babel.dates import format_date, format_timedelta
from babel.messages.mofile import write_mo
from babel.messages.pofile import read_po
from babel.units import format_unit
from flask import g, has_request_context, request

TRANSLATIONS_DIRECTORY = Path(__file__).parents[1] / "translations"


class Language(StrEnum):
    EN = auto()
    ES = auto()
    DE = auto()
    AR = auto()


def get_language() -> Language:
    """Return the language of the enclosing `use_language`, or else that of the Accept-Language header."""
    if "language" not in g:
        # Werkzeug's `best_match` would prefer an exact "en" to a "de-AT" of higher quality.
        tags = request.accept_languages.values() if has_request_context() else []
        codes = [tag.partition("-")[0].lower() for tag in tags]
        g.language = next((Language(code) for code in codes if code in list(Language)), Language.EN)
    return cast(Language, g.language)


def get_locale() -> Locale:
    return _load_locale(get_language())


@contextmanager
def use_language(language: str) -> Iterator[None]:
    previous_language = get_language()
    g.language = Language(language)
    try:
        yield
    finally:
        g.language = previous_language


def translate_text(text: str, /, **values: object) -> str:
    """Translate `text`, and replace its `{name}` placeholders with `values`. Templates call this as `_`."""
    return _load_translations(get_language()).gettext(text).format(**_isolate_directions(values))


def translate_plural(singular_text: str, plural_text: str, count: int, /, **values: object) -> str:
    return _load_translations(get_language()).ngettext(singular_text, plural_text, count).format(**values)


def mark_translatable(text: str) -> str:
    """Add a constant to the catalogs. It is passed to `translate_text` later."""
    return text


def format_day(day: date) -> str:
    return format_date(day, "long", get_locale())


def format_duration(duration: timedelta) -> str:
    """Format `duration` as a number of minutes, hours or days."""
    if duration >= timedelta(days=2):
        return format_unit(duration.days, "duration-day", locale=get_locale())
    return format_timedelta(duration, threshold=2, locale=get_locale())


def get_catalog_path(language: Language) -> Path:
    return TRANSLATIONS_DIRECTORY / language / "messages.po"


def _isolate_directions(values: dict[str, object]) -> dict[str, object]:
    """Stop a Latin name or address from reordering the right-to-left sentence around it."""
    if get_locale().text_direction == "ltr":
        return values
    return {
        name: f"\N{FIRST STRONG ISOLATE}{value}\N{POP DIRECTIONAL ISOLATE}"
        if re.search("[A-Za-z]", str(value))
        else value
        for name, value in values.items()
    }


@cache
def _load_locale(language: Language) -> Locale:
    return Locale(language.value)


@cache
def _load_translations(language: Language) -> NullTranslations:
    """Compile the catalog in memory, so that a deployment needs no build step."""
    if language is Language.EN:
        return NullTranslations()
    compiled_catalog = BytesIO()
    with get_catalog_path(language).open("rb") as catalog_file:
        write_mo(compiled_catalog, read_po(catalog_file))
    return GNUTranslations(BytesIO(compiled_catalog.getvalue()))
