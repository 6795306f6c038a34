"""A valid request for every route, including the public pages, and the schemas of its parts."""

import hashlib
import json
import time
from collections import defaultdict
from dataclasses import dataclass
from functools import cache
from typing import Annotated
from urllib.parse import quote

from fastapi.routing import APIRoute
from pydantic import TypeAdapter

from boothlight.core.discovery import import_domain_modules
from boothlight.payments.signatures import build_signature_header
from boothlight.portfolios.schemas import InquiryCreate
from boothlight.proposals.schemas import ProposalAcceptance, ProposalDecline
from dev.payments.fake_gateway import SIGNATURE_HEADER, WEBHOOK_SECRET, WebhookBody
from tests.support.api_user import PASSWORD, build_operation, generate_id
from tests.support.example_account import build_route_bodies, find_referenced_id
from tests.support.images import build_jpeg

# openapi.json omits the public pages, so the routes come from the routers.
ALL_ROUTES = [route for module in import_domain_modules("router") for route in module.router.routes]
# A key has the form "GET /g/{token}".
HTTP_ROUTES = {
    f"{method} {route.path}": route
    for route in ALL_ROUTES
    if isinstance(route, APIRoute)
    for method in route.methods
}

URLENCODED_ROUTE_NAMES = {
    "accept_proposal",
    "decline_proposal",
    "submit_inquiry",
    "submit_password",
}
MULTIPART_ROUTE_NAMES = {"save_virtual_photo", "upload_asset", "upload_capture"}
PHOTO = build_jpeg((60, 40))


def build_object_schema(**field_types):
    return {"properties": {name: {"type": type_name} for name, type_name in field_types.items()}}


# The bodies that a route parses itself, and the one whose declared schema includes its file.
BODY_SCHEMAS = {
    "accept_proposal": ProposalAcceptance.model_json_schema(),
    "decline_proposal": ProposalDecline.model_json_schema(),
    "receive_payment_webhook": WebhookBody.model_json_schema(),
    "save_virtual_photo": build_object_schema(joinsGallery="boolean"),
    "submit_inquiry": InquiryCreate.model_json_schema(),
    "upload_asset": build_object_schema(md5="string"),
    "upload_capture": build_object_schema(md5="string"),
}


@cache
def get_body_schema(route_key):
    route = HTTP_ROUTES[route_key]
    if route.name in BODY_SCHEMAS or route.body_field is None:
        return BODY_SCHEMAS.get(route.name)
    return route.body_field.field_info.annotation.model_json_schema()


def list_parameter_fields(dependant):
    inherited_fields = [
        field for child in dependant.dependencies for field in list_parameter_fields(child)
    ]
    return [*dependant.path_params, *dependant.query_params, *inherited_fields]


@cache
def get_parameter_schema(route_key):
    properties = {}
    for field in list_parameter_fields(HTTP_ROUTES[route_key].dependant):
        annotation = Annotated[field.field_info.annotation, None, *field.field_info.metadata]
        properties[field.alias] = TypeAdapter(annotation).json_schema()
    return {"properties": properties}


def quote_value(value):
    text = value if isinstance(value, str) else json.dumps(value)
    return quote(text, safe="", errors="surrogatepass")


def encode_fields(fields):
    return "&".join(f"{quote_value(name)}={quote_value(value)}" for name, value in fields.items())


@dataclass(frozen=True)
class RouteRequest:
    route_key: str
    # Path and query parameters.
    parameters: dict
    body: dict | None

    def build_url(self):
        route = HTTP_ROUTES[self.route_key]
        segments = {name: quote_value(value) for name, value in self.parameters.items()}
        query = {
            name: value
            for name, value in self.parameters.items()
            if name not in route.param_convertors
        }
        return f"{route.path.format_map(defaultdict(str, segments))}?{encode_fields(query)}"

    def encode_body(self):
        """Return keyword arguments of the client's `request`."""
        route_name = HTTP_ROUTES[self.route_key].name
        if route_name in MULTIPART_ROUTE_NAMES:
            fields = {name: quote_value(value) for name, value in self.body.items()}
            return {"data": fields, "files": {"file": PHOTO}, "headers": {}}
        if route_name in URLENCODED_ROUTE_NAMES:
            headers = {"Content-Type": "application/x-www-form-urlencoded"}
            return {"content": encode_fields(self.body), "headers": headers}
        content = json.dumps(self.body).encode()
        headers = {"Content-Type": "application/json"}
        if route_name == "receive_payment_webhook":
            signature = build_signature_header(WEBHOOK_SECRET, content, int(time.time()))
            headers[SIGNATURE_HEADER] = signature
        return {"content": content, "headers": headers}

    def send_as(self, user, **body_options):
        method = self.route_key.split()[0]
        options = body_options or self.encode_body()
        options["headers"] = user.headers | options["headers"]
        return user.client.request(method, self.build_url(), **options)


