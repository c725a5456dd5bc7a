"""The sign-in mail, and the page that its link opens."""

from urllib.parse import urlencode

from app.integrations.mail import Mail
from app.locales.sign_in import SIGN_IN_TEXTS
from app.schemas.auth import EmailSignInLink
from app.services.templates import render_template

APP_SIGN_IN_URL = "haru://sign-in"


def build_sign_in_mail(link: EmailSignInLink, public_base_url: str) -> Mail:
    texts = SIGN_IN_TEXTS[link.locale]
    url = _add_link_query(f"{public_base_url.rstrip('/')}/auth/email/link", link)
    return Mail(
        recipient=link.email,
        subject=texts.subject.format(code=link.code),
        text="\n\n".join([texts.instruction, link.code, url, texts.footnote]),
        html=_render_code_page(link, url),
    )


def render_link_page(link: EmailSignInLink) -> str:
    """Return a page that opens the app. It does not consume the code, as mail scanners load it."""
    return _render_code_page(link, _add_link_query(APP_SIGN_IN_URL, link))


def _render_code_page(link: EmailSignInLink, button_url: str) -> str:
    texts = SIGN_IN_TEXTS[link.locale]
    return render_template("sign_in.html", link=link, texts=texts, button_url=button_url)


def _add_link_query(url: str, link: EmailSignInLink) -> str:
    return f"{url}?{urlencode(link.model_dump(mode='json'))}"
