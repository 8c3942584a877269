"""A loopback stand-in for gorush's documented `POST /api/push`."""

import json
from http.server import BaseHTTPRequestHandler, HTTPServer

MAX_NOTIFICATION_COUNT = 100


def is_valid_notification(notification):
    tokens = notification.get("tokens")
    return notification.get("platform") in (1, 2) and bool(tokens) and all(tokens)


class GorushHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        request_body = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        notifications = request_body.get("notifications", [])
        if self.path != "/api/push":
            self.send_json(404, {})
        elif not 0 < len(notifications) <= MAX_NOTIFICATION_COUNT:
            self.send_json(400, {"code": 400, "message": "Number of notifications over limit"})
        else:
            # gorush also answers 200 for a notification that it drops.
            self.server.notifications += filter(is_valid_notification, notifications)
            self.send_json(200, {"counts": len(notifications), "logs": [], "success": "ok"})

    def send_json(self, status_code, body):
        self.send_response(status_code)
        self.end_headers()
        self.wfile.write(json.dumps(body).encode())


class MockGorush(HTTPServer):
    def __init__(self):
        super().__init__(("127.0.0.1", 0), GorushHandler)
        self.notifications = []
        self.url = f"http://127.0.0.1:{self.server_port}"

    def list_tokens(self):
        return [token for notification in self.notifications for token in notification["tokens"]]
