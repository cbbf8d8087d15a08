import pytest

from tablemate.engines.settings import EngineSettings
from tablemate.engines.translation.firefox import FirefoxTranslator
from test.engines.translation.helpers import can_translate, translate_text

pytestmark = pytest.mark.downloaded_models


def test_english_translates_to_japanese_and_back():
    translator = FirefoxTranslator(EngineSettings().model_directory)
    assert can_translate(translator, "en-US", "ja-JP"), "Run `flask models download en-US ja-JP`"

    japanese = translate_text(translator, "Where is the train station?", "en-US", "ja-JP")
    english = translate_text(translator, japanese, "ja-JP", "en-US")

    assert "駅" in japanese
    assert "station" in english.lower()
