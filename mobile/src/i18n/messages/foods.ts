import { defineMessages } from '../defineMessages';

export const foods = defineMessages({
  en: {
    sources: {
      stated: 'Your figures',
      correction: 'Your earlier edit',
      catalog: 'USDA data',
      estimate: 'AI estimate',
    },
  },
  es: {
    sources: {
      stated: 'Tus datos',
      correction: 'Tu corrección anterior',
      catalog: 'Datos del USDA',
      estimate: 'Estimación de IA',
    },
  },
  ko: {
    sources: {
      stated: '직접 입력',
      correction: '이전 수정값',
      catalog: 'USDA 자료',
      estimate: 'AI 추정',
    },
  },
  ja: {
    sources: {
      stated: '入力した値',
      correction: '前回の修正値',
      catalog: 'USDAデータ',
      estimate: 'AIの推定',
    },
  },
});
