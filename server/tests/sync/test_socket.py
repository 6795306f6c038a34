import pytest
from starlette.websockets import WebSocketDisconnect


def test_write_tells_a_connected_device_to_pull(owner):
    with owner.client.websocket_connect("/sync/socket") as socket:
        socket.send_text(owner.tokens["accessToken"])
        socket.receive_text()

        owner.create_event()

        assert socket.receive_text() == "pull"


def test_invalid_token_closes_the_socket(client):
    with client.websocket_connect("/sync/socket") as socket:
        socket.send_text("not a token")

        with pytest.raises(WebSocketDisconnect) as disconnection:
            socket.receive_text()

    assert disconnection.value.code == 1008
