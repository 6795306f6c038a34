from fastapi import FastAPI
from fastapi.staticfiles import StaticFiles

from boothlight.core.body_limit import BodyLimitMiddleware, handle_too_large_stream
from boothlight.core.connectivity import require_postgresql, require_redis
from boothlight.core.database import get_engine
from boothlight.core.discovery import import_domain_modules
from boothlight.core.error_handlers import add_error_handlers
from boothlight.core.errors import ErrorResponse
from boothlight.core.settings import Settings, get_settings
from boothlight.payments.gateway import PaymentGateway, load_payment_gateway
from boothlight.public_pages.responses import STATIC_DIRECTORY


def create_app(settings: Settings, payment_gateway: PaymentGateway | None) -> FastAPI:
    app = FastAPI(
        title="Boothlight",
        version="1.0.0",
        openapi_url=None,
        responses={"4XX": {"model": ErrorResponse}},
        generate_unique_id_function=lambda route: route.name,
    )
    settings.media_root.mkdir(parents=True, exist_ok=True)
    app.state.payment_gateway = payment_gateway
    app.add_middleware(BodyLimitMiddleware)
    app.add_exception_handler(413, handle_too_large_stream)
    add_error_handlers(app)
    import_domain_modules("models")
    for module in import_domain_modules("router"):
        app.include_router(module.router)
    app.mount("/static", StaticFiles(directory=STATIC_DIRECTORY))
    return app


def create_production_app() -> FastAPI:
    require_postgresql(get_engine())
    require_redis()
    settings = get_settings()
    return create_app(settings, load_payment_gateway(settings))
