"""Finds each domain package's models, router, entities and tasks by file name."""

from importlib import import_module
from pathlib import Path
from types import ModuleType

PACKAGE_DIRECTORY = Path(__file__).parent.parent


def import_domain_modules(suffix: str) -> list[ModuleType]:
    """Import every `boothlight/<package>/*<suffix>.py`, in alphabetical order."""
    return [
        import_module(f"boothlight.{path.parent.name}.{path.stem}")
        for path in sorted(PACKAGE_DIRECTORY.glob(f"*/*{suffix}.py"))
    ]
