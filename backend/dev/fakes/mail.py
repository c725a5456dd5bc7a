import re

from app.integrations.mail import Mail

SIGN_IN_CODE = re.compile(r"\d{6}")


class ConsoleMailSender:
    """Prints each mail's subject, and keeps each recipient's last mail."""

    def __init__(self) -> None:
        self.last_mail_by_recipient: dict[str, Mail] = {}

    async def send_mail(self, mail: Mail) -> None:
        self.last_mail_by_recipient[mail.recipient] = mail
        print(f"Mail to {mail.recipient}: {mail.subject}", flush=True)

    def list_sign_in_codes(self) -> dict[str, str]:
        return {
            recipient: SIGN_IN_CODE.findall(mail.subject)[0]
            for recipient, mail in self.last_mail_by_recipient.items()
        }
