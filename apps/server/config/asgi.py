import os

from channels.routing import ProtocolTypeRouter, URLRouter
from django.core.asgi import get_asgi_application
from django.urls import path
from django.utils.module_loading import import_string

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

http_application = get_asgi_application()
# The consumer imports models, so it can load only after Django is set up.
socket_consumer = import_string("conclave.realtime.consumer.SocketConsumer")

application = ProtocolTypeRouter(
    {
        "http": http_application,
        "websocket": URLRouter([path("socket", socket_consumer.as_asgi())]),
    }
)
