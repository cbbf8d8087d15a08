"""The codes and files of the Firefox Translations models."""

from dataclasses import dataclass
from pathlib import Path

from tablemate.languages import Language

# The Firefox codes of a model's source and target language. One of them is always PIVOT_CODE.
ModelPair = tuple[str, str]

PIVOT_CODE = "en"
CODES_BY_PRIMARY_SUBTAG = {"zh": "zh-Hans"}


@dataclass(frozen=True)
class ModelFiles:
    model: Path
    source_vocabulary: Path
    target_vocabulary: Path


def get_firefox_directory(model_directory: Path) -> Path:
    """Return the `cache_dir` for `fxtranslate.discovery.add_models`."""
    return model_directory / "firefox"


def get_model_pairs(source: Language, target: Language) -> list[ModelPair]:
    """Return the one or two models to apply in order, or [] if the pair has none."""
    source_code, target_code = _get_code(source), _get_code(target)
    if source_code == target_code or not (source.has_firefox_model and target.has_firefox_model):
        return []
    if PIVOT_CODE in (source_code, target_code):
        return [(source_code, target_code)]
    return [(source_code, PIVOT_CODE), (PIVOT_CODE, target_code)]


def find_model_files(model_directory: Path, pair: ModelPair) -> ModelFiles | None:
    """Return the files of `pair`, or None until all of them are there.

    fxtranslate names each file after its type, and prefixes an unverified download with a dot.
    """
    pair_directory = get_firefox_directory(model_directory) / "-".join(pair)
    if not pair_directory.is_dir():
        return None
    paths = {path.name.partition(".")[0]: path for path in sorted(pair_directory.iterdir())}
    model = paths.get("model")
    source_vocabulary = paths.get("vocab") or paths.get("srcvocab")
    target_vocabulary = paths.get("vocab") or paths.get("trgvocab")
    if model and source_vocabulary and target_vocabulary:
        return ModelFiles(model, source_vocabulary, target_vocabulary)
    return None


def _get_code(language: Language) -> str:
    return CODES_BY_PRIMARY_SUBTAG.get(language.primary_subtag, language.primary_subtag)
