import { defineMessages } from '../defineMessages';

export const quickAdd = defineMessages({
  en: {
    title: 'Quick add',
    addGlass: '+1 glass',
    glassAdded: 'One glass added',
    waterProgress: '{{glasses}} of {{target}} glasses',
    logAgain: 'Log again',
    logAgainLabel: 'Log {{name}} again',
    frequency: '{{times}} times lately',
  },
  es: {
    title: 'Registro rápido',
    addGlass: '+1 vaso',
    glassAdded: 'Un vaso añadido',
    waterProgress: '{{glasses}} de {{target}} vasos',
    logAgain: 'Repetir',
    logAgainLabel: 'Repetir {{name}}',
    frequency: '{{times}} veces últimamente',
  },
  ko: {
    title: '빠른 기록',
    addGlass: '+1잔',
    glassAdded: '물 한 잔을 기록했어요',
    waterProgress: '{{target}}잔 중 {{glasses}}잔',
    logAgain: '다시 기록',
    logAgainLabel: '{{name}} 다시 기록',
    frequency: '최근 {{times}}번',
  },
  ja: {
    title: 'クイック記録',
    addGlass: '+1杯',
    glassAdded: '水を1杯記録しました',
    waterProgress: '{{target}}杯中{{glasses}}杯',
    logAgain: 'もう一度記録',
    logAgainLabel: '{{name}}をもう一度記録',
    frequency: '最近{{times}}回',
  },
});
