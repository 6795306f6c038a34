#!/bin/sh
# Runs the real server, emptied, with the database, Redis index and ports that tests use.
set -e
export HOST=127.0.0.1 PORT="${E2E_PORT:-8100}"
export DATABASE_URL="${E2E_DATABASE_URL:-postgresql:///boothlight_e2e}"
export REDIS_URL="${E2E_REDIS_URL:-redis://127.0.0.1:6379/2}"
export MEDIA_ROOT="$PWD/build/e2e-media"
unset SMTP_URL PUBLIC_BASE_URL

npm run server:prepare -- --reset
exec npm run server:start
