from fastapi.middleware.cors import CORSMiddleware

from boothlight.core.settings import get_settings
from boothlight.main import create_app
from dev.payments import card_page
from dev.payments.fake_gateway import FakeGateway

api = create_app(get_settings(), FakeGateway(get_settings()))
api.include_router(card_page.router)

# The browser preview has another origin than the API; a phone needs no CORS headers.
app = CORSMiddleware(api, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"])
