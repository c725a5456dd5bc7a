from enum import StrEnum, auto


class DevicePlatform(StrEnum):
    IOS = auto()
    ANDROID = auto()
