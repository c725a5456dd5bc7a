import { defineMessages } from '../defineMessages';

export const legal = defineMessages({
  en: {
    effectiveDate: 'In effect since {{date}}',
    doctorTitle: 'Talk to your doctor first',
    doctorMessage:
      "Haru's figures are estimates for healthy adults. Ask a doctor before you change how you eat, fast or train, especially if you're pregnant, take medication, or have diabetes or an eating disorder.",
  },
  es: {
    effectiveDate: 'En vigor desde el {{date}}',
    doctorTitle: 'Consulta antes a tu médico',
    doctorMessage:
      'Las cifras de Haru son estimaciones para adultos sanos. Consulta a un médico antes de cambiar tu alimentación, ayunar o entrenar, sobre todo en el embarazo, si tomas medicación o si tienes diabetes o un trastorno alimentario.',
  },
  ko: {
    effectiveDate: '{{date}}부터 시행',
    doctorTitle: '먼저 의사와 상의해 주세요',
    doctorMessage:
      'Haru의 수치는 건강한 성인을 기준으로 한 추정치예요. 식사, 단식, 운동 방식을 바꾸기 전에 의사와 상의해 주세요. 임신 중이거나 약을 복용 중이거나 당뇨병, 섭식 장애가 있다면 특히 중요해요.',
  },
  ja: {
    effectiveDate: '{{date}}施行',
    doctorTitle: 'まず医師に相談してください',
    doctorMessage:
      'Haruの数値は、健康な成人を想定した目安です。食事、断食、運動の習慣を変える前に医師に相談してください。妊娠中や服薬中の方、糖尿病や摂食障害のある方は特に大切です。',
  },
});
