"""Environment variables that connect the console to the mail and identity stand-ins."""

from dev.server.environment import API_PORT, BASE_URL

SMTP_PORT = API_PORT + 2
OIDC_ISSUER = f"{BASE_URL}/dev/identity"
OIDC_CLIENT_ID = "neve-console"
OIDC_CLIENT_SECRET = "development-client-secret"  # noqa: S105

CONSOLE_ENVIRONMENT = {
    "MAIL_SERVER": "127.0.0.1",
    "MAIL_PORT": str(SMTP_PORT),
    "MAIL_SECURITY": "none",
    "MAIL_SENDER": "console@example.org",
    "OIDC_ISSUER": OIDC_ISSUER,
    "OIDC_CLIENT_ID": OIDC_CLIENT_ID,
    "OIDC_CLIENT_SECRET": OIDC_CLIENT_SECRET,
}
