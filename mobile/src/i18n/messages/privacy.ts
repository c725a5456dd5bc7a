import { defineMessages } from '../defineMessages';

/** A change of meaning needs a new `effectiveDate` in screens/legal/documents.ts. */
export const privacy = defineMessages({
  en: {
    title: 'Privacy Policy',
    summary: "What you tell Haru is personal. We don't sell it, and we show no ads.",
    storedData: {
      title: 'What we keep',
      body: "Your email address or Apple sign-in, your profile and settings, your subscription's status, and what you log: meals and saved foods, workouts and their sets, water, weight, waist, hips and body fat, steps and sleep, fasts, cycle, mood, symptoms and notes, promises and goals. We also keep your chat messages, photos and letters, and the facts that your coach remembers.",
    },
    purpose: {
      title: 'What we use it for',
      body: 'Only to run Haru for you: to keep your devices in sync, work out your stats, remind you and coach you.',
    },
    ai: {
      title: 'The AI model',
      body: "If you agree, the AI model that Haru's server uses receives your messages, photos of meals and labels, profile, goals, promises, saved foods and what your coach remembers. It also receives your recent logs: meals, water, fasts, workouts and sets, weight and measurements, steps and sleep, cycle, mood, symptoms and notes. It never receives your email address. You can withdraw in Settings at any time and keep logging with forms.",
    },
    healthApp: {
      title: 'Your health app',
      body: 'If you connect Apple Health or Health Connect, Haru reads your steps and sleep and keeps their daily totals. They reach the AI model only if you agree to it. Haru writes nothing back.',
    },
    recipients: {
      title: 'Who else is involved',
      body: "Apple or Google handles your payment, delivers notifications and turns dictation into text. A mail service delivers sign-in codes. If the app crashes, Sentry gets a technical report with your account number, your phone's model and no health data or messages.",
    },
    retention: {
      title: 'How long we keep it',
      body: 'Until you delete your account, which erases everything from our database at once. Backups are gone within 30 days. For 48 hours we keep a keyed hash of your address with the number of AI messages that you used that day. A single entry that you delete stays hidden for 30 days, so that you can undo it. Then its content and its photo are erased.',
    },
    rights: {
      title: 'Your choices',
      body: "You can correct any entry, and in Settings you can remove what your coach remembers, export your data for free or delete your account. For anything else, write to the contact on Haru's store page. You can also complain to your data protection authority.",
    },
  },
  es: {
    title: 'Política de privacidad',
    summary: 'Lo que le cuentas a Haru es personal. No lo vendemos ni mostramos anuncios.',
    storedData: {
      title: 'Qué guardamos',
      body: 'Tu correo o tu acceso con Apple, tu perfil y tus ajustes, el estado de tu suscripción y lo que registras: comidas y alimentos guardados, ejercicio y sus series, agua, peso, cintura, cadera y grasa corporal, pasos y sueño, ayunos, ciclo, ánimo, síntomas y notas, promesas y metas. También tus mensajes, fotos y cartas, y los datos que recuerda tu coach.',
    },
    purpose: {
      title: 'Para qué lo usamos',
      body: 'Solo para que Haru funcione: sincronizar tus dispositivos, calcular tu progreso, enviarte recordatorios y acompañarte.',
    },
    ai: {
      title: 'El modelo de IA',
      body: 'Si aceptas, el modelo de IA que usa el servidor de Haru recibe tus mensajes, fotos de comidas y etiquetas, perfil, metas, promesas, alimentos guardados y lo que recuerda tu coach. También tus registros recientes: comidas, agua, ayunos, ejercicio y series, peso y medidas, pasos y sueño, ciclo, ánimo, síntomas y notas. Tu correo, nunca. Puedes retirar el permiso en Ajustes cuando quieras y seguir registrando con formularios.',
    },
    healthApp: {
      title: 'Tu app de salud',
      body: 'Si conectas Salud de Apple o Health Connect, Haru lee tus pasos y tu sueño y guarda sus totales diarios. Solo llegan al modelo de IA si lo aceptas. Haru no escribe nada en esas apps.',
    },
    recipients: {
      title: 'Quién más interviene',
      body: 'Apple o Google gestiona el pago, entrega las notificaciones y convierte el dictado en texto. Un servicio de correo envía los códigos de acceso. Si la app falla, Sentry recibe un informe técnico con tu número de cuenta y el modelo de tu teléfono, sin datos de salud ni mensajes.',
    },
    retention: {
      title: 'Cuánto tiempo lo guardamos',
      body: 'Hasta que elimines tu cuenta: entonces todo se borra de nuestra base de datos al instante, y de las copias de seguridad en un máximo de 30 días. Durante 48 horas guardamos un hash con clave de tu correo y el número de mensajes de IA que usaste ese día. Un registro suelto que elimines queda oculto 30 días, para que puedas deshacerlo. Después se borran su contenido y su foto.',
    },
    rights: {
      title: 'Tus opciones',
      body: 'Puedes corregir cualquier registro y, en Ajustes, borrar lo que recuerda tu coach, exportar tus datos gratis o eliminar tu cuenta. Para lo demás, escribe al contacto de la ficha de Haru en la tienda. También puedes reclamar ante tu autoridad de protección de datos.',
    },
  },
  ko: {
    title: '개인정보 처리방침',
    summary: 'Haru에 남긴 이야기는 소중한 개인정보예요. 판매하지 않고, 광고도 보여 주지 않아요.',
    storedData: {
      title: '보관하는 정보',
      body: '이메일 주소 또는 Apple 로그인 정보, 프로필과 설정, 구독 상태, 그리고 식사와 저장한 음식, 운동과 세트, 물, 체중, 허리·엉덩이 둘레와 체지방률, 걸음 수와 수면, 단식, 생리 주기, 기분, 증상, 메모, 약속, 목표 기록을 보관해요. 채팅 메시지, 사진, 편지와 코치가 기억하는 내용도 보관해요.',
    },
    purpose: {
      title: '이용 목적',
      body: '기기 간 동기화, 통계 계산, 알림, 코칭 등 Haru를 제공하는 데에만 이용해요.',
    },
    ai: {
      title: 'AI 모델',
      body: '동의하면 메시지, 음식과 영양성분표 사진, 프로필, 목표, 약속, 저장한 음식, 코치가 기억하는 내용이 Haru 서버가 쓰는 AI 모델로 전송돼요. 최근의 식사, 물, 단식, 운동과 세트, 체중과 신체 치수, 걸음 수와 수면, 생리 주기, 기분, 증상, 메모 기록도 전송돼요. 이메일 주소는 보내지 않아요. 설정에서 언제든 동의를 철회하고 직접 입력으로 계속 기록할 수 있어요.',
    },
    healthApp: {
      title: '건강 앱',
      body: 'Apple 건강 또는 헬스 커넥트를 연결하면 걸음 수와 수면을 읽어 하루 합계를 보관해요. 동의한 경우에만 AI 모델로 전송돼요. 건강 앱에는 아무것도 쓰지 않아요.',
    },
    recipients: {
      title: '함께 처리하는 곳',
      body: '결제, 알림 전달, 음성의 텍스트 변환은 Apple 또는 Google이 처리해요. 로그인 코드는 메일 서비스가 전달해요. 앱에 오류가 나면 계정 번호와 휴대폰 기종이 담긴 기술 보고서가 Sentry로 전송되며, 건강 정보나 메시지는 포함되지 않아요.',
    },
    retention: {
      title: '보관 기간',
      body: '계정을 삭제할 때까지 보관해요. 삭제하면 데이터베이스에서는 즉시, 백업에서는 30일 안에 지워져요. 이메일 주소의 해시값과 그날의 AI 사용 횟수만 48시간 동안 남아요. 개별 삭제한 기록은 되돌릴 수 있도록 30일 동안 숨겨 두었다가 내용과 사진을 지워요.',
    },
    rights: {
      title: '이용자의 권리',
      body: '모든 기록을 수정할 수 있고, 설정에서 코치의 기억 삭제, 무료 데이터 내보내기, 계정 삭제를 할 수 있어요. 그 밖의 문의는 Haru 스토어 페이지의 연락처로 보내 주세요. 개인정보 보호 기관에 민원을 제기할 수도 있어요.',
    },
  },
  ja: {
    title: 'プライバシーポリシー',
    summary: 'Haruに話したことは、あなたの大切な情報です。販売せず、広告も表示しません。',
    storedData: {
      title: '保存する情報',
      body: 'メールアドレスまたはAppleのサインイン情報、プロフィールと設定、サブスクリプションの状態、そして食事と保存した食品、運動とセット、水分、体重、ウエスト・ヒップ・体脂肪率、歩数と睡眠、断食、生理周期、気分、症状、メモ、約束、目標の記録を保存します。チャットのメッセージ、写真、手紙、コーチが覚えている内容も保存します。',
    },
    purpose: {
      title: '利用目的',
      body: '端末間の同期、集計、リマインダー、コーチングなど、Haruを提供するためだけに使います。',
    },
    ai: {
      title: 'AIモデル',
      body: '同意すると、メッセージ、食事や栄養成分表示の写真、プロフィール、目標、約束、保存した食品、コーチが覚えている内容が、Haruのサーバーが使うAIモデルに送られます。最近の食事、水分、断食、運動とセット、体重と体のサイズ、歩数と睡眠、生理周期、気分、症状、メモの記録も送られます。メールアドレスは送られません。同意は設定でいつでも撤回でき、手入力で記録を続けられます。',
    },
    healthApp: {
      title: 'ヘルスケアアプリ',
      body: 'Appleヘルスケアやヘルスコネクトと連携すると、歩数と睡眠を読み取り、1日の合計を保存します。同意した場合にのみAIモデルに送られます。書き込みは行いません。',
    },
    recipients: {
      title: '関係する事業者',
      body: '支払い、通知の配信、音声の文字変換はAppleまたはGoogleが行います。ログインコードはメール配信サービスが届けます。アプリが異常終了すると、アカウント番号と機種を含む技術レポートがSentryに送られます。健康データやメッセージは含まれません。',
    },
    retention: {
      title: '保存期間',
      body: 'アカウントを削除するまで保存します。削除するとデータベースからは直ちに、バックアップからは30日以内に消去されます。メールアドレスのハッシュ値とその日のAI利用回数のみ、48時間保持します。個別に削除した記録は、取り消せるように30日間非表示で保存し、その後内容と写真を消去します。',
    },
    rights: {
      title: 'あなたの権利',
      body: '記録はいつでも修正できます。設定では、コーチの記憶の削除、無料のデータ書き出し、アカウントの削除ができます。その他はHaruのストアページの連絡先へお問い合わせください。個人情報保護の監督機関に申し立てることもできます。',
    },
  },
});
