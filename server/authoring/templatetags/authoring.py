from collections import Counter

from django import template
from django.template.defaultfilters import pluralize
from django.utils.html import format_html_join
from django.utils.safestring import SafeString

from authoring.editing.problems import Problem
from authoring.subtitles.cues import format_timestamp
from dictionary.entries import get_own_senses
from dictionary.paiboon import get_tones

register = template.Library()
register.filter(get_own_senses)

PROBLEM_FORMATS = {
    Problem.UNKNOWN_WORD: "{count:,} unknown word{suffix}",
    Problem.UNCONFIRMED_TONES: "{count:,} unconfirmed tone{suffix}",
    Problem.NO_ENGLISH: "{count:,} line{suffix} without English",
}


@register.filter
def format_time(time_ms: int) -> str:
    """Returns `m:ss` or `h:mm:ss`."""
    return format_timestamp(time_ms).partition(".")[0]


@register.filter
def colour_tones(romanisation: str) -> SafeString:
    syllables = zip(get_tones(romanisation), romanisation.split("-"), strict=True)
    return format_html_join("-", '<span class="tone-{}">{}</span>', syllables)


@register.filter
def render_problem_badges(counts: Counter[Problem]) -> SafeString:
    badges = [
        (problem, text.format(count=counts[problem], suffix=pluralize(counts[problem])))
        for problem, text in PROBLEM_FORMATS.items()
        if counts[problem]
    ]
    return format_html_join(" ", '<span class="badge badge-{}">{}</span>', badges)
