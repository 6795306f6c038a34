def create_portfolio(owner, **fields):
    owner.post("/portfolio")
    (portfolio,) = owner.list_records("portfolio")
    return owner.upsert_record("portfolio", portfolio["id"], fields)["change"]["payload"]


def set_published(owner, published):
    body = {"published": published}
    return owner.client.put("/portfolio/publication", json=body, headers=owner.headers)


def set_slug(owner, slug):
    return owner.client.put("/portfolio/slug", json={"slug": slug}, headers=owner.headers)


def publish_portfolio(owner, **fields):
    portfolio = create_portfolio(owner, **fields)
    set_published(owner, True)
    return portfolio
