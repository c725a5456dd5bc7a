import { defineMessages } from '../defineMessages';

export const missions = defineMessages({
  en: {
    names: {
      none: 'None',
      phrase: 'Phrase',
      math: '3 sums',
      photo: 'Photo',
    },
    ringsAgain_one: 'Rings again in {{count}} second',
    ringsAgain_other: 'Rings again in {{count}} seconds',
    lastRing: 'That was the last ring',
    submit: 'Check answer',
    math: {
      progress: 'Sum {{number}} of {{total}}',
      wrong: 'Not quite. Try this one again.',
      erase: 'Erase',
    },
    phrase: {
      label: 'Type the phrase',
      mismatch: "That doesn't match yet. Check it against the phrase above.",
    },
    phrases: {
      promise: 'I keep my promises to myself',
      steps: 'Small steps take me far',
      begin: 'Now is a good time to begin',
      care: 'Today I take good care of myself',
      day: 'I am ready for a good day',
    },
    photo: {
      instruction: "Take a photo of anything around you. It isn't saved or sent.",
      unavailableTitle: "The camera isn't available",
      unavailableMessage: 'Do another mission for now. You can allow the camera in Settings.',
      alternatives: {
        math: 'Solve 3 sums',
        phrase: 'Type a phrase',
      },
    },
  },
  es: {
    names: {
      none: 'Ninguna',
      phrase: 'Frase',
      math: '3 sumas',
      photo: 'Foto',
    },
    ringsAgain_one: 'Vuelve a sonar en {{count}} segundo',
    ringsAgain_other: 'Vuelve a sonar en {{count}} segundos',
    lastRing: 'Ese fue el último aviso',
    submit: 'Comprobar',
    math: {
      progress: 'Suma {{number}} de {{total}}',
      wrong: 'Casi. Inténtalo otra vez.',
      erase: 'Borrar',
    },
    phrase: {
      label: 'Escribe la frase',
      mismatch: 'Aún no coincide. Compárala con la frase de arriba.',
    },
    phrases: {
      promise: 'Cumplo lo que me prometo',
      steps: 'Paso a paso llego lejos',
      begin: 'Ahora es buen momento para empezar',
      care: 'Hoy me cuido con cariño',
      day: 'Hoy va a ser un buen día',
    },
    photo: {
      instruction: 'Haz una foto de algo que tengas cerca. No se guarda ni se envía.',
      unavailableTitle: 'La cámara no está disponible',
      unavailableMessage: 'Haz otra misión por ahora. Puedes permitir la cámara en Ajustes.',
      alternatives: {
        math: 'Resolver 3 sumas',
        phrase: 'Escribir una frase',
      },
    },
  },
  ko: {
    names: {
      none: '없음',
      phrase: '문장',
      math: '덧셈 3개',
      photo: '사진',
    },
    ringsAgain_other: '{{count}}초 뒤에 다시 울려요',
    lastRing: '마지막 알람이었어요',
    submit: '정답 확인',
    math: {
      progress: '{{total}}문제 중 {{number}}번째',
      wrong: '아쉬워요. 다시 풀어 보세요.',
      erase: '지우기',
    },
    phrase: {
      label: '문장을 따라 입력하세요',
      mismatch: '아직 달라요. 위 문장과 비교해 보세요.',
    },
    phrases: {
      promise: '나는 나와의 약속을 지킨다',
      steps: '작은 걸음이 멀리 간다',
      begin: '지금이 시작하기 좋은 때다',
      care: '오늘도 나를 잘 돌본다',
      day: '좋은 하루가 될 것이다',
    },
    photo: {
      instruction: '주변의 아무거나 찍어 보세요. 사진은 저장되거나 전송되지 않아요.',
      unavailableTitle: '카메라를 사용할 수 없어요',
      unavailableMessage: '지금은 다른 미션을 해 주세요. 카메라는 설정에서 허용할 수 있어요.',
      alternatives: {
        math: '덧셈 3개 풀기',
        phrase: '문장 입력하기',
      },
    },
  },
  ja: {
    names: {
      none: 'なし',
      phrase: 'フレーズ',
      math: '計算3問',
      photo: '写真',
    },
    ringsAgain_other: 'あと{{count}}秒でまた鳴ります',
    lastRing: '最後のアラームでした',
    submit: '答え合わせ',
    math: {
      progress: '{{total}}問中{{number}}問目',
      wrong: 'おしい！もう一度どうぞ。',
      erase: '1文字消す',
    },
    phrase: {
      label: 'フレーズを入力してください',
      mismatch: 'まだ一致していません。上のフレーズと見比べてください。',
    },
    phrases: {
      promise: '自分との約束を守ります',
      steps: '小さな一歩を大切に',
      begin: '今から元気に始めよう',
      care: '今日も自分を大切にする',
      day: '今日はきっといい日になる',
    },
    photo: {
      instruction: '身の回りのものを撮ってください。写真は保存も送信もされません。',
      unavailableTitle: 'カメラを使えません',
      unavailableMessage: '今回は別のミッションをどうぞ。カメラは設定で許可できます。',
      alternatives: {
        math: '計算を3問解く',
        phrase: 'フレーズを入力する',
      },
    },
  },
});
