"""Price alerts, and the installs that receive them."""

from enum import StrEnum


class AlertDirection(StrEnum):
    ABOVE = "above"
    BELOW = "below"


class AlertState(StrEnum):
    ACTIVE = "active"
    TRIGGERED = "triggered"
    DISABLED = "disabled"


class Platform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


class Language(StrEnum):
    ENGLISH = "en"
    SIMPLIFIED_CHINESE = "zh-Hans"
    TRADITIONAL_CHINESE = "zh-Hant"
    JAPANESE = "ja"
    KOREAN = "ko"
    FRENCH = "fr"
    SPANISH = "es"
    GERMAN = "de"
