"""Company names without their share class and legal form."""

import re

_SHARE_CLASS = re.compile(
    r"\(?\b(?:(?:class|series|cl) [a-z]\b|(?:common|capital|ordinary) (?:stock|shares?)\b)\)?"
    r"|\(the\)",
    re.IGNORECASE,
)
_LEGAL_FORM = re.compile(
    r"(?:[\s,]+(?:(?:& |and )?(?:co|company)|inc|incorporated|corp|corporation|ltd|limited|plc"
    r"|p\.l\.c|l\.?p|llc|n\.?v|s\.?a|se|ag|kgaa|s\.?p\.?a|ab|asa|a/s|oyj|abp|sa/nv)\.?)+$",
    re.IGNORECASE,
)


def shorten_name(name: str) -> str:
    """Return `Alphabet` for `Alphabet Inc. (Class A)`."""
    without_class = " ".join(_SHARE_CLASS.sub("", name).split()).rstrip(" ,-")
    return _LEGAL_FORM.sub("", without_class).removeprefix("The ") or name
