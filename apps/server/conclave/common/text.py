import unicodedata

import regex

# Control characters, and the bidirectional overrides that can disguise one name as another.
UNSAFE_CHARACTERS = regex.compile(r"[\p{Cc}\u200b\u202a-\u202e\u2066-\u2069\ufeff]")
VISIBLE_CHARACTER = regex.compile(r"[^\p{Default_Ignorable_Code_Point}\s]")
GRAPHEME = regex.compile(r"\X")


def count_graphemes(text: str) -> int:
    return len(GRAPHEME.findall(text))


def normalise_name(name: str) -> str:
    """Returns `name` in NFC on one line, or an empty string if it has no visible character."""
    words = UNSAFE_CHARACTERS.sub(" ", unicodedata.normalize("NFC", name)).split()
    normalised_name = " ".join(words)
    return normalised_name if VISIBLE_CHARACTER.search(normalised_name) else ""


def normalise_email(email: str) -> str:
    return unicodedata.normalize("NFKC", email).strip().lower()


def normalise_code(code: str) -> str:
    """Returns the letters of `code` in upper case, and its digits of any script in ASCII."""
    characters = regex.sub(r"[^\p{L}\p{N}]", "", unicodedata.normalize("NFKC", code)).upper()
    return "".join(str(unicodedata.decimal(character, character)) for character in characters)


def normalise_password(password: str) -> str:
    """Returns `password` in NFKC, since keyboards differ in how they compose accented letters."""
    return unicodedata.normalize("NFKC", password)
