import { defineMessages } from '../defineMessages';

export const targets = defineMessages({
  en: {
    title: 'Daily targets',
    calorieTarget: 'Calorie target',
    waterTargetGlasses: 'Water target',
    glassMl: 'Glass size',
    appliesFromToday: 'Applies from today. Past days stay as they were.',
    useSuggested: 'Use suggested: {{kcal}}',
  },
  es: {
    title: 'Objetivos diarios',
    calorieTarget: 'Objetivo de calorías',
    waterTargetGlasses: 'Objetivo de agua',
    glassMl: 'Tamaño del vaso',
    appliesFromToday: 'Se aplica desde hoy. Los días anteriores no cambian.',
    useSuggested: 'Usar lo sugerido: {{kcal}}',
  },
  ko: {
    title: '하루 목표량',
    calorieTarget: '목표 칼로리',
    waterTargetGlasses: '물 목표',
    glassMl: '한 잔 용량',
    appliesFromToday: '오늘부터 적용돼요. 지난 날의 결과는 바뀌지 않아요.',
    useSuggested: '추천값 {{kcal}} 사용',
  },
  ja: {
    title: '1日の目標量',
    calorieTarget: '目標カロリー',
    waterTargetGlasses: '水分の目標',
    glassMl: '1杯の量',
    appliesFromToday: '今日から適用されます。過去の結果は変わりません。',
    useSuggested: 'おすすめの{{kcal}}にする',
  },
});
