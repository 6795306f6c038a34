import socket

allocated_ports: set[int] = set()


def allocate_port() -> int:
    """Return a free loopback port. The kernel may repeat one that is allocated but not bound."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        port: int = listener.getsockname()[1]
        if port in allocated_ports:
            return allocate_port()
    allocated_ports.add(port)
    return port


def is_listening(port: int) -> bool:
    with socket.socket() as connection:
        return connection.connect_ex(("127.0.0.1", port)) == 0
