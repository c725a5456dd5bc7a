from dataclasses import dataclass

from app.domain.preferences import Locale


@dataclass(frozen=True)
class SignInTexts:
    subject: str
    heading: str
    instruction: str
    button: str
    footnote: str


SIGN_IN_TEXTS = {
    Locale.EN: SignInTexts(
        subject="{code} is your Haru code",
        heading="Good to see you",
        instruction="Enter this code in Haru, or open the link on your phone.",
        button="Open Haru",
        footnote="The code works once, for 15 minutes. If you didn't ask for it, just ignore it.",
    ),
    Locale.ES: SignInTexts(
        subject="{code} es tu código de Haru",
        heading="Qué alegría verte",
        instruction="Escribe este código en Haru o abre el enlace en tu teléfono.",
        button="Abrir Haru",
        footnote="El código sirve una vez y dura 15 minutos. Si no lo pediste, ignora este correo.",
    ),
    Locale.KO: SignInTexts(
        subject="Haru 로그인 코드: {code}",
        heading="만나서 반가워요",
        instruction="Haru에 이 코드를 입력하거나 휴대폰에서 링크를 열어 주세요.",
        button="Haru 열기",
        footnote="코드는 15분 동안 한 번만 쓸 수 있어요. 요청한 적이 없다면 무시해 주세요.",
    ),
    Locale.JA: SignInTexts(
        subject="Haruのログインコード: {code}",
        heading="Haruへようこそ",
        instruction="このコードをHaruに入力するか、スマホでリンクを開いてください。",
        button="Haruを開く",
        footnote="コードは15分間、1回だけ使えます。心当たりがない場合は無視してください。",
    ),
}
