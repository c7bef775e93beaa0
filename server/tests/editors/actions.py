"""Requests that the account tests share."""

PASSWORD = "first-test-password"
NEW_PASSWORD = "second-test-password"


def sign_in(client, email="editor@example.org", password=PASSWORD, **request_options):
    data = {"email": email, "password": password}
    return client.post("/console/sign-in", data=data, **request_options)


def is_signed_in(client):
    return client.get("/console/session").json["is_signed_in"]


def choose_password(client, url, password=NEW_PASSWORD, **fields):
    return client.post(url, data={"new_password": password, "repeated_password": password} | fields)