def build_body(business, route_name):
    owner = business.owner
    device = {"installationId": generate_id(), "label": "Booth", "kind": "tablet"}
    credentials = {"email": owner.email, "password": PASSWORD, "device": device}
    operation = build_operation("event", generate_id(), {"name": "Gala"}, baseUpdatedAt="1")
    answers = {question["id"]: "5" for question in business.records["survey"]["questions"]}
    checksum = {"md5": hashlib.md5(PHOTO).hexdigest()}
    bodies = build_route_bodies(business.ids) | {
        "accept_proposal": {"name": "Priya"},
        "change_password": {"currentPassword": PASSWORD, "newPassword": PASSWORD},
        "decline_proposal": {"reason": "The date moved."},
        "email_virtual_photo": {"email": "ana@example.com", "hasConsent": True},
        "push_operations": {"deviceId": owner.device_id, "ops": [operation]},
        "receive_payment_webhook": {
            "reference": business.checkout_reference,
            "outcome": "succeeded",
            "amountCents": 12500,
            "currency": "USD",
        },
        "refresh_session": {"refreshToken": owner.tokens["refreshToken"]},
        "register_owner": credentials | {"name": "Maya", "email": "new.owner@example.com"},
        "render_capture": {"composition": business.composition},
        "request_password_reset": {"email": owner.email},
        "save_virtual_answers": {"answers": answers},
        "save_virtual_photo": {"joinsGallery": True},
        "sign_in": credentials,
        "sign_out": {"refreshToken": owner.tokens["refreshToken"]},
        "submit_inquiry": {"name": "Ana", "email": "ana@example.com", "eventDate": "2099-06-12"},
        "submit_password": {"password": PASSWORD, "confirmation": PASSWORD},
        "upload_asset": checksum,
        "upload_capture": checksum,
    }
    return bodies.get(route_name)


def get_link_token(business, route):
    """Return the token or slug that follows the first path segment of a public page."""
    records = business.records
    links = {
        "a": business.logo_url,
        "c": records["capture"]["guestToken"],
        "g": records["event"]["galleryToken"],
        "p": records["proposal"]["publicToken"],
        "password": business.password_url,
        "r": records["recap"]["pageUrl"],
        "s": records["portfolio"]["slug"],
        "tv": records["slideshowLink"]["pageUrl"],
        "v": records["event"]["virtualSlug"],
    }
    return links[route.path.split("/")[1]].rpartition("/")[2]


def build_parameters(business, route):
    parameters = {}
    for name in route.param_convertors:
        if name.endswith(("token", "slug")):
            parameters[name] = get_link_token(business, route)
        elif name == "variant":
            parameters[name] = "media"
        else:
            parameters[name] = find_referenced_id(business.ids | {"visit": business.visit_id}, name)
    overrides = {
        "get_account_analytics": {"year": 2099},
        "open_checkout": {"token": business.accepted_proposal["publicToken"]},
        "render_capture": {"capture_id": business.clip["id"]},
        "save_virtual_photo": {"visit_id": generate_id()},
        "send_proposal": {"proposal_id": business.draft["id"]},
        "upload_asset": {"asset_id": business.empty_asset["id"]},
        "upload_capture": {"capture_id": business.empty_capture["id"]},
    }
    return parameters | overrides.get(route.name, {})


def build_example_request(business, route_key):
    route = HTTP_ROUTES[route_key]
    return RouteRequest(
        route_key, build_parameters(business, route), build_body(business, route.name)
    )
