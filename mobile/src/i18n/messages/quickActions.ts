import { defineMessages } from '../defineMessages';

export const quickActions = defineMessages({
  en: {
    titles: {
      water: 'Add a glass of water',
      photo: 'Photograph a meal',
      barcode: 'Scan a barcode',
      dictation: 'Dictate to Haru',
    },
    untracked: { water: 'You don’t track water.', meals: 'You don’t track meals.' },
    noDictation: 'Dictation isn’t available on this phone.',
  },
  es: {
    titles: {
      water: 'Añadir un vaso de agua',
      photo: 'Fotografiar una comida',
      barcode: 'Escanear un código',
      dictation: 'Dictar a Haru',
    },
    untracked: { water: 'No registras el agua.', meals: 'No registras las comidas.' },
    noDictation: 'El dictado no está disponible en este teléfono.',
  },
  ko: {
    titles: {
      water: '물 한 잔 기록',
      photo: '식사 사진 찍기',
      barcode: '바코드 스캔',
      dictation: '음성으로 기록',
    },
    untracked: { water: '물 기록이 꺼져 있어요.', meals: '식사 기록이 꺼져 있어요.' },
    noDictation: '이 휴대폰에서는 음성 입력을 쓸 수 없어요.',
  },
  ja: {
    titles: {
      water: '水を1杯記録',
      photo: '食事を撮影',
      barcode: 'バーコードを読み取る',
      dictation: '音声で記録',
    },
    untracked: { water: '水の記録はオフです。', meals: '食事の記録はオフです。' },
    noDictation: 'この端末では音声入力を使えません。',
  },
});
