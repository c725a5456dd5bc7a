import { defineMessages } from '../defineMessages';

export const healthSamples = defineMessages({
  en: {
    title: 'Add to your diary',
    names: { weights: 'Weight', workouts: 'Workouts' },
    descriptions: {
      weights: 'From your scale or other apps',
      workouts: 'From your watch or other apps',
    },
    statuses: {
      reading: 'Reading the last 30 days…',
      synced: 'Up to date',
      pending: "Will be added when you're online",
      noData: 'Nothing in the last 30 days',
      denied: 'Access is off',
      failed: "Couldn't sync",
    },
    noticeTitles: {
      noData: 'Expected something?',
      denied: 'Allow access',
      failed: 'If it keeps failing',
    },
    permissionHelp: {
      appleHealth: {
        weights: 'In Health, tap your picture, then Apps, then Haru, and turn on Weight.',
        workouts: 'In Health, tap your picture, then Apps, then Haru, and turn on Workouts.',
        both: 'In Health, tap your picture, then Apps, then Haru, and turn on Weight and Workouts.',
      },
      healthConnect: {
        weights: 'In Health Connect, tap App permissions, then Haru, and allow Weight.',
        workouts: 'In Health Connect, tap App permissions, then Haru, and allow Exercise.',
        both: 'In Health Connect, tap App permissions, then Haru, and allow Weight and Exercise.',
      },
    },
    explanation:
      'If you also log it yourself, only your entry counts. Switching off keeps what was added.',
    source: 'From {{provider}}',
  },
  es: {
    title: 'Añadir a tu diario',
    names: { weights: 'Peso', workouts: 'Entrenamientos' },
    descriptions: {
      weights: 'De tu báscula o de otras apps',
      workouts: 'De tu reloj o de otras apps',
    },
    statuses: {
      reading: 'Leyendo los últimos 30 días…',
      synced: 'Al día',
      pending: 'Se añadirá cuando tengas conexión',
      noData: 'Nada en los últimos 30 días',
      denied: 'Acceso desactivado',
      failed: 'No se pudo sincronizar',
    },
    noticeTitles: {
      noData: '¿Esperabas ver algo?',
      denied: 'Permite el acceso',
      failed: 'Si sigue fallando',
    },
    permissionHelp: {
      appleHealth: {
        weights: 'En Salud, toca tu foto, luego Apps y Haru, y activa Peso.',
        workouts: 'En Salud, toca tu foto, luego Apps y Haru, y activa Entrenos.',
        both: 'En Salud, toca tu foto, luego Apps y Haru, y activa Peso y Entrenos.',
      },
      healthConnect: {
        weights: 'En Health Connect, toca Permisos de aplicaciones, luego Haru, y permite Peso.',
        workouts:
          'En Health Connect, toca Permisos de aplicaciones, luego Haru, y permite Ejercicio.',
        both: 'En Health Connect, toca Permisos de aplicaciones, luego Haru, y permite Peso y Ejercicio.',
      },
    },
    explanation:
      'Si también lo registras tú, solo cuenta tu registro. Al desactivarlo se conserva lo añadido.',
    source: 'De {{provider}}',
  },
  ko: {
    title: '내 기록에 추가',
    names: { weights: '체중', workouts: '운동' },
    descriptions: { weights: '체중계나 다른 앱의 기록', workouts: '워치나 다른 앱의 기록' },
    statuses: {
      reading: '최근 30일을 읽는 중…',
      synced: '최신 상태',
      pending: '인터넷에 연결되면 추가돼요',
      noData: '최근 30일 기록 없음',
      denied: '접근 권한 꺼짐',
      failed: '동기화하지 못했어요',
    },
    noticeTitles: {
      noData: '기록이 있는데 안 보이나요?',
      denied: '접근을 허용해 주세요',
      failed: '계속 실패한다면',
    },
    permissionHelp: {
      appleHealth: {
        weights: '건강 앱에서 프로필 사진, 앱, Haru를 차례로 누르고 체중을 켜 주세요.',
        workouts: '건강 앱에서 프로필 사진, 앱, Haru를 차례로 누르고 운동을 켜 주세요.',
        both: '건강 앱에서 프로필 사진, 앱, Haru를 차례로 누르고 체중과 운동을 켜 주세요.',
      },
      healthConnect: {
        weights: '헬스 커넥트에서 앱 권한, Haru를 차례로 누르고 체중을 허용해 주세요.',
        workouts: '헬스 커넥트에서 앱 권한, Haru를 차례로 누르고 운동을 허용해 주세요.',
        both: '헬스 커넥트에서 앱 권한, Haru를 차례로 누르고 체중과 운동을 허용해 주세요.',
      },
    },
    explanation: '직접 기록한 것과 겹치면 직접 기록한 것만 남아요. 꺼도 추가된 기록은 유지돼요.',
    source: '{{provider}}에서 가져옴',
  },
  ja: {
    title: '記録に追加',
    names: { weights: '体重', workouts: '運動' },
    descriptions: { weights: '体重計やほかのアプリから', workouts: 'ウォッチやほかのアプリから' },
    statuses: {
      reading: '過去30日分を読み取り中…',
      synced: '最新の状態です',
      pending: 'オンラインになると追加します',
      noData: '過去30日の記録はありません',
      denied: 'アクセスがオフです',
      failed: '同期できませんでした',
    },
    noticeTitles: {
      noData: '記録があるはずの場合',
      denied: 'アクセスを許可してください',
      failed: '失敗が続く場合',
    },
    permissionHelp: {
      appleHealth: {
        weights:
          'ヘルスケアで自分の写真、「アプリ」、「Haru」の順にタップし、体重をオンにしてください。',
        workouts:
          'ヘルスケアで自分の写真、「アプリ」、「Haru」の順にタップし、ワークアウトをオンにしてください。',
        both: 'ヘルスケアで自分の写真、「アプリ」、「Haru」の順にタップし、体重とワークアウトをオンにしてください。',
      },
      healthConnect: {
        weights:
          'ヘルスコネクトで「アプリの権限」、「Haru」の順にタップし、体重を許可してください。',
        workouts:
          'ヘルスコネクトで「アプリの権限」、「Haru」の順にタップし、エクササイズを許可してください。',
        both: 'ヘルスコネクトで「アプリの権限」、「Haru」の順にタップし、体重とエクササイズを許可してください。',
      },
    },
    explanation:
      '自分でも記録した場合は、その記録だけが残ります。オフにしても追加済みの記録は消えません。',
    source: '{{provider}}から取り込み',
  },
});
