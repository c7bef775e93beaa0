"""Environment variables that connect the console to the mail and identity stand-ins."""

CONSOLE_ENVIRONMENT: dict[str, str] = {}
