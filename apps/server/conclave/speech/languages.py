INTERPRETATION_LANGUAGES = ["en", "fr", "es", "de", "it", "pt", "nl", "pl", "ru", "zh-Hans"]
