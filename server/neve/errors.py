"""The error that services raise for unusable input."""

from collections.abc import Callable

from neve.inputs.text import sanitize_text


class InputError(ValueError):
    """A file or value cannot be used. The message names the cause.

    `template` is a string literal with `%(name)s` placeholders for `values`, so that Babel can
    extract it. `str(error)` is the English message; the console shows its translation.
    A value may itself be an InputError, which is then translated too.
    """

    def __init__(self, template: str, /, **values: object) -> None:
        self.template = template
        self.values = values
        super().__init__(self.format_message(str))

    def format_message(self, translate: Callable[[str], str]) -> str:
        if not self.values:
            return translate(self.template)
        values = {
            name: value.format_message(translate) if isinstance(value, InputError) else value
            for name, value in self.values.items()
        }
        # A value that quotes the input can hold characters that no page can encode.
        return sanitize_text(translate(self.template) % values)
