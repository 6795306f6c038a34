"""Prepares the database and the demo business: `python -m dev.prepare [--reset]`."""

import sys

from boothlight.core.connectivity import require_redis
from boothlight.core.redis_client import get_redis
from dev import HOST, PORT
from dev.database import prepare_database
from dev.demo.business import DEMO_EMAIL, DEMO_PASSWORD, DEMO_PIN, seed_demo_business
from dev.demo.seed_15_operators import DEMO_OPERATOR_EMAIL


def main() -> None:
    should_reset = "--reset" in sys.argv
    require_redis()
    if should_reset:
        get_redis().flushdb()
    prepare_database(should_reset=should_reset)
    seed_demo_business()
    print(f"API:        http://{HOST}:{PORT}")
    print(f"Mail inbox: http://127.0.0.1:{PORT + 2}")
    print(f"Preview:    http://localhost:{PORT + 3} (with npm run dev)")
    print(f"Demo login: {DEMO_EMAIL} / {DEMO_PASSWORD}, exit PIN {DEMO_PIN}")
    print(f"Operator:   {DEMO_OPERATOR_EMAIL} / {DEMO_PASSWORD}")


if __name__ == "__main__":
    main()
