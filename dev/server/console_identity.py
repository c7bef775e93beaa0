"""An OpenID Connect provider that vouches for any address typed into its form."""

import secrets
import time
from functools import cache
from typing import Any
from urllib.parse import urlencode

from authlib.oauth2.rfc7636 import create_s256_code_challenge
from flask import Blueprint, redirect, render_template, request
from flask.typing import ResponseReturnValue
from joserfc import jwt
from joserfc.jwk import RSAKey

from dev.server.console_settings import OIDC_CLIENT_ID, OIDC_CLIENT_SECRET, OIDC_ISSUER
from dev.server.environment import BASE_URL

REDIRECT_URI = f"{BASE_URL}/console/oidc/callback"
TOKEN_LIFETIME_S = 300

blueprint = Blueprint("identity", __name__, url_prefix="/identity")
grants_by_code: dict[str, dict[str, str]] = {}


@cache
def get_signing_key() -> RSAKey:
    return RSAKey.generate_key(auto_kid=True)


@blueprint.get("/.well-known/openid-configuration")
def get_metadata() -> dict[str, Any]:
    return {
        "issuer": OIDC_ISSUER,
        "authorization_endpoint": f"{OIDC_ISSUER}/authorize",
        "token_endpoint": f"{OIDC_ISSUER}/token",
        "jwks_uri": f"{OIDC_ISSUER}/keys",
        "response_types_supported": ["code"],
        "subject_types_supported": ["public"],
        "id_token_signing_alg_values_supported": ["RS256"],
    }


@blueprint.get("/keys")
def list_keys() -> dict[str, Any]:
    return {"keys": [get_signing_key().as_dict(private=False)]}


@blueprint.route("/authorize", methods=["GET", "POST"])
def authorize_client() -> ResponseReturnValue:
    if (request.args["client_id"], request.args["redirect_uri"]) != (OIDC_CLIENT_ID, REDIRECT_URI):
        return {"error": "unauthorized_client"}, 400
    if request.method == "GET":
        return render_template("identity.html")
    code = secrets.token_urlsafe()
    grants_by_code[code] = request.values.to_dict()
    return redirect(f"{REDIRECT_URI}?{urlencode({'code': code, 'state': request.args['state']})}")


@blueprint.post("/token")
def issue_token() -> ResponseReturnValue:
    client = request.authorization
    if not client or (client.username, client.password) != (OIDC_CLIENT_ID, OIDC_CLIENT_SECRET):
        return {"error": "invalid_client"}, 401
    grant = grants_by_code.pop(request.form["code"], {})
    if grant.get("code_challenge") != create_s256_code_challenge(request.form["code_verifier"]):
        return {"error": "invalid_grant"}, 400
    issued_at = int(time.time())
    claims = {
        "iss": OIDC_ISSUER,
        "aud": OIDC_CLIENT_ID,
        "sub": grant["email"],
        "iat": issued_at,
        "exp": issued_at + TOKEN_LIFETIME_S,
        "nonce": grant["nonce"],
        "email": grant["email"],
        "email_verified": "is_verified" in grant,
    }
    key = get_signing_key()
    id_token = jwt.encode({"alg": "RS256", "kid": key.kid}, claims, key)
    return {"access_token": secrets.token_urlsafe(), "token_type": "Bearer", "id_token": id_token}
