import re
import unicodedata

# Applied in order. Each maps sequences that look alike on screen to one spelling.
REPLACEMENTS = [
    # Zero-width characters, direction marks and the soft hyphen.
    (re.compile("[\u00ad\u200b\u200c\u200e\u200f\u202a-\u202e\u2060\ufeff]"), ""),
    # The zero-width joiner is removed only beside Thai, because emoji sequences need it.
    (re.compile("(?<=[ก-๛])\u200d+|(?<!\u200d)\u200d+(?=[ก-๛])"), ""),
    # Sara e typed twice for sara ae.
    (re.compile("\u0e40\u0e40"), "\u0e41"),
    # Sara am typed as nikhahit and sara aa, with any tone mark between them.
    (re.compile("\u0e4d([\u0e48-\u0e4b]?)\u0e32"), "\\1\u0e33"),
    # A tone mark typed after sara a, sara aa or sara am.
    (re.compile("(?<=[ก-ฮ])([\u0e30\u0e32\u0e33])([\u0e48-\u0e4b])"), r"\2\1"),
    # A tone mark or thanthakhat typed before the vowel mark that it stands on.
    (re.compile("(?<=[ก-ฮ])([\u0e48-\u0e4c])([\u0e31\u0e34-\u0e39])"), r"\2\1"),
    # A combining mark typed more than once.
    (re.compile("([\u0e31\u0e34-\u0e3a\u0e47-\u0e4e])\\1+"), r"\1"),
]


def normalise_thai(text: str) -> str:
    """Return `text` in NFC with invisible typing variants unified. Whitespace is unchanged."""
    normalised_text = unicodedata.normalize("NFC", text)
    for pattern, replacement in REPLACEMENTS:
        normalised_text = pattern.sub(replacement, normalised_text)
    # One replacement can expose another, and callers rely on the result being a fixed point.
    return text if normalised_text == text else normalise_thai(normalised_text)


def normalise_headword(text: str) -> str:
    """Return the spelling under which `text` is stored: normalised and without whitespace."""
    return normalise_thai("".join(text.split()))
