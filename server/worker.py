"""The entry point of `celery -A worker worker`. It loads no engines and opens no database."""

from flask import Flask

from tablemate.config import Settings, read_settings
from tablemate.logs import configure_logging
from tablemate.payments.receipt_queue import init_receipt_queue

configure_logging()
settings = read_settings(Settings)
if not settings.redis_url:
    raise SystemExit("REDIS_URL: required by the worker. Without it, the server sends receipts.")

flask_app = Flask("tablemate")
flask_app.config["SETTINGS"] = settings
celery = init_receipt_queue(flask_app, settings)
