import pytest

from tablemate.config import Settings, read_settings


@pytest.mark.parametrize(
    ("name", "value", "expected_name"),
    [
        ("DATABASE_URL", "mysql://localhost/tablemate", "DATABASE_URL"),
        ("PAYMENT_GATEWAY_URL", "pay.example/start", "PAYMENT_GATEWAY_URL"),
        ("PAYMENT_WEBHOOK_SECRET", "whsec_", "PAYMENT_WEBHOOK_SECRET"),
        ("PAYMENT_WEBHOOK_SECRET", "whsec_abcde", "PAYMENT_WEBHOOK_SECRET"),
        ("MAIL_SERVER", "127.0.0.1", "MAIL_DEFAULT_SENDER"),
    ],
)
def test_invalid_setting_stops_the_start_by_name(monkeypatch, name, value, expected_name):
    monkeypatch.setenv("DATABASE_URL", "postgresql:///unused")
    monkeypatch.setenv("SECRET_KEY", "key")
    monkeypatch.setenv(name, value)

    with pytest.raises(SystemExit, match=f"{expected_name}: "):
        read_settings(Settings)
