from fastapi.middleware.cors import CORSMiddleware

from boothlight.core.settings import get_settings
from boothlight.main import create_app

api = create_app(get_settings())

# The browser preview has another origin than the API; a phone needs no CORS headers.
app = CORSMiddleware(api, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"])
