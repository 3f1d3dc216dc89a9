from tests.support.clients import connect_socket, create_device_client, list_event_payloads, list_values


def test_current_device_is_listed_first(app, member):
    create_device_client(app, member.user)

    assert list_values(member, "/me/devices", "isCurrent") == [True, False]


def test_signing_out_elsewhere_keeps_the_current_device(app, member):
    other_device = create_device_client(app, member.user)

    member.delete("/me/devices")

    assert (member.get("/me").status_code, other_device.get("/me").status_code) == (200, 401)


def test_revoking_a_device_signs_out_only_that_device(app, member):
    other_device = create_device_client(app, member.user)
    _, other_device_id = list_values(member, "/me/devices", "id")

    member.delete(f"/me/devices/{other_device_id}")

    assert (member.get("/me").status_code, other_device.get("/me").status_code) == (200, 401)


def test_device_of_another_member_cannot_be_revoked(member, viewer):
    [device_id] = list_values(viewer, "/me/devices", "id")

    member.delete(f"/me/devices/{device_id}")

    assert viewer.get("/me").status_code == 200


def test_change_of_a_setting_reaches_other_devices(app, member):
    socket = connect_socket(create_device_client(app, member.user))

    member.put("/me/currency", json={"currency": "EUR"})

    assert list_event_payloads(socket, "account:updated") == [{}]
