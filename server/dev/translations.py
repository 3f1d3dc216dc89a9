"""Finds the translatable texts of the source, and synchronizes each language's catalog with them."""

from babel.messages import Catalog
from babel.messages.extract import extract_from_dir
from babel.messages.pofile import read_po, write_po

from bobbin.core.languages import TRANSLATIONS_DIRECTORY, Language, get_catalog_path

TRANSLATED_LANGUAGES = [language for language in Language if language is not Language.EN]
EXTRACTION_METHODS = [("**.py", "python"), ("templates/**.html", "jinja2"), ("templates/**.txt", "jinja2")]


def extract_source_catalog() -> Catalog:
    catalog = Catalog()
    keywords = {"_": None, "translate_text": None, "mark_translatable": None, "translate_plural": (1, 2)}
    for path, _line_number, text, *_ in extract_from_dir(
        TRANSLATIONS_DIRECTORY.parent, EXTRACTION_METHODS, keywords=keywords
    ):
        catalog.add(text, locations=[(path, 0)])
    return catalog


def read_catalog(language: Language) -> Catalog:
    with get_catalog_path(language).open("rb") as catalog_file:
        return read_po(catalog_file)


def update_catalogs() -> None:
    source_catalog = extract_source_catalog()
    for language in TRANSLATED_LANGUAGES:
        catalog = read_catalog(language)
        catalog.update(source_catalog, no_fuzzy_matching=True, update_creation_date=False)
        with get_catalog_path(language).open("wb") as catalog_file:
            write_po(catalog_file, catalog, width=120, ignore_obsolete=True, include_lineno=False)
