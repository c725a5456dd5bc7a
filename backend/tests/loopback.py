import socket

from dev.loopback import serve_on_loopback

__all__ = ["find_free_port", "serve_on_loopback"]


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]
