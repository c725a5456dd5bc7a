import { defineMessages } from '../defineMessages';

export const typedHealth = defineMessages({
  en: {
    sleepHours: 'Hours asleep',
    sleepMinutes: 'Minutes',
    sleepHint: 'The night that ended on this day.',
    stepsHint: "The whole day's count.",
    imported: 'Your health app has {{value}}. Leave this empty to use it.',
    stepMinimum: 'If your health app counts more today, the higher number shows.',
    nothingTyped: 'Enter your sleep or your steps.',
  },
  es: {
    sleepHours: 'Horas de sueño',
    sleepMinutes: 'Minutos',
    sleepHint: 'La noche que terminó este día.',
    stepsHint: 'El total del día.',
    imported: 'Tu app de salud tiene {{value}}. Déjalo vacío para usarlo.',
    stepMinimum: 'Si tu app de salud cuenta más hoy, se muestra el número mayor.',
    nothingTyped: 'Escribe tu sueño o tus pasos.',
  },
  ko: {
    sleepHours: '수면 시간',
    sleepMinutes: '분',
    sleepHint: '이날 아침까지 잔 시간이에요.',
    stepsHint: '하루 전체 걸음 수예요.',
    imported: '건강 앱 기록: {{value}}. 비워 두면 이 값을 써요.',
    stepMinimum: '오늘 건강 앱의 걸음 수가 더 많으면 그 값을 보여 줘요.',
    nothingTyped: '수면이나 걸음 수를 입력해 주세요.',
  },
  ja: {
    sleepHours: '睡眠時間',
    sleepMinutes: '分',
    sleepHint: 'この日の朝までの睡眠です。',
    stepsHint: '1日の合計です。',
    imported: 'ヘルスケアアプリの記録は{{value}}です。空欄ならこの値を使います。',
    stepMinimum: '今日はヘルスケアアプリの歩数が多ければ、そちらを表示します。',
    nothingTyped: '睡眠か歩数を入力してください。',
  },
});
