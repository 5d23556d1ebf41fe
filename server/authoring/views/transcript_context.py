"""What the transcript editor's templates display."""

from collections import Counter
from collections.abc import Collection, Sequence
from dataclasses import dataclass
from itertools import chain, pairwise
from typing import Any

from django.core.paginator import Paginator
from django.http import QueryDict

from authoring.editing.problems import (
    Problem,
    find_line_problems,
    find_token_problem,
    get_homograph_spellings,
)
from authoring.editing.readings import build_same_reading_filter, find_occurrences
from catalog.models import TranscriptLine
from catalog.selectors import collect_lemma_ids
from dictionary.models import Lemma
from dictionary.script import find_cluster_boundaries, is_thai_word
from dictionary.tokens import Token

LINES_PER_PAGE = 50


@dataclass(frozen=True)
class TokenChip:
    text: str
    # The suffix of a `token-` class in transcript.css.
    style: str
    romanisation: str = ""
    caption: str = ""


def build_token_chip(
    token: Token, lemmas: dict[str, Lemma], homograph_spellings: Collection[str]
) -> TokenChip:
    problem = find_token_problem(token, homograph_spellings)
    if token["lemma_id"] is not None:
        lemma = lemmas[token["lemma_id"]]
        meaning = lemma.meanings[token["meaning_index"]]
        return TokenChip(token["text"], problem or "word", lemma.romanisation, meaning)
    if token["is_name"]:
        return TokenChip(token["text"], problem or "name", token.get("romanisation", ""), "name")
    if problem:
        return TokenChip(token["text"], problem, caption="unknown")
    return TokenChip(token["text"], "symbol")


def build_list_context(
    lines: Sequence[TranscriptLine], parameters: QueryDict, selected_line: TranscriptLine | None
) -> dict[str, Any]:
    homograph_spellings = get_homograph_spellings()
    problems = {line.id: find_line_problems(line, homograph_spellings) for line in lines}
    problem_counts = Counter(chain.from_iterable(problems.values()))
    problem = parameters.get("problem", "")
    # A selected line stays listed after an edit that solves its problem.
    listed_lines = [
        line
        for line in lines
        if not problem or problem in problems[line.id] or line is selected_line
    ]
    paginator = Paginator(listed_lines, LINES_PER_PAGE)
    page = paginator.get_page(
        listed_lines.index(selected_line) // LINES_PER_PAGE + 1
        if selected_line
        else parameters.get("page")
    )
    lemma_ids = collect_lemma_ids(token for line in page for token in line.tokens)
    lemmas = Lemma.objects.only("romanisation", "meanings").in_bulk(lemma_ids)
    return {
        "line_count": len(lines),
        "active_problem": problem,
        "problem_filters": [(problem, problem_counts[problem]) for problem in Problem],
        "page_number": page.number,
        "page_extents": [(page.number, page[0], page[-1]) for page in paginator if listed_lines],
        "rows": [
            (line, [build_token_chip(token, lemmas, homograph_spellings) for token in line.tokens])
            for line in page
        ],
    }


def build_word_context(
    lines: Sequence[TranscriptLine], selected_line: TranscriptLine, token_index: int
) -> dict[str, Any]:
    tokens = selected_line.tokens
    token = tokens[token_index]
    word = token["text"]
    is_replaceable = build_same_reading_filter(token)
    return {
        "token": token,
        "open_section": get_default_operation(token),
        "is_thai_word": is_thai_word(word),
        "clusters": [
            {"text": word[start:end], "end": end, "prefix": word[:end]}
            for start, end in pairwise(find_cluster_boundaries(word))
        ],
        "previous_token": tokens[token_index - 1] if token_index > 0 else None,
        "next_token": tokens[token_index + 1] if token_index + 1 < len(tokens) else None,
        "occurrence_count": sum(
            len(find_occurrences(line.tokens, word, is_replaceable))
            for line in lines
            if word in line.thai
        ),
    }


def get_default_operation(token: Token) -> str:
    if token["is_name"]:
        return "mark_name"
    has_lemma = token["lemma_id"] or Lemma.objects.filter(thai=token["text"]).exists()
    return "choose_meaning" if has_lemma else "add_lemma"
