from neve.editors.commands import cli
from neve.editors.service import list_editors
from tests.editors.actions import NEW_PASSWORD, PASSWORD, is_signed_in, sign_in


def run_command(cli_runner, *arguments, password=PASSWORD):
    return cli_runner.invoke(cli, arguments, input=f"{password}\n{password}\n")


def create_administrator(cli_runner, **options):
    arguments = ("create-administrator", "editor@example.org", "--name", "Administrator")
    return run_command(cli_runner, *arguments, **options)


def test_migrated_database_has_no_account(app):
    assert list_editors() == []


def test_created_administrator_can_manage_editors(cli_runner, anonymous_client):
    create_administrator(cli_runner)

    sign_in(anonymous_client)

    assert anonymous_client.get("/console/editors/").status_code == 200


def test_short_password_creates_no_account(cli_runner):
    result = create_administrator(cli_runner, password="short")

    assert "Error: The password must have 12 to 200 characters." in result.output
    assert list_editors() == []


def test_existing_account_is_not_replaced(cli_runner, editor):
    result = create_administrator(cli_runner)

    assert "Error: editor@example.org already has an account." in result.output


def test_set_password_replaces_the_password(cli_runner, anonymous_client, editor):
    run_command(cli_runner, "set-password", "editor@example.org", password=NEW_PASSWORD)

    sign_in(anonymous_client, password=NEW_PASSWORD)

    assert is_signed_in(anonymous_client)


def test_set_password_names_an_unknown_address(cli_runner):
    result = run_command(cli_runner, "set-password", "other@example.org")

    assert "Error: No active editor has the address other@example.org." in result.output
