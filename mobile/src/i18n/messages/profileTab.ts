import { defineMessages } from '../defineMessages';

export const profileTab = defineMessages({
  en: {
    appleAccount: 'Apple account',
    daysWithHaru_one: 'Day {{count}} with Haru',
    daysWithHaru_other: '{{count}} days with Haru',
    targets: 'Targets',
    protein: '{{grams}} protein',
    coaching: { title: 'Coaching', summary: 'Haru checks in on you' },
    recommendations: { title: 'Recommendations', summary: 'Ideas from your own logs' },
  },
  es: {
    appleAccount: 'Cuenta de Apple',
    daysWithHaru_one: 'Día {{count}} con Haru',
    daysWithHaru_other: '{{count}} días con Haru',
    targets: 'Objetivos',
    protein: '{{grams}} de proteína',
    coaching: { title: 'Coach', summary: 'Haru te escribe primero' },
    recommendations: { title: 'Recomendaciones', summary: 'Ideas según tus registros' },
  },
  ko: {
    appleAccount: 'Apple 계정',
    daysWithHaru_other: 'Haru와 {{count}}일째',
    targets: '하루 목표',
    protein: '단백질 {{grams}}',
    coaching: { title: '코칭', summary: 'Haru가 먼저 안부를 물어요' },
    recommendations: { title: '맞춤 추천', summary: '내 기록에 맞춘 제안' },
  },
  ja: {
    appleAccount: 'Appleアカウント',
    daysWithHaru_other: 'Haruと{{count}}日目',
    targets: '1日の目標',
    protein: 'たんぱく質 {{grams}}',
    coaching: { title: 'コーチング', summary: 'Haruから声をかけます' },
    recommendations: { title: 'あなたへの提案', summary: '記録に合わせたヒント' },
  },
});
