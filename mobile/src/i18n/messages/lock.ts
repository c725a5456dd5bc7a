import { defineMessages } from '../defineMessages';

export const lock = defineMessages({
  en: {
    setting: 'App lock',
    settingSummary: 'Open Haru with your face, fingerprint or passcode',
    enablePrompt: 'Turn on app lock',
    unavailable: "Set a passcode in your phone's settings first.",
    title: 'Haru is locked',
    message: 'Your day is for your eyes only.',
    unlock: 'Unlock',
    prompt: 'Unlock Haru',
  },
  es: {
    setting: 'Bloqueo de la app',
    settingSummary: 'Abre Haru con tu cara, tu huella o tu código',
    enablePrompt: 'Activar el bloqueo de la app',
    unavailable: 'Primero configura un código en los ajustes del teléfono.',
    title: 'Haru está bloqueado',
    message: 'Tu día es solo para tus ojos.',
    unlock: 'Desbloquear',
    prompt: 'Desbloquear Haru',
  },
  ko: {
    setting: '앱 잠금',
    settingSummary: '얼굴, 지문, 암호로 Haru를 열어요',
    enablePrompt: '앱 잠금 켜기',
    unavailable: '먼저 휴대폰 설정에서 화면 잠금을 설정해 주세요.',
    title: 'Haru가 잠겨 있어요',
    message: '나의 하루는 나만 볼 수 있어요.',
    unlock: '잠금 해제',
    prompt: 'Haru 잠금 해제',
  },
  ja: {
    setting: 'アプリのロック',
    settingSummary: '顔、指紋、パスコードでHaruを開きます',
    enablePrompt: 'アプリのロックをオンにする',
    unavailable: '先に端末の設定でパスコードを設定してください。',
    title: 'Haruはロック中です',
    message: 'あなたの1日は、あなただけのもの。',
    unlock: 'ロックを解除',
    prompt: 'Haruのロックを解除',
  },
});
