import { defineMessages } from '../defineMessages';

export const onboarding = defineMessages({
  en: {
    pageCounter: '{{page}} of {{pageCount}}',
    tracking: {
      title: 'What would you like to track?',
      message: 'You can change this any time in Profile.',
      presets: { everything: 'Everything', habits: 'Habits, not numbers', wellbeing: 'How I feel' },
      hints: {
        everything: 'Meals, calories, weight, workouts and more',
        habits: 'Meals, water and movement, with no calories or weight',
        wellbeing: 'Sleep, mood and, if you like, your cycle',
      },
    },
    sex: {
      title: "Let's get to know you",
      message: "What's your sex? It helps estimate the energy your body uses.",
    },
    birthYear: {
      title: 'What year were you born?',
      message: 'Haru is for adults, and fits its tips to your age.',
    },
    height: {
      title: 'How tall are you?',
      message: 'A close guess is fine.',
      metric: 'Centimeters',
      imperial: 'Feet and inches',
    },
    weight: {
      title: 'And your weight?',
      message: 'Happy where you are? Leave the goal empty.',
      metric: 'Kilograms',
      imperial: 'Pounds',
    },
    bodyType: {
      title: 'Which is most like you?',
      message: 'It only shapes your first goals.',
    },
    activityLevel: {
      title: 'How active is a usual week?',
      message: 'Count work, chores and getting around too.',
    },
    preferences: {
      title: 'What would you like to work on?',
      message: "Pick any. We'll turn them into your first 7 days.",
    },
    declineConsent: 'Continue without AI',
    goalsTitle: 'Your first 7 days',
    calorieTarget: 'Daily calorie target',
    calorieNote: '{{basis}} You can change it any time.',
    calorieBasis: {
      deficit: 'A little less than your body uses, for a steady pace toward your goal.',
      maintenance: 'About what your body uses, to keep your weight steady.',
      surplus: 'A little more than your body uses, to gain gradually.',
      minimum: "Haru doesn't suggest less than this, so that you get enough to eat.",
      underweight_goal:
        'Your goal is below the healthy range for your height, so this keeps your weight steady. A doctor can help you find a goal that suits you.',
    },
  },
  es: {
    pageCounter: '{{page}} de {{pageCount}}',
    tracking: {
      title: '¿Qué quieres registrar?',
      message: 'Puedes cambiarlo cuando quieras en Perfil.',
      presets: { everything: 'Todo', habits: 'Hábitos, no cifras', wellbeing: 'Cómo me siento' },
      hints: {
        everything: 'Comidas, calorías, peso, ejercicio y más',
        habits: 'Comidas, agua y movimiento, sin calorías ni peso',
        wellbeing: 'Sueño, ánimo y, si quieres, tu ciclo',
      },
    },
    sex: {
      title: 'Vamos a conocerte',
      message: '¿Cuál es tu sexo? Ayuda a estimar la energía que gasta tu cuerpo.',
    },
    birthYear: {
      title: '¿En qué año naciste?',
      message: 'Haru es para personas adultas y adapta sus consejos a tu edad.',
    },
    height: {
      title: '¿Cuánto mides?',
      message: 'Basta con una cifra aproximada.',
      metric: 'Centímetros',
      imperial: 'Pies y pulgadas',
    },
    weight: {
      title: '¿Y tu peso?',
      message: '¿Estás a gusto así? Deja la meta en blanco.',
      metric: 'Kilos',
      imperial: 'Libras',
    },
    bodyType: {
      title: '¿Cuál se parece más a ti?',
      message: 'Solo orienta tus primeras metas.',
    },
    activityLevel: {
      title: '¿Cuánto te mueves en una semana?',
      message: 'Cuenta también el trabajo, la casa y los trayectos.',
    },
    preferences: {
      title: '¿Qué te gustaría mejorar?',
      message: 'Elige lo que quieras. Con eso crearemos tus primeros 7 días.',
    },
    declineConsent: 'Continuar sin IA',
    goalsTitle: 'Tus primeros 7 días',
    calorieTarget: 'Objetivo diario de calorías',
    calorieNote: '{{basis}} Puedes cambiarlo cuando quieras.',
    calorieBasis: {
      deficit: 'Algo menos de lo que gasta tu cuerpo, para avanzar a un ritmo constante.',
      maintenance: 'Más o menos lo que gasta tu cuerpo, para mantener tu peso.',
      surplus: 'Algo más de lo que gasta tu cuerpo, para subir poco a poco.',
      minimum: 'Haru nunca sugiere menos, para que comas lo suficiente.',
      underweight_goal:
        'Tu meta está por debajo del rango saludable para tu estatura, así que esto mantiene tu peso. Un profesional de la salud puede ayudarte a elegir otra.',
    },
  },
  ko: {
    pageCounter: '{{page}} / {{pageCount}}',
    tracking: {
      title: '무엇을 기록할까요?',
      message: '프로필에서 언제든 바꿀 수 있어요.',
      presets: { everything: '모두', habits: '숫자보다 습관', wellbeing: '컨디션만' },
      hints: {
        everything: '식사, 칼로리, 체중, 운동 등',
        habits: '칼로리와 체중 없이 식사, 물, 운동',
        wellbeing: '수면, 기분, 원하면 생리 주기까지',
      },
    },
    sex: {
      title: '만나서 반가워요',
      message: '성별을 알려 주세요. 몸이 쓰는 에너지를 계산하는 데 도움이 돼요.',
    },
    birthYear: {
      title: '몇 년생이신가요?',
      message: 'Haru는 성인을 위한 앱이고, 나이에 맞게 조언해요.',
    },
    height: {
      title: '키를 알려 주세요',
      message: '대략적인 값이어도 괜찮아요.',
      metric: '센티미터',
      imperial: '피트와 인치',
    },
    weight: {
      title: '체중도 알려 주세요',
      message: '지금이 좋다면 목표 체중은 비워 두세요.',
      metric: '킬로그램',
      imperial: '파운드',
    },
    bodyType: {
      title: '가장 가까운 체형은?',
      message: '첫 목표를 정하는 데만 참고해요.',
    },
    activityLevel: {
      title: '평소 활동량은요?',
      message: '일, 집안일, 이동하는 시간도 포함해요.',
    },
    preferences: {
      title: '무엇을 바꿔 볼까요?',
      message: '자유롭게 골라 주세요. 첫 7일 목표로 만들어 드려요.',
    },
    declineConsent: 'AI 없이 계속하기',
    goalsTitle: '나의 첫 7일',
    calorieTarget: '하루 목표 칼로리',
    calorieNote: '{{basis}} 언제든 바꿀 수 있어요.',
    calorieBasis: {
      deficit: '꾸준히 목표에 다가가도록 몸이 쓰는 양보다 조금 적게 잡았어요.',
      maintenance: '체중을 유지하도록 몸이 쓰는 양에 맞췄어요.',
      surplus: '천천히 늘릴 수 있도록 몸이 쓰는 양보다 조금 많게 잡았어요.',
      minimum: '충분히 드실 수 있도록 Haru는 이보다 적게 권하지 않아요.',
      underweight_goal:
        '목표 체중이 키에 맞는 건강 범위보다 낮아서 지금 체중을 유지하도록 잡았어요. 알맞은 목표는 의사와 상의해 보세요.',
    },
  },
  ja: {
    pageCounter: '{{page}} / {{pageCount}}',
    tracking: {
      title: '何を記録しますか？',
      message: 'マイページでいつでも変更できます。',
      presets: { everything: 'すべて', habits: '数値より習慣', wellbeing: '体調だけ' },
      hints: {
        everything: '食事、カロリー、体重、運動など',
        habits: 'カロリーと体重なしで、食事・水分・運動',
        wellbeing: '睡眠と気分、必要なら生理周期も',
      },
    },
    sex: {
      title: 'あなたについて',
      message: '性別を教えてください。体が使うエネルギーの計算に役立ちます。',
    },
    birthYear: {
      title: '何年生まれですか？',
      message: 'Haruは成人向けで、年齢に合わせてアドバイスします。',
    },
    height: {
      title: '身長は？',
      message: 'だいたいで大丈夫です。',
      metric: 'センチ',
      imperial: 'フィート・インチ',
    },
    weight: {
      title: '体重は？',
      message: '今のままでよければ、目標体重は空欄で大丈夫です。',
      metric: 'キログラム',
      imperial: 'ポンド',
    },
    bodyType: {
      title: 'いちばん近い体型は？',
      message: '最初の目標の参考にするだけです。',
    },
    activityLevel: {
      title: 'ふだんの活動量は？',
      message: '仕事や家事、移動も含めて考えてください。',
    },
    preferences: {
      title: '何に取り組みますか？',
      message: 'いくつでも選べます。最初の7日間の目標にします。',
    },
    declineConsent: 'AIなしで続ける',
    goalsTitle: '最初の7日間',
    calorieTarget: '1日の目標カロリー',
    calorieNote: '{{basis}}いつでも変更できます。',
    calorieBasis: {
      deficit: '無理なく目標に近づけるよう、体が使う量より少し控えめにしました。',
      maintenance: '体重を保てるよう、体が使う量に合わせました。',
      surplus: '少しずつ増やせるよう、体が使う量より少し多めにしました。',
      minimum: 'しっかり食べられるよう、Haruはこれより少ない量を提案しません。',
      underweight_goal:
        '目標体重が身長に対する健康的な範囲を下回るため、今の体重を保つ量にしました。合う目標は医師に相談してみてください。',
    },
  },
});
