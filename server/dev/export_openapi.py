"""Prints the OpenAPI document: `python -m dev.export_openapi`."""

import json

from dev.app import api

if __name__ == "__main__":
    print(json.dumps(api.openapi(), indent=2))
