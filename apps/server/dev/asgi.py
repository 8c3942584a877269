"""The application, with a way in for the browser preview's socket.

A browser cannot set handshake headers, so the preview offers the subprotocols `bearer` and TOKEN.
"""

from typing import Any

from config.asgi import application as production_application


async def application(scope: Any, receive: Any, send: Any) -> None:
    async def send_with_subprotocol(message: Any) -> None:
        is_accept = message["type"] == "websocket.accept"
        await send({**message, "subprotocol": "bearer"} if is_accept else message)

    match scope.get("subprotocols"):
        case ["bearer", token]:
            scope["headers"] = [*scope["headers"], (b"authorization", f"Bearer {token}".encode())]
            await production_application(scope, receive, send_with_subprotocol)
        case _:
            await production_application(scope, receive, send)
