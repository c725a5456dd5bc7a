import { defineMessages } from '../defineMessages';

export const validation = defineMessages({
  en: {
    required: 'Fill this in to save.',
    tooLong: 'Use {{maxLength, number}} characters or fewer.',
    range: '{{label}} must be a number from {{minimum}} to {{maximum}}.',
    integerRange: '{{label}} must be a whole number from {{minimum}} to {{maximum}}.',
    beforeDate: 'Choose {{date}} or a later date.',
    beforeMinYear: 'Pick a date in {{year}} or later.',
    beforeHistoryWindow: 'Your plan goes back to {{date}}. Pick that date or a later one.',
    ambiguous:
      'That could be {{decimal}} or {{grouped}}. Use at most two decimals, or no separator.',
  },
  es: {
    required: 'Completa este campo para guardar.',
    tooLong: 'Usa {{maxLength, number}} caracteres como máximo.',
    range: '{{label}}: debe ser un número entre {{minimum}} y {{maximum}}.',
    integerRange: '{{label}}: debe ser un número entero entre {{minimum}} y {{maximum}}.',
    beforeDate: 'Elige el {{date}} o una fecha posterior.',
    beforeMinYear: 'Elige una fecha de {{year}} o posterior.',
    beforeHistoryWindow: 'Tu plan llega hasta el {{date}}. Elige esa fecha o una posterior.',
    ambiguous:
      'Podría ser {{decimal}} o {{grouped}}. Usa dos decimales como máximo, o ningún separador.',
  },
  ko: {
    required: '저장하려면 입력해 주세요.',
    tooLong: '{{maxLength, number}}자 이내로 입력해 주세요.',
    range: '{{label}}: {{minimum}}~{{maximum}} 사이의 숫자여야 해요.',
    integerRange: '{{label}}: {{minimum}}~{{maximum}} 사이의 정수여야 해요.',
    beforeDate: '{{date}} 또는 그 이후 날짜를 선택해 주세요.',
    beforeMinYear: '{{year}}년 이후의 날짜를 골라 주세요.',
    beforeHistoryWindow: '지금 요금제에서는 {{date}}부터 기록할 수 있어요.',
    ambiguous:
      '{{decimal}}인지 {{grouped}}인지 알 수 없어요. 소수는 둘째 자리까지, 정수는 구분 기호 없이 써 주세요.',
  },
  ja: {
    required: '保存するには入力してください。',
    tooLong: '{{maxLength, number}}文字以内で入力してください。',
    range: '{{label}}は{{minimum}}〜{{maximum}}の数値にしてください。',
    integerRange: '{{label}}は{{minimum}}〜{{maximum}}の整数にしてください。',
    beforeDate: '{{date}}以降の日付を選んでください。',
    beforeMinYear: '{{year}}年以降の日付を選んでください。',
    beforeHistoryWindow: '現在のプランで記録できるのは{{date}}以降です。',
    ambiguous:
      '{{decimal}}か{{grouped}}か判断できません。小数は2桁まで、整数は区切りなしで入力してください。',
  },
});
