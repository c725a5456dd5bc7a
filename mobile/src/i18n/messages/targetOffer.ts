import { defineMessages } from '../defineMessages';

export const targetOffer = defineMessages({
  en: {
    title: 'From your last {{weeks}} weeks',
    messages: {
      pace: 'You use about <b>{{expenditure}}</b> a day. A target of <b>{{target}}</b> would keep a gentle pace.',
      step: 'You use about <b>{{expenditure}}</b> a day. A target of <b>{{target}}</b> is one step toward your goal.',
      maintenance:
        'You use about <b>{{expenditure}}</b> a day. A target of <b>{{target}}</b> would keep your weight steady.',
      minimum:
        'You use about <b>{{expenditure}}</b> a day. A target of <b>{{target}}</b> is the lowest that Haru suggests.',
    },
    keep: 'Keep {{target}}',
    use: 'Use {{target}}',
    accepted: 'Your target is now {{target}}',
  },
  es: {
    title: 'Según tus últimas {{weeks}} semanas',
    messages: {
      pace: 'Gastas unas <b>{{expenditure}}</b> al día. Con un objetivo de <b>{{target}}</b> irías a un ritmo suave.',
      step: 'Gastas unas <b>{{expenditure}}</b> al día. Un objetivo de <b>{{target}}</b> es un pequeño paso hacia lo que pide tu meta.',
      maintenance:
        'Gastas unas <b>{{expenditure}}</b> al día. Con un objetivo de <b>{{target}}</b> mantendrías tu peso.',
      minimum:
        'Gastas unas <b>{{expenditure}}</b> al día. Un objetivo de <b>{{target}}</b> es el más bajo que sugiere Haru.',
    },
    keep: 'Mantener {{target}}',
    use: 'Usar {{target}}',
    accepted: 'Tu objetivo ahora es de {{target}}',
  },
  ko: {
    title: '최근 {{weeks}}주 기록을 보면',
    messages: {
      pace: '하루에 약 <b>{{expenditure}}</b>를 쓰고 있어요. 목표를 <b>{{target}}</b>kcal로 하면 무리 없는 속도예요.',
      step: '하루에 약 <b>{{expenditure}}</b>를 쓰고 있어요. 목표를 <b>{{target}}</b>kcal로 조금만 조정해 보세요.',
      maintenance:
        '하루에 약 <b>{{expenditure}}</b>를 쓰고 있어요. 목표를 <b>{{target}}</b>kcal로 하면 체중이 유지돼요.',
      minimum:
        '하루에 약 <b>{{expenditure}}</b>를 쓰고 있어요. <b>{{target}}</b>kcal는 Haru가 권하는 가장 낮은 목표예요.',
    },
    keep: '{{target}} 유지',
    use: '{{target}} 적용',
    accepted: '목표를 {{target}}로 바꿨어요',
  },
  ja: {
    title: '直近{{weeks}}週間の記録から',
    messages: {
      pace: '1日の消費は約<b>{{expenditure}}</b>です。目標を<b>{{target}}</b>にすると、無理のないペースになります。',
      step: '1日の消費は約<b>{{expenditure}}</b>です。まずは目標を<b>{{target}}</b>に少し調整してみましょう。',
      maintenance:
        '1日の消費は約<b>{{expenditure}}</b>です。目標を<b>{{target}}</b>にすると、体重を維持できます。',
      minimum:
        '1日の消費は約<b>{{expenditure}}</b>です。<b>{{target}}</b>はHaruがおすすめする最も低い目標です。',
    },
    keep: '{{target}}のまま',
    use: '{{target}}にする',
    accepted: '目標を{{target}}にしました',
  },
});
