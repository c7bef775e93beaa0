"""The error that services raise for unusable input."""


class InputError(ValueError):
    """A file or value cannot be used. The message names the cause and is shown to the operator."""
