"""Finds the numbers in a text, whether in digits, in words or in both, as in "2 million"."""

from collections.abc import Iterator
from dataclasses import dataclass, replace
from decimal import Decimal
from functools import cache

import regex
from babel.numbers import get_decimal_symbol

from tablemate.text.number_words import Lexicon, NumberWord, load_lexicon, spell_number

NUMERAL_PATTERN = regex.compile(
    r"[1-9]\d{0,2}(?: \d{3})+(?!\d)(?:[.,٫]\d+)?"  # 1 234 567,5
    r"|\d{1,3}(?:[.,'’٬]\d{2})*(?:[.,'’٬]\d{3})+(?!\d)(?:[.,٫]\d+)?"  # 1,234.5 and 12,34,567
    r"|(?<!\d[.,])\d+[.,٫]\d+(?![.,]?\d)"  # 12.5, but no part of the date 12.5.2030
    r"|\d+"
)
# In the other scripts a number word is written without a space before the next word.
SPACED_LETTER = (
    r"[[\p{L}\p{M}]--[\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}\p{Hangul}"
    r"\p{Thai}\p{Lao}\p{Khmer}\p{Myanmar}]]"
)
SPACED_LETTER_PATTERN = regex.compile(SPACED_LETTER, regex.VERSION1)
# What may stand between two parts of one number: a space, or a conjunction such as "and".
CONNECTOR_PATTERN = regex.compile(r" ?| (?:and|und|och|og|en|et|ve|és|și|dhe|[eiyи]) | و")
# Chinese marks skipped digits inside a number: 一百零五.
ZERO_FILLERS = "零〇"
MIN_DISTINCT_WORD_LENGTH = 3
PROBE_VALUES = (7, 342, 2500, 45_000)


@dataclass(frozen=True)
class Mention:
    """One number at `start:end` of a folded text. "1,500" has two possible `values` in German.

    `is_certain` is false for a word that often is no number: an ordinal, a month, 十 in 十分.
    `is_implicit` is true if a translation may say the number without naming it: "half past".
    """

    start: int
    end: int
    values: frozenset[Decimal]
    digits: str
    is_numeral: bool
    is_certain: bool
    is_implicit: bool = False

    @property
    def value(self) -> Decimal:
        return max(self.values)


@dataclass(frozen=True)
class Token:
    mention: Mention
    is_scale: bool = False

    @property
    def value(self) -> Decimal:
        return self.mention.value


def find_mentions(folded_text: str, language_subtag: str) -> list[Mention]:
    """Return the numbers of `folded_text` in order."""
    tokens = [
        *_find_numerals(folded_text, get_decimal_symbol(language_subtag)),
        *_find_words(folded_text, load_lexicon(language_subtag)),
    ]
    groups: list[list[Token]] = []
    for token in sorted(tokens, key=lambda token: token.mention.start):
        if groups and _continues_number(folded_text, groups[-1], token):
            groups[-1].append(token)
        else:
            groups.append([token])
    return [_combine_tokens(group) for group in groups]


@cache
def can_read_words(language_subtag: str) -> bool:
    """Return whether `find_mentions` reads this language's spelled-out numbers back correctly."""
    return all(
        any(
            [mention.values for mention in find_mentions(text, language_subtag)] == [{value}]
            for text in spell_number(value, language_subtag)
        )
        for value in PROBE_VALUES
    )


def _find_numerals(text: str, decimal_symbol: str) -> Iterator[Token]:
    for match in NUMERAL_PATTERN.finditer(text):
        values = _parse_numeral(match[0], decimal_symbol)
        digits = regex.sub(r"\D", "", match[0])
        yield Token(Mention(*match.span(), values, digits, is_numeral=True, is_certain=True))


def _parse_numeral(numeral: str, decimal_symbol: str) -> frozenset[Decimal]:
    groups = regex.split(r"\D", numeral)
    separators = regex.findall(r"\D", numeral)
    integer = Decimal("".join(groups))
    if not separators:
        return frozenset([integer])
    fraction = Decimal(f"{''.join(groups[:-1])}.{groups[-1]}")
    if len(groups[-1]) != 3 or groups[0] == "0" or len(set(separators)) > 1:
        return frozenset([fraction])
    return frozenset([integer, fraction] if separators == [decimal_symbol] else [integer])


def _find_words(text: str, lexicon: Lexicon) -> Iterator[Token]:
    index = 0
    while index < len(text):
        is_inside_word = _is_spaced_letter(text, index - 1) and _is_spaced_letter(text, index)
        tokens = [] if is_inside_word else _match_compound(text, index, lexicon)
        yield from tokens
        index = tokens[-1].mention.end if tokens else index + 1


def _match_compound(text: str, start: int, lexicon: Lexicon) -> list[Token]:
    """Return the words from `start` to the end of a written word: zwei|hundert|drei."""
    tokens: list[Token] = []
    while word := _match_longest_word(text, start, lexicon):
        tokens.append(_create_word_token(text, start, start + len(word), lexicon.words[word]))
        start += len(word)
        if not (_is_spaced_letter(text, start - 1) and _is_spaced_letter(text, start)):
            return tokens
    return []


def _match_longest_word(text: str, start: int, lexicon: Lexicon) -> str:
    longest_word = ""
    for end in range(start + 1, len(text) + 1):
        if text[start:end] not in lexicon.prefixes:
            break
        if text[start:end] in lexicon.words:
            longest_word = text[start:end]
    return longest_word


def _create_word_token(text: str, start: int, end: int, word: NumberWord) -> Token:
    is_distinct = end - start >= MIN_DISTINCT_WORD_LENGTH and _is_spaced_letter(text, start)
    mention = Mention(
        start,
        end,
        frozenset([Decimal(word.value)]),
        str(word.value),
        is_numeral=False,
        is_certain=word.is_cardinal and is_distinct,
    )
    return Token(mention, word.is_scale)


def _is_spaced_letter(text: str, index: int) -> bool:
    return index >= 0 and SPACED_LETTER_PATTERN.match(text, index) is not None


def _continues_number(text: str, group: list[Token], token: Token) -> bool:
    previous = group[-1]
    gap = text[previous.mention.end : token.mention.start]
    if not CONNECTOR_PATTERN.fullmatch(gap):
        return False
    if text[previous.mention.start] in ZERO_FILLERS and len(group) > 1:
        return True
    if token.is_scale and not gap.strip():
        return token.value != previous.value
    is_multiple_of_hundred = previous.value >= 100 and not previous.mention.is_numeral
    if token.mention.is_numeral and not previous.is_scale:
        return False
    return is_multiple_of_hundred and token.value < previous.value


def _combine_tokens(tokens: list[Token]) -> Mention:
    if len(tokens) == 1:
        return tokens[0].mention
    terms: list[Decimal] = []
    for token in tokens:
        multipliers = []
        while token.is_scale and terms and terms[-1] < token.value:
            multipliers.append(terms.pop())
        terms.append(sum(multipliers or [Decimal(1)]) * token.value)
    value = sum(terms, Decimal(0))
    return replace(
        tokens[0].mention,
        end=tokens[-1].mention.end,
        values=frozenset([value]),
        digits=str(int(value)),
        is_numeral=any(token.mention.is_numeral for token in tokens),
        is_certain=any(token.mention.is_certain for token in tokens),
    )
