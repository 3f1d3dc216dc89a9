from tests.support.commands import run_command


def test_operator_command_grants_the_moderator_role(app, member):
    run_command(app, "set-role", member.user.auth_subject.upper(), "moderator")

    assert member.get("/me").json["role"] == "moderator"
