"""The values that generated requests are built from. The clock is at 2027-01-10 12:00 UTC."""

from tests.sample_records import SAMPLE_ID

VALID_STRINGS_BY_FORMAT = {
    "uuid": [str(SAMPLE_ID), str(SAMPLE_ID), "00000000-0000-0000-0000-000000000000"],
    "email": ["mina@example.com", "민아@예시.한국", "o'hara+{0}@example.com"],
    "date": ["2027-01-10", "2027-01-10", "2027-01-09", "2026-12-13", "2000-01-01", "2100-12-31"],
    "date-time": [
        "2027-01-10T12:00:01Z",
        "2027-01-10T12:30:00.000001Z",
        "2027-01-10T08:00:00+09:00",
        "2027-01-09T23:59:59.999999-12:00",
        "2027-01-02T00:00:00Z",
        "2000-01-01T00:00:00+23:59",
        "2000-01-01T00:00:00Z",
        "2100-12-31T23:59:59.999Z",
        "2100-12-31T23:59:59-23:59",
    ],
}
VALID_STRINGS_BY_FIELD = {
    "timezone": ["UTC", "Asia/Seoul", "Pacific/Kiritimati", "Etc/GMT+12", "Australia/Lord_Howe"],
    "time": ["00:00", "07:30", "23:59"],
    "day": ["today", "tomorrow", "friday", "last sunday", "2027-01-02", "9999-12-31"],
}
PATTERN_CANDIDATES = ["00:00", "23:59", "US", "ZZ", "419", "123456", "a.b.c", "abc", "custom:row"]
VALID_TEXTS = [
    "rice",
    "running",
    "김치찌개 🍲",
    "ｶﾚｰ\u200b\u202e\ufdfa",
    "'; DROP TABLE users; --",
    "{0} {target} %s %(name)s \\u0000 \\",
    "<script>\r\n=1+1",
    "!",
    "\u0301",
]
UNBOUNDED_NUMBERS = [0, 0, 0, 1, 1, 2, 30, 70, 150]

EXTREME_NUMBERS = [
    *(0, -1, -0.0, 0.5, 5e-324, 9999, 700_000, 2**31, 2**63, -(2**63), 10**30, 10**400),
    *(1e308, -1e308, float("nan"), float("inf"), float("-inf"), "NaN", "1e999"),
]
SCHEMA_VALID_EXTREMES_BY_TYPE = {
    "integer": [-1, 9999, 2**63, 10**400],
    "number": [-1, 0.5, 5e-324, 9999, 1e308, -1e308, 10**400],
    "string": ["", " ", "\x00", "a" * 5000, "24:00", "12:00+09:00"],
}
EXTREME_INSTANTS = [
    *("0001-01-01", "9999-12-31", "1999-12-31", "2027-02-30", "2027-01-10T12:00:00"),
    *("0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59", "0000-01-01T00:00:00Z"),
    *("2027-01-10T12:00:00+24:00", "2027-01-10T23:59:60Z", 0, 1e18, float("nan")),
]
EXTREME_STRINGS = [
    *("", " ", "\x00", "a\x00b", "\ud800", "a\udfffb", "\x1c", "\uffff", "a" * 5000),
    *("Mars/Olympus_Mons", "../UTC", "Asia", "localtime", "Factory", "24:00", "12:00+09:00"),
]
MISTYPED_VALUES = [None, True, [], {}, [[[None]]], {"\x00\ud800": 1}]

MULTIPART_TYPE = "multipart/form-data; boundary=x"
TEXT_PART = b'--x\r\nContent-Disposition: form-data; name="text"\r\n\r\n\\ud800\xff\r\n'
MALFORMED_BODIES = {
    "empty": ("application/json", b""),
    "null": ("application/json", b"null"),
    "truncated-json": ("application/json", b'{"updatedAt": "20'),
    "invalid-utf-8": ("application/json", b'{"a": "\xff\xfe"}'),
    "nested-arrays": ("application/json", b"[" * 100_000 + b"]" * 100_000),
    "nested-objects": ("application/json", b'{"items":' * 500 + b"1" + b"}" * 500),
    "long-integer": ("application/json", b'{"kcal": ' + b"9" * 100_000 + b"}"),
    "binary": ("application/octet-stream", b"\x00\xff"),
    "invalid-percent-encoding": ("application/x-www-form-urlencoded", b"text=%ff%0&&=%"),
    "missing-boundary": ("multipart/form-data", TEXT_PART),
    "long-boundary": (MULTIPART_TYPE + "x" * 5000, TEXT_PART),
    "other-boundary": (MULTIPART_TYPE, b"--y\r\n\r\n--y--"),
    "truncated-part": (MULTIPART_TYPE, TEXT_PART),
    "unnamed-part": (MULTIPART_TYPE, b"--x\r\nContent-Disposition: form-data\r\n\r\na\r\n--x--"),
    "invalid-part-header": (MULTIPART_TYPE, b"--x\r\n\x00\xff\r\n\r\na\r\n--x--"),
    "many-parts": (MULTIPART_TYPE, TEXT_PART * 2000 + b"--x--"),
    "unknown-charset": (f"{MULTIPART_TYPE}; charset=unknown", TEXT_PART + b"--x--"),
    "escaping-charset": (f"{MULTIPART_TYPE}; charset=unicode_escape", TEXT_PART + b"--x--"),
}
