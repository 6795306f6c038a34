"""Development tooling. Importing this package gives each unset setting a local default."""

import os
from pathlib import Path

SERVER_DIRECTORY = Path(__file__).parent.parent
HOST = os.environ.get("HOST", "127.0.0.1")
PORT = int(os.environ.get("PORT", "8000"))

DEFAULT_SETTINGS = {
    "DATABASE_URL": "postgresql:///boothlight_dev",
    "REDIS_URL": "redis://127.0.0.1:6379/0",
    "SMTP_URL": f"smtp://127.0.0.1:{PORT + 1}",
    "MEDIA_ROOT": str(SERVER_DIRECTORY / ".data" / "media"),
    "PUBLIC_BASE_URL": f"http://{HOST}:{PORT}",
    "SECRET_KEY": "development-secret-key-not-for-production",
    "MAIL_FROM": "photos@boothlight.example",
    "SUPPORT_EMAIL": "support@boothlight.example",
    "COMMUNITY_URL": "https://community.boothlight.example",
}

for setting_name, default_value in DEFAULT_SETTINGS.items():
    os.environ.setdefault(setting_name, default_value)
