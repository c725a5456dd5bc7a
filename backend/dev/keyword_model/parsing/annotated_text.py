"""A substring of a message, with the names, amounts and times that were recognised in it."""

from collections.abc import Iterable
from dataclasses import dataclass
from itertools import pairwise
from typing import NamedTuple, TypeVar

from dev.keyword_model.data import get_cue

MASK = "§"
_FOLDED_CHARACTERS = str.maketrans("áàâéèêíîïóôúùüñç’⁄", "aaaeeeiiioouuunc'/")

ValueT = TypeVar("ValueT")


def fold_text(text: str) -> str:
    """Remove case and accents. The length is kept, so that indexes stay valid."""
    return "".join(character.lower()[0] for character in text).translate(_FOLDED_CHARACTERS)


class Mention(NamedTuple):
    start: int
    end: int
    value: object


@dataclass(frozen=True)
class AnnotatedText:
    """`original`, `folded` and `masked` have the same length."""

    original: str
    folded: str
    masked: str
    """`folded` with MASK over each mention, so that no cue matches inside "mac and cheese"."""
    mentions: tuple[Mention, ...] = ()

    def add_mentions(self, mentions: Iterable[Mention]) -> "AnnotatedText":
        all_mentions = sorted([*self.mentions, *mentions], key=lambda mention: mention.start)
        masked = self.masked
        for start, end, _ in all_mentions:
            masked = masked[:start] + MASK * (end - start) + masked[end:]
        return AnnotatedText(self.original, self.folded, masked, tuple(all_mentions))

    def split_at(self, indexes: Iterable[int]) -> list["AnnotatedText"]:
        bounds = pairwise([0, *indexes, len(self.original)])
        return [self._slice(start, end) for start, end in bounds if self.masked[start:end].strip()]

    def list_values(self, value_type: type[ValueT]) -> list[ValueT]:
        return [value for _, _, value in self.mentions if isinstance(value, value_type)]

    def find_value(self, value_type: type[ValueT]) -> ValueT | None:
        return next(iter(self.list_values(value_type)), None)

    def has_cue(self, name: str) -> bool:
        return get_cue(name).search(self.folded) is not None

    def has_cue_outside_mentions(self, name: str) -> bool:
        return get_cue(name).search(self.masked) is not None

    def remove_spans(self, spans: Iterable[tuple[int, int]]) -> str:
        """Return `original` with a single space in place of each run of `spans`."""
        characters = list(self.original)
        for start, end in spans:
            characters[start:end] = " " * (end - start)
        return " ".join("".join(characters).split())

    def list_cue_spans(self, *names: str) -> list[tuple[int, int]]:
        return [match.span() for name in names for match in get_cue(name).finditer(self.masked)]

    def _slice(self, start: int, end: int) -> "AnnotatedText":
        mentions = tuple(
            Mention(mention.start - start, mention.end - start, mention.value)
            for mention in self.mentions
            if start <= mention.start < end
        )
        part = slice(start, end)
        return AnnotatedText(self.original[part], self.folded[part], self.masked[part], mentions)
