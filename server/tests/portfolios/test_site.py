import json
import re

import pytest

from tests.support.portfolios import create_portfolio, publish_portfolio, set_published, set_slug


def set_business_name(owner, business_name):
    owner.upsert_record("account", owner.account_id, {"businessName": business_name})


def test_slug_comes_from_the_business_name(owner):
    set_business_name(owner, "Zoë’s Photo & Co.")

    assert create_portfolio(owner)["slug"] == "zoes-photo-co"


def test_second_business_with_the_same_name_gets_a_suffix(owner, other_owner):
    set_business_name(owner, "Twin Booths")
    set_business_name(other_owner, "Twin Booths")
    create_portfolio(owner)

    assert re.fullmatch("twin-booths-[0-9a-f]{6}", create_portfolio(other_owner)["slug"])


def test_repeated_creation_keeps_one_portfolio(owner):
    owner.post("/portfolio")
    owner.post("/portfolio")

    assert len(owner.list_records("portfolio")) == 1


def test_new_slug_moves_the_site(owner, client):
    old_url = publish_portfolio(owner)["pageUrl"]

    set_slug(owner, "moved-booths")

    assert [client.get(url).status_code for url in (old_url, "/s/moved-booths")] == [404, 200]


def test_slug_of_another_account_is_refused(owner, other_owner):
    response = set_slug(other_owner, create_portfolio(owner)["slug"])

    assert (response.status_code, response.json()["error"]["code"]) == (409, "slug_taken")


@pytest.mark.parametrize("slug", ["ab", "a" * 41, "Upper", "two--hyphens", "a/b/c", "-edge"])
def test_malformed_slug_is_refused(owner, slug):
    assert set_slug(owner, slug).status_code == 422


def test_operator_may_not_call_any_route(operator):
    responses = [
        operator.post("/portfolio"),
        set_slug(operator, "operator-site"),
        set_published(operator, True),
    ]

    assert [response.status_code for response in responses] == [403, 403, 403]


def test_new_portfolio_is_not_public(owner, client):
    assert client.get(create_portfolio(owner)["pageUrl"]).status_code == 404


def test_unpublishing_removes_the_site(owner, client):
    portfolio = publish_portfolio(owner)

    set_published(owner, False)

    assert client.get(portfolio["pageUrl"]).status_code == 404


def test_preview_needs_its_token(owner, client):
    portfolio = create_portfolio(owner)

    assert client.get(portfolio["previewUrl"]).status_code == 200
    assert client.get(f"{portfolio['pageUrl']}?preview=1").status_code == 404


@pytest.mark.parametrize(("url_field", "expected"), [("pageUrl", "all"), ("previewUrl", "noindex")])
def test_only_the_published_page_is_indexable(owner, client, url_field, expected):
    assert client.get(publish_portfolio(owner)[url_field]).headers["X-Robots-Tag"] == expected


def test_structured_data_describes_the_business(owner, client):
    set_business_name(owner, "Metadata Booths")
    portfolio = publish_portfolio(owner, about="Since 2019.", serviceArea="Portland")

    html = client.get(portfolio["pageUrl"]).text

    assert json.loads(re.search(r'ld\+json">(.*?)</script>', html)[1]) == {
        "@context": "https://schema.org",
        "@type": "LocalBusiness",
        "name": "Metadata Booths",
        "url": "http://testserver/s/metadata-booths",
        "description": "Since 2019.",
        "areaServed": "Portland",
    }


def test_owner_text_is_escaped(owner, client):
    markup = '"></script><script>alert(1)'
    portfolio = publish_portfolio(
        owner, headline=markup, about=markup, services=[markup], serviceArea=markup
    )

    assert "<script>alert(1)" not in client.get(portfolio["pageUrl"]).text


@pytest.mark.parametrize(
    ("phone", "expected"), [("+14155550123", "+1 415-555-0123"), ("+9991234567", "+9991234567")]
)
def test_phone_number_is_grouped_when_its_country_is_known(owner, client, phone, expected):
    portfolio = publish_portfolio(owner, contactPhone=phone)

    assert f">{expected}</a>" in client.get(portfolio["pageUrl"]).text
