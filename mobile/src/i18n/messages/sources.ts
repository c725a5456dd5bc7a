import { defineMessages } from '../defineMessages';

export const sources = defineMessages({
  en: {
    title: 'Health sources',
    summary: 'How Haru works out its figures, and the research behind them.',
    calories: {
      title: 'Calorie target',
      body: 'The Mifflin-St Jeor equation estimates your energy use at rest, which Haru multiplies by your activity level. To lose weight it takes off at most 500 kcal or 20%, and never suggests less than 1,200 kcal, or 1,500 for men.',
    },
    macros: {
      title: 'Protein, carbs and fat',
      body: '20% of your energy from protein, 50% from carbs and 30% from fat, within the accepted ranges for adults.',
    },
    foods: {
      title: 'Foods',
      body: "Figures that you give come first, then the USDA's food database, then an AI estimate. Each item shows its source. Dishes are worked out from typical recipes written by AI.",
    },
    workouts: {
      title: 'Calories burned',
      body: "An activity's MET value, times your weight in kilograms, times the hours that you spent on it.",
    },
    water: {
      title: 'Water',
      body: 'Eight glasses is a common starting point. Your needs vary with your body, food, activity and climate.',
    },
    cycle: {
      title: 'Cycle estimates',
      body: 'Haru averages up to six of your recent cycles, and puts ovulation 14 days before the next period. The fertile window runs from five days before it to one day after. This is not contraception.',
    },
    fasting: {
      title: 'Fasting',
      body: "The plans are common daily patterns of 12 to 20 hours. Fasting doesn't suit everyone.",
    },
  },
  es: {
    title: 'Fuentes de salud',
    summary: 'Cómo calcula Haru sus cifras y en qué estudios se basa.',
    calories: {
      title: 'Objetivo de calorías',
      body: 'La ecuación de Mifflin-St Jeor estima tu gasto en reposo, y Haru lo multiplica por tu nivel de actividad. Para bajar de peso resta como máximo 500 kcal o un 20 %, y nunca sugiere menos de 1200 kcal, o 1500 en hombres.',
    },
    macros: {
      title: 'Proteínas, carbohidratos y grasas',
      body: 'Un 20 % de tu energía en proteínas, un 50 % en carbohidratos y un 30 % en grasas, dentro de los rangos aceptados para adultos.',
    },
    foods: {
      title: 'Alimentos',
      body: 'Primero cuentan las cifras que tú das, luego la base de datos del USDA y, por último, una estimación de la IA. Cada alimento muestra su fuente. Los platos se calculan con recetas típicas escritas por IA.',
    },
    workouts: {
      title: 'Calorías quemadas',
      body: 'El valor MET de la actividad, por tu peso en kilos, por las horas que le dedicaste.',
    },
    water: {
      title: 'Agua',
      body: 'Ocho vasos es un punto de partida habitual. Lo que necesitas depende de tu cuerpo, tu comida, tu actividad y el clima.',
    },
    cycle: {
      title: 'Estimaciones del ciclo',
      body: 'Haru promedia hasta seis ciclos recientes y sitúa la ovulación 14 días antes del siguiente periodo. La ventana fértil va de cinco días antes a un día después. No es un método anticonceptivo.',
    },
    fasting: {
      title: 'Ayuno',
      body: 'Los planes son pautas diarias habituales de 12 a 20 horas. El ayuno no es para todo el mundo.',
    },
  },
  ko: {
    title: '건강 정보 출처',
    summary: 'Haru가 수치를 계산하는 방법과 그 근거예요.',
    calories: {
      title: '칼로리 목표',
      body: 'Mifflin-St Jeor 공식으로 휴식 대사량을 추정하고 활동량을 곱해요. 감량할 때는 최대 500kcal 또는 20%까지만 줄이고, 1,200kcal(남성은 1,500kcal) 미만은 제안하지 않아요.',
    },
    macros: {
      title: '단백질, 탄수화물, 지방',
      body: '에너지의 20%를 단백질, 50%를 탄수화물, 30%를 지방으로 나눠요. 성인의 적정 섭취 범위 안에 있어요.',
    },
    foods: {
      title: '음식',
      body: '직접 알려 준 수치, 미국 농무부(USDA) 식품 데이터베이스, AI 추정치 순으로 사용해요. 항목마다 출처를 표시해요. 요리는 AI가 작성한 일반적인 조리법으로 계산해요.',
    },
    workouts: {
      title: '소모 칼로리',
      body: '활동의 MET 값에 체중(kg)과 운동 시간(시간)을 곱해요.',
    },
    water: {
      title: '물',
      body: '하루 8잔은 흔히 쓰는 출발점이에요. 필요한 양은 몸, 식사, 활동, 기후에 따라 달라요.',
    },
    cycle: {
      title: '생리 주기 예측',
      body: '최근 최대 6번의 주기를 평균하고, 다음 생리 14일 전을 배란일로 봐요. 가임기는 배란 5일 전부터 1일 후까지예요. 피임 수단으로 쓸 수 없어요.',
    },
    fasting: {
      title: '단식',
      body: '하루 12~20시간의 일반적인 방식을 제공해요. 단식이 모두에게 맞는 것은 아니에요.',
    },
  },
  ja: {
    title: '健康情報の出典',
    summary: 'Haruの数値の計算方法と、その根拠です。',
    calories: {
      title: 'カロリー目標',
      body: 'Mifflin-St Jeor式で安静時の消費エネルギーを推定し、活動量を掛けます。減量時に減らすのは最大500kcalまたは20%までで、1,200kcal（男性は1,500kcal）未満は提案しません。',
    },
    macros: {
      title: 'たんぱく質・炭水化物・脂質',
      body: 'エネルギーの20%をたんぱく質、50%を炭水化物、30%を脂質とします。成人の適正範囲内の配分です。',
    },
    foods: {
      title: '食品',
      body: 'あなたが伝えた数値、米国農務省（USDA）の食品データベース、AIの推定の順に使います。品目ごとに出典を表示します。料理はAIが作成した一般的なレシピから計算します。',
    },
    workouts: {
      title: '消費カロリー',
      body: '運動のメッツ値に、体重（kg）と運動時間（時間）を掛けます。',
    },
    water: {
      title: '水分',
      body: '1日8杯は一般的な目安です。必要な量は体格、食事、活動、気候によって変わります。',
    },
    cycle: {
      title: '生理周期の予測',
      body: '直近の最大6周期を平均し、次の生理の14日前を排卵日とします。妊娠しやすい期間は、その5日前から1日後までです。避妊には使えません。',
    },
    fasting: {
      title: '断食',
      body: '1日12〜20時間の一般的な方法を用意しています。断食が合わない方もいます。',
    },
  },
});
