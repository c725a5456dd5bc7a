import { defineMessages } from '../defineMessages';

export const targets = defineMessages({
  en: {
    title: 'Daily targets',
    calorieTarget: 'Calorie target',
    proteinTargetG: 'Protein target',
    fatTargetG: 'Fat target',
    carbsTarget: 'Carbs target',
    defaultGrams: '{{grams}} · follows your calories',
    remainingGrams: '{{grams}} · the rest of your calories',
    useDefault: 'Follow my calories: {{grams}}',
    carbsAreTheRest: 'Carbs get the calories that protein and fat leave.',
    waterTargetGlasses: 'Water target',
    glassMl: 'Glass size',
    appliesFromToday: 'Applies from today. Past days stay as they were.',
    changeValue: 'Change it',
    saveAnyway: 'Save anyway',
    cautions: {
      low_calorie_target: {
        title: 'This target is very low',
        message:
          "Haru doesn't suggest so little, so that you get enough to eat. Please check with a doctor first.",
      },
      no_carbs_left: {
        title: 'No calories are left for carbs',
        message: 'Your protein and fat targets would take up the whole calorie target.',
      },
      underweight_goal: {
        title: 'This goal is very low',
        message:
          'It is below the healthy range for your height. A doctor can help you find a goal that suits you.',
      },
    },
    useSuggested: 'Use suggested: {{kcal}}',
  },
  es: {
    title: 'Objetivos diarios',
    calorieTarget: 'Objetivo de calorías',
    proteinTargetG: 'Objetivo de proteína',
    fatTargetG: 'Objetivo de grasa',
    carbsTarget: 'Objetivo de carbohidratos',
    defaultGrams: '{{grams}} · según tus calorías',
    remainingGrams: '{{grams}} · el resto de tus calorías',
    useDefault: 'Según mis calorías: {{grams}}',
    carbsAreTheRest: 'Los carbohidratos reciben las calorías que dejan la proteína y la grasa.',
    waterTargetGlasses: 'Objetivo de agua',
    glassMl: 'Tamaño del vaso',
    appliesFromToday: 'Se aplica desde hoy. Los días anteriores no cambian.',
    changeValue: 'Cambiar el valor',
    saveAnyway: 'Guardar igualmente',
    cautions: {
      low_calorie_target: {
        title: 'Este objetivo es muy bajo',
        message:
          'Haru nunca sugiere tan poco, para que comas lo suficiente. Consúltalo antes con un profesional de la salud.',
      },
      no_carbs_left: {
        title: 'No quedan calorías para carbohidratos',
        message: 'Tus objetivos de proteína y grasa ocuparían todo el objetivo de calorías.',
      },
      underweight_goal: {
        title: 'Esta meta es muy baja',
        message:
          'Está por debajo del rango saludable para tu estatura. Un profesional de la salud puede ayudarte a elegir otra.',
      },
    },
    useSuggested: 'Usar lo sugerido: {{kcal}}',
  },
  ko: {
    title: '하루 목표량',
    calorieTarget: '목표 칼로리',
    proteinTargetG: '단백질 목표',
    fatTargetG: '지방 목표',
    carbsTarget: '탄수화물 목표',
    defaultGrams: '{{grams}} · 목표 칼로리 기준',
    remainingGrams: '{{grams}} · 남은 칼로리만큼',
    useDefault: '칼로리에 맞추기: {{grams}}',
    carbsAreTheRest: '단백질과 지방을 뺀 나머지 칼로리가 탄수화물 목표가 돼요.',
    waterTargetGlasses: '물 목표',
    glassMl: '한 잔 용량',
    appliesFromToday: '오늘부터 적용돼요. 지난 날의 결과는 바뀌지 않아요.',
    changeValue: '다시 입력',
    saveAnyway: '그래도 저장',
    cautions: {
      low_calorie_target: {
        title: '목표 칼로리가 너무 낮아요',
        message:
          '충분히 드실 수 있도록 Haru는 이렇게 적은 양을 권하지 않아요. 먼저 의사와 상의해 보세요.',
      },
      no_carbs_left: {
        title: '탄수화물에 남는 칼로리가 없어요',
        message: '단백질과 지방 목표만으로 목표 칼로리가 다 차요.',
      },
      underweight_goal: {
        title: '목표 체중이 너무 낮아요',
        message: '키에 맞는 건강 범위보다 낮아요. 알맞은 목표는 의사와 상의해 보세요.',
      },
    },
    useSuggested: '추천값 {{kcal}} 사용',
  },
  ja: {
    title: '1日の目標量',
    calorieTarget: '目標カロリー',
    proteinTargetG: 'たんぱく質の目標',
    fatTargetG: '脂質の目標',
    carbsTarget: '炭水化物の目標',
    defaultGrams: '{{grams}} · 目標カロリーに連動',
    remainingGrams: '{{grams}} · 残りのカロリー分',
    useDefault: 'カロリーに連動：{{grams}}',
    carbsAreTheRest: 'たんぱく質と脂質を除いた残りのカロリーが炭水化物になります。',
    waterTargetGlasses: '水分の目標',
    glassMl: '1杯の量',
    appliesFromToday: '今日から適用されます。過去の結果は変わりません。',
    changeValue: '入力し直す',
    saveAnyway: 'このまま保存',
    cautions: {
      low_calorie_target: {
        title: '目標カロリーがとても低いです',
        message:
          'しっかり食べられるよう、Haruはここまで少ない量を提案しません。まず医師に相談してください。',
      },
      no_carbs_left: {
        title: '炭水化物の分のカロリーが残りません',
        message: 'たんぱく質と脂質の目標だけで目標カロリーに達します。',
      },
      underweight_goal: {
        title: '目標体重がとても低いです',
        message: '身長に対する健康的な範囲を下回っています。合う目標は医師に相談してみてください。',
      },
    },
    useSuggested: 'おすすめの{{kcal}}にする',
  },
});
