from datetime import date
from functools import cache

from babel.dates import format_date
from jinja2 import Environment, FileSystemLoader, StrictUndefined, select_autoescape

from boothlight.core.discovery import PACKAGE_DIRECTORY


def format_long_date(value: date) -> str:
    return format_date(value, "long", locale="en_US")


@cache
def get_environment() -> Environment:
    environment = Environment(
        loader=FileSystemLoader(sorted(PACKAGE_DIRECTORY.glob("*/templates"))),
        autoescape=select_autoescape(),
        undefined=StrictUndefined,
        trim_blocks=True,
        lstrip_blocks=True,
    )
    environment.filters["long_date"] = format_long_date
    return environment


def render_template(template_name: str, **context: object) -> str:
    """Render a template from the `templates` directory of any package."""
    return get_environment().get_template(template_name).render(context)
