import json
import re

import pytest

from tablemate.payments.messages import DEFAULT_LOCALE, LOCALE_DIRECTORY
from test.payments.processor import create_checkout_url


def read_placeholders_by_key(locale):
    messages = json.loads((LOCALE_DIRECTORY / f"{locale}.json").read_bytes())
    return {
        (group, key): sorted(re.findall(r"{\w+}", text))
        for group, texts in messages.items()
        for key, text in texts.items()
    }


@pytest.mark.parametrize("locale", ["de", "es", "fr", "ja", "zh"])
def test_locale_has_every_key_and_placeholder(locale):
    assert read_placeholders_by_key(locale) == read_placeholders_by_key(DEFAULT_LOCALE)


@pytest.mark.parametrize(
    ("accept_language", "expected_locale"),
    [
        ("ja-JP", "ja"),
        ("es-MX,en;q=0.5", "es"),
        ("en;q=0.5,ZH-Hans-CN", "zh"),
        ("th-TH,fr;q=0.8", "fr"),
        ("th-TH", "en"),
        ("", "en"),
    ],
)
def test_page_is_in_the_first_available_language(client, accept_language, expected_locale):
    page = client.get("/checkout/complete", headers={"Accept-Language": accept_language}).text

    assert f'<html lang="{expected_locale}">' in page


def test_order_page_has_the_text_and_price_format_of_its_language(authorized_client):
    url = create_checkout_url(authorized_client)

    page = authorized_client.get(url, headers={"Accept-Language": "de-DE"}).text

    assert "40 Minuten für 7 Tage" in page
    assert "4,99\u00a0$" in page
    assert "Weiter zur Zahlung" in page
