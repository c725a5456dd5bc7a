import { defineMessages } from '../defineMessages';

/** The profile's fields and choices, which onboarding and Settings share. */
export const profile = defineMessages({
  en: {
    fields: {
      sex: 'Sex',
      age: 'Age',
      height: 'Height',
      goalWeight: 'Goal weight',
      bodyType: 'Body type',
      activityLevel: 'Activity level',
    },
    sexes: { female: 'Female', male: 'Male', unstated: 'Prefer not to say' },
    bodyTypes: { slim: 'Slim', average: 'Average', athletic: 'Athletic', full: 'Fuller' },
    activityLevels: {
      sedentary: 'Mostly sitting',
      light: 'Lightly active',
      moderate: 'Active',
      high: 'Very active',
    },
    activityDescriptions: {
      sedentary: 'Little or no exercise',
      light: 'Exercise 1–3 days a week',
      moderate: 'Exercise 3–5 days a week',
      high: 'Hard exercise or physical work most days',
    },
  },
  es: {
    fields: {
      sex: 'Sexo',
      age: 'Edad',
      height: 'Estatura',
      goalWeight: 'Peso meta',
      bodyType: 'Complexión',
      activityLevel: 'Nivel de actividad',
    },
    sexes: { female: 'Mujer', male: 'Hombre', unstated: 'Prefiero no decirlo' },
    bodyTypes: { slim: 'Delgada', average: 'Media', athletic: 'Atlética', full: 'Robusta' },
    activityLevels: {
      sedentary: 'Poca actividad',
      light: 'Actividad ligera',
      moderate: 'Actividad moderada',
      high: 'Actividad intensa',
    },
    activityDescriptions: {
      sedentary: 'Poco o nada de ejercicio',
      light: 'Ejercicio de 1 a 3 días por semana',
      moderate: 'Ejercicio de 3 a 5 días por semana',
      high: 'Ejercicio fuerte o trabajo físico casi a diario',
    },
  },
  ko: {
    fields: {
      sex: '성별',
      age: '나이',
      height: '키',
      goalWeight: '목표 체중',
      bodyType: '체형',
      activityLevel: '활동량',
    },
    sexes: { female: '여성', male: '남성', unstated: '밝히지 않음' },
    bodyTypes: { slim: '마른 편', average: '보통', athletic: '탄탄한 편', full: '통통한 편' },
    activityLevels: {
      sedentary: '주로 앉아서 생활',
      light: '가벼운 활동',
      moderate: '활동적',
      high: '매우 활동적',
    },
    activityDescriptions: {
      sedentary: '운동을 거의 하지 않아요',
      light: '일주일에 1~3일 운동해요',
      moderate: '일주일에 3~5일 운동해요',
      high: '거의 매일 고강도 운동이나 육체노동을 해요',
    },
  },
  ja: {
    fields: {
      sex: '性別',
      age: '年齢',
      height: '身長',
      goalWeight: '目標体重',
      bodyType: '体型',
      activityLevel: '活動量',
    },
    sexes: { female: '女性', male: '男性', unstated: '回答しない' },
    bodyTypes: { slim: '細め', average: '標準', athletic: '筋肉質', full: 'ふくよか' },
    activityLevels: {
      sedentary: '座りがち',
      light: 'やや活動的',
      moderate: '活動的',
      high: 'とても活動的',
    },
    activityDescriptions: {
      sedentary: '運動はほとんどしない',
      light: '週に1〜3日運動する',
      moderate: '週に3〜5日運動する',
      high: 'ほぼ毎日、激しい運動や力仕事をする',
    },
  },
});
