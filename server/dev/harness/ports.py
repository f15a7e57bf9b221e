import socket


def reserve_port() -> int:
    """Returns a loopback port in TIME_WAIT, which a server can bind with SO_REUSEADDR.

    Unlike a port that is merely free, the kernel assigns it to no other socket in the meantime.
    """
    with (
        socket.create_server(("127.0.0.1", 0)) as listener,
        socket.create_connection(listener.getsockname()),
    ):
        # The side that closes first enters TIME_WAIT.
        accepted_socket, _ = listener.accept()
        accepted_socket.close()
        return int(listener.getsockname()[1])
