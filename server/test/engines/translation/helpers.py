from tablemate.deadline import Deadline
from tablemate.languages import LANGUAGES


def translate_text(translator, text, source_code, target_code, formality="auto"):
    source, target = LANGUAGES[source_code], LANGUAGES[target_code]
    return translator.translate(text, source, target, formality, Deadline.from_timeout(120))


def can_translate(translator, source_code, target_code):
    return translator.can_translate(LANGUAGES[source_code], LANGUAGES[target_code])
