from flask_babel import lazy_gettext
from wtforms import BooleanField, PasswordField, RadioField, SelectChoice
from wtforms.validators import EqualTo, InputRequired
from wtforms.widgets import EmailInput

from neve.console.fields import TextField
from neve.console.forms import ConsoleForm
from neve.console.i18n import LANGUAGE_NAMES, get_language
from neve.editors.passwords import MIN_PASSWORD_LENGTH


class EmailForm(ConsoleForm):
    email = TextField(lazy_gettext("Email"), [InputRequired()], widget=EmailInput())


class SignInForm(EmailForm):
    password = PasswordField(lazy_gettext("Password"), [InputRequired()])


class NewPasswordForm(ConsoleForm):
    new_password = PasswordField(
        lazy_gettext("New password"),
        [InputRequired()],
        description=lazy_gettext("At least %(count)s characters.", count=MIN_PASSWORD_LENGTH),
        render_kw={"autocomplete": "new-password", "minlength": MIN_PASSWORD_LENGTH},
    )
    repeated_password = PasswordField(
        lazy_gettext("Repeat the password"),
        [InputRequired(), EqualTo("new_password", lazy_gettext("The two passwords differ."))],
        render_kw={"autocomplete": "new-password"},
    )


class PasswordChangeForm(NewPasswordForm):
    current_password = PasswordField(
        lazy_gettext("Current password"),
        [InputRequired()],
        render_kw={"autocomplete": "current-password"},
    )


class ProfileForm(ConsoleForm):
    name = TextField(lazy_gettext("Name"), [InputRequired()], max_length=100)
    mail_language = RadioField(
        lazy_gettext("Language of emails"),
        choices=[SelectChoice(language, name) for language, name in LANGUAGE_NAMES.items()],
        default=get_language,
    )


class AccountForm(ProfileForm):
    receives_alerts = BooleanField(
        lazy_gettext("Email me alerts"),
        description=lazy_gettext(
            "One email when a feed keeps failing or the bulletin is about to expire."
        ),
    )


class InvitationForm(EmailForm, ProfileForm):
    is_administrator = BooleanField(
        lazy_gettext("Administrator"),
        description=lazy_gettext("Can also invite and deactivate editors."),
    )
