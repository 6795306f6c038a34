import re

NEW_PASSWORD = "a brand new password"


def get_email_link(message):
    return re.search(r"http\S+", message.get_body(["plain"]).get_content())[0]


def submit_password(client, link, password=NEW_PASSWORD):
    return client.post(link, data={"password": password, "confirmation": password})


def get_sign_in_status(client, email, password):
    return client.post("/auth/login", json={"email": email, "password": password}).status_code


def get_refresh_status(user):
    body = {"refreshToken": user.tokens["refreshToken"]}
    return user.client.post("/auth/refresh", json=body).status_code
