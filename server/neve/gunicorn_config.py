"""Settings of the production web server: `gunicorn --config python:neve.gunicorn_config`."""

wsgi_app = "neve.app:create_app()"
workers = 2
# Each open console tab holds one thread for its WebSocket.
threads = 32
# An open WebSocket never finishes, so each stop waits for the whole timeout.
graceful_timeout = 10
# At "warning", gunicorn logs the client address of a malformed request.
loglevel = "error"
control_socket_disable = True
