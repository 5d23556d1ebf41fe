"""Carries timing and English between versions of a passage that may differ in line count."""

from dataclasses import replace

from authoring.importing.snapshots import LineSnapshot
from authoring.subtitles.alignment import align_translations
from authoring.subtitles.cues import Cue


def build_cue(line: LineSnapshot, text: str) -> Cue:
    return Cue(line.start_ms, line.end_ms, (text,))


def shift_lines(lines: list[LineSnapshot], offset_ms: int) -> list[LineSnapshot]:
    return [
        replace(line, start_ms=line.start_ms + offset_ms, end_ms=line.end_ms + offset_ms)
        for line in lines
    ]


def copy_timing(sources: list[LineSnapshot], targets: list[LineSnapshot]) -> list[LineSnapshot]:
    """Returns `targets` scaled to the time span of `sources`."""
    if not sources or not targets:
        return targets
    source_span_ms = sources[-1].end_ms - sources[0].start_ms
    target_span_ms = targets[-1].end_ms - targets[0].start_ms

    def scale_time(time_ms: int) -> int:
        elapsed_ms = time_ms - targets[0].start_ms
        return sources[0].start_ms + elapsed_ms * source_span_ms // target_span_ms

    return [
        replace(target, start_ms=scale_time(target.start_ms), end_ms=scale_time(target.end_ms))
        for target in targets
    ]


def copy_english(sources: list[LineSnapshot], targets: list[LineSnapshot]) -> list[LineSnapshot]:
    """Returns `targets` with the English of `sources`."""
    if not sources or not targets:
        return targets
    thai_cues = [build_cue(target, target.thai) for target in targets]
    english_cues = [
        build_cue(line, line.english) for line in copy_timing(targets, sources) if line.english
    ]
    translations = align_translations(thai_cues, english_cues).translations
    return [
        replace(target, english=english)
        for target, english in zip(targets, translations, strict=True)
    ]


def remove_overlaps(lines: list[LineSnapshot]) -> list[LineSnapshot]:
    """Returns `lines` in time order, each with a positive duration that ends by the next."""
    ordered_lines: list[LineSnapshot] = []
    for line in sorted(lines, key=lambda line: line.start_ms):
        start_ms = max(line.start_ms, ordered_lines[-1].start_ms + 1 if ordered_lines else 0)
        if ordered_lines and ordered_lines[-1].end_ms > start_ms:
            ordered_lines[-1] = replace(ordered_lines[-1], end_ms=start_ms)
        end_ms = max(line.end_ms, start_ms + 1)
        ordered_lines.append(replace(line, start_ms=start_ms, end_ms=end_ms))
    return ordered_lines
