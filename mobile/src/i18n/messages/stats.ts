import { defineMessages } from '../defineMessages';

export const stats = defineMessages({
  en: {
    kcalLeft: 'kcal left',
    kcalOver: 'kcal over',
    eaten: 'eaten',
    burned: 'burned',
    target: 'target',
    entries: 'Entries',
    noEntriesTitle: 'Nothing logged yet',
    noEntriesMessage: 'Meals, workouts, water and weight for this day show up here.',
  },
  es: {
    kcalLeft: 'kcal restantes',
    kcalOver: 'kcal de más',
    eaten: 'comidas',
    burned: 'quemadas',
    target: 'objetivo',
    entries: 'Registros',
    noEntriesTitle: 'Aún no hay registros',
    noEntriesMessage: 'Aquí verás las comidas, el ejercicio, el agua y el peso de este día.',
  },
  ko: {
    kcalLeft: 'kcal 남음',
    kcalOver: 'kcal 초과',
    eaten: '섭취',
    burned: '소모',
    target: '목표',
    entries: '기록',
    noEntriesTitle: '아직 기록이 없어요',
    noEntriesMessage: '이날의 식사, 운동, 물, 체중이 여기에 표시돼요.',
  },
  ja: {
    kcalLeft: 'kcal残り',
    kcalOver: 'kcal超過',
    eaten: '摂取',
    burned: '消費',
    target: '目標',
    entries: '記録一覧',
    noEntriesTitle: 'まだ記録がありません',
    noEntriesMessage: 'この日の食事・運動・水分・体重がここに表示されます。',
  },
});
