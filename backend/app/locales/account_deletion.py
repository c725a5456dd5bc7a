from dataclasses import dataclass

from app.domain.preferences import Locale


@dataclass(frozen=True)
class DeletionPageTexts:
    title: str
    in_app_heading: str
    in_app_steps: str
    by_mail_heading: str
    by_mail_steps: str
    scope_heading: str
    scope: str
    subscription_warning: str


DELETION_PAGE_TEXTS = {
    Locale.EN: DeletionPageTexts(
        title="Delete your Haru account",
        in_app_heading="In the app",
        in_app_steps="Open Profile, then Settings, then Delete account. It takes effect at once.",
        by_mail_heading="Without the app",
        by_mail_steps=(
            "Write to us from your account's email address. "
            "We'll confirm that it's you and delete the account within 30 days."
        ),
        scope_heading="What is deleted",
        scope=(
            "Your profile, entries, health data, messages, photos, promises, goals and letters, "
            "and what your coach remembers. Backups are gone within 30 days."
        ),
        subscription_warning=(
            "Deleting your account doesn't cancel a subscription. "
            "Cancel it in the App Store or Google Play."
        ),
    ),
    Locale.ES: DeletionPageTexts(
        title="Eliminar tu cuenta de Haru",
        in_app_heading="En la app",
        in_app_steps="Abre Perfil, luego Ajustes y Eliminar cuenta. El efecto es inmediato.",
        by_mail_heading="Sin la app",
        by_mail_steps=(
            "Escríbenos desde el correo de tu cuenta. "
            "Confirmaremos que eres tú y la eliminaremos en un máximo de 30 días."
        ),
        scope_heading="Qué se elimina",
        scope=(
            "Tu perfil, registros, datos de salud, mensajes, fotos, promesas, metas y cartas, y lo "
            "que recuerda tu coach. Las copias de seguridad se borran en un máximo de 30 días."
        ),
        subscription_warning=(
            "Eliminar la cuenta no cancela la suscripción. Cancélala en App Store o Google Play."
        ),
    ),
    Locale.KO: DeletionPageTexts(
        title="Haru 계정 삭제",
        in_app_heading="앱에서 삭제하기",
        in_app_steps="프로필에서 설정을 열고 계정 삭제를 눌러 주세요. 바로 삭제돼요.",
        by_mail_heading="앱 없이 요청하기",
        by_mail_steps="계정의 이메일 주소에서 메일을 보내 주세요. 본인 확인 후 30일 안에 삭제해요.",
        scope_heading="삭제되는 정보",
        scope=(
            "프로필, 기록, 건강 데이터, 메시지, 사진, 약속, 목표, 편지와 "
            "코치가 기억하는 내용이 삭제돼요. 백업은 30일 안에 지워져요."
        ),
        subscription_warning=(
            "계정을 삭제해도 구독은 해지되지 않아요. App Store나 Google Play에서 해지해 주세요."
        ),
    ),
    Locale.JA: DeletionPageTexts(
        title="Haruのアカウント削除",
        in_app_heading="アプリで削除する",
        in_app_steps="マイページの設定で「アカウントを削除」を選びます。すぐに削除されます。",
        by_mail_heading="アプリを使わずに依頼する",
        by_mail_steps=(
            "アカウントのメールアドレスからご連絡ください。本人確認のうえ30日以内に削除します。"
        ),
        scope_heading="削除される情報",
        scope=(
            "プロフィール、記録、健康データ、メッセージ、写真、約束、目標、手紙、"
            "コーチが覚えている内容です。バックアップは30日以内に消去されます。"
        ),
        subscription_warning=(
            "アカウントを削除してもサブスクリプションは解約されません。"
            "App StoreまたはGoogle Playで解約してください。"
        ),
    ),
}
