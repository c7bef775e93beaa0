import click

from neve.cli import CommandGroup, open_transaction
from neve.editors.audit import record_action
from neve.editors.passwords import set_password
from neve.editors.service import add_editor, find_editor_by_email

cli = CommandGroup("editors", help="Manage the accounts of the editors' console.")

password_option = click.password_option(help="Prompted for if omitted.")


@cli.command("create-administrator")
@click.argument("email")
@click.option("--name", prompt=True, help="The name that other editors see.")
@click.option("--language", type=click.Choice(["fr", "en"]), default="fr", help="Language of mail.")
@password_option
def create_administrator(email: str, name: str, language: str, password: str) -> None:
    """Create an administrator, who can then invite editors from the console."""
    with open_transaction():
        editor = add_editor(email, name, is_administrator=True, mail_language=language)
        set_password(editor, password)
        record_action("Gave %(email)s administrator access", email=editor.email)
    click.echo(f"Created the administrator {email}. Sign in at /console/.")


@cli.command("set-password")
@click.argument("email")
@password_option
def replace_password(email: str, password: str) -> None:
    """Replace an editor's password and end their login sessions."""
    with open_transaction():
        editor = find_editor_by_email(email)
        if editor is None or not editor.is_active:
            raise click.ClickException(f"No active editor has the address {email}.")
        set_password(editor, password)
        record_action("Replaced the password of %(email)s", email=editor.email)
    click.echo(f"Replaced the password of {email}.")
