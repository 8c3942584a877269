# The 44 caption languages, as BCP 47 tags.
CAPTION_LANGUAGES = [
    *("ar", "az", "bg", "bn", "ca", "cs", "da", "de", "el", "en", "es", "et", "fa", "fi", "fr"),
    *("gl", "he", "hi", "hu", "id", "it", "ja", "ko", "lt", "lv", "ms", "nb", "nl", "pl", "pt"),
    *("ro", "ru", "sk", "sl", "sq", "sv", "th", "tl", "tr", "uk", "ur", "vi", "zh-Hans", "zh-Hant"),
]

LANGUAGE_CHOICES = [(language, language) for language in CAPTION_LANGUAGES]
DEFAULT_LANGUAGE = "en"

# The languages of the app's interface, and so of the mail that the server sends.
INTERFACE_LANGUAGES = ["ar", "de", "en", "es", "fr"]
INTERFACE_LANGUAGE_CHOICES = [(language, language) for language in INTERFACE_LANGUAGES]
