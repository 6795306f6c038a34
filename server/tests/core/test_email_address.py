import json

import pytest
from pydantic import TypeAdapter, ValidationError

from boothlight.core.schemas import EmailAddress
from dev import SERVER_DIRECTORY

EXAMPLES = json.loads((SERVER_DIRECTORY.parent / "test/examples/emailAddresses.json").read_bytes())


def normalize_email(text):
    try:
        return TypeAdapter(EmailAddress).validate_python(text)
    except ValidationError:
        return None


@pytest.mark.parametrize(("text", "expected"), EXAMPLES)
def test_email_is_normalized_as_in_the_app(text, expected):
    assert normalize_email(text) == expected
