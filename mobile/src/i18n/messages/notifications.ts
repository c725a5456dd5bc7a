import { defineMessages } from '../defineMessages';

export const notifications = defineMessages({
  en: {
    title: 'Notifications',
    channels: {
      alarms: 'Promise alarms',
      reminders: 'Reminders',
      messages: 'Coach messages and letters',
    },
    snooze: 'Snooze',
    snoozedUntil: 'Snoozed until {{time}}',
    alarmBodies: {
      none: "It's time for your promise.",
      phrase: 'Type a phrase to stop the alarm.',
      math: 'Solve 3 sums to stop the alarm.',
      photo: 'Take a photo to stop the alarm.',
    },
    content: {
      period_reminder: {
        title: 'A reminder from Haru',
        body: 'Open the app when you have a moment.',
      },
      test_alarm: {
        title: 'Test alarm',
        body: 'This is how your promises will ring.',
      },
      fast_start: {
        title: 'Time to start your fast',
        body: "Start the timer when you're ready.",
      },
      fast_goal: {
        title: 'You reached your fasting goal',
        body: 'End the timer and enjoy your meal.',
      },
      fast_overdue: {
        title: 'Still fasting?',
        body: 'The timer has run for 24 hours. End it, or correct its times.',
      },
    },
    allow: 'Allow',
    undetermined: {
      title: 'Let Haru remind you',
      message: 'Alarms and reminders can ring only if you allow notifications.',
    },
    denied: {
      title: 'Notifications are off',
      message: "Alarms and reminders can't ring. Turn on Haru's notifications in Settings.",
    },
    exact: {
      title: 'Alarms may ring late',
      message: 'Allow “Alarms & reminders” for Haru, so that they ring on the minute.',
    },
    disabled: {
      title: 'Alarms are off on this phone',
      message: "Your promises won't ring until you turn them on.",
      enable: 'Turn on',
    },
    silentModeHint: 'Silent mode and Do Not Disturb can mute alarms.',
    test: 'Test alarm',
    testScheduled: 'A test alarm rings in {{seconds}} seconds',
    settings: {
      deviceSection: 'On this phone',
      alarmsHint: 'At the time of each promise',
      fasting: 'Fasting reminders',
      fastingHint: 'At the planned start and the goal',
      coachSection: 'From your coach',
      coach: 'Coach messages',
      coachHint: 'At most two a day, never at night',
      reports: 'Evening letter',
      reportsHint: 'When your letter is ready',
    },
  },
  es: {
    title: 'Notificaciones',
    channels: {
      alarms: 'Alarmas de promesas',
      reminders: 'Recordatorios',
      messages: 'Mensajes y cartas del coach',
    },
    snooze: 'Posponer',
    snoozedUntil: 'Pospuesta: {{time}}',
    alarmBodies: {
      none: 'Es la hora de tu promesa.',
      phrase: 'Escribe una frase para detener la alarma.',
      math: 'Resuelve 3 sumas para detener la alarma.',
      photo: 'Haz una foto para detener la alarma.',
    },
    content: {
      period_reminder: {
        title: 'Un recordatorio de Haru',
        body: 'Abre la app cuando tengas un momento.',
      },
      test_alarm: {
        title: 'Alarma de prueba',
        body: 'Así sonarán tus promesas.',
      },
      fast_start: {
        title: 'Hora de empezar el ayuno',
        body: 'Inicia el temporizador cuando quieras.',
      },
      fast_goal: {
        title: 'Alcanzaste tu meta de ayuno',
        body: 'Detén el temporizador y disfruta de tu comida.',
      },
      fast_overdue: {
        title: '¿Sigues en ayunas?',
        body: 'El temporizador lleva 24 horas. Detenlo o corrige las horas.',
      },
    },
    allow: 'Permitir',
    undetermined: {
      title: 'Deja que Haru te avise',
      message: 'Las alarmas y los recordatorios solo suenan si permites las notificaciones.',
    },
    denied: {
      title: 'Las notificaciones están desactivadas',
      message:
        'Las alarmas y los recordatorios no pueden sonar. Activa las notificaciones de Haru en Ajustes.',
    },
    exact: {
      title: 'Las alarmas pueden retrasarse',
      message: 'Permite «Alarmas y recordatorios» a Haru para que suenen puntuales.',
    },
    disabled: {
      title: 'Las alarmas están desactivadas en este teléfono',
      message: 'Tus promesas no sonarán hasta que las actives.',
      enable: 'Activar',
    },
    silentModeHint: 'El modo silencio y No molestar pueden silenciar las alarmas.',
    test: 'Probar',
    testScheduled: 'La alarma de prueba sonará en {{seconds}} segundos',
    settings: {
      deviceSection: 'En este teléfono',
      alarmsHint: 'A la hora de cada promesa',
      fasting: 'Recordatorios de ayuno',
      fastingHint: 'Al inicio previsto y al llegar a la meta',
      coachSection: 'De tu coach',
      coach: 'Mensajes del coach',
      coachHint: 'Como mucho dos al día, nunca de noche',
      reports: 'Carta de la noche',
      reportsHint: 'Cuando tu carta esté lista',
    },
  },
  ko: {
    title: '알림',
    channels: {
      alarms: '약속 알람',
      reminders: '리마인더',
      messages: '코치 메시지와 편지',
    },
    snooze: '다시 알림',
    snoozedUntil: '{{time}}에 다시 알려 드릴게요',
    alarmBodies: {
      none: '약속한 시간이에요.',
      phrase: '문장을 입력하면 알람이 멈춰요.',
      math: '덧셈 3개를 풀면 알람이 멈춰요.',
      photo: '사진을 찍으면 알람이 멈춰요.',
    },
    content: {
      period_reminder: {
        title: 'Haru 알림',
        body: '시간 날 때 앱을 열어 보세요.',
      },
      test_alarm: {
        title: '테스트 알람',
        body: '약속 알람은 이렇게 울려요.',
      },
      fast_start: {
        title: '단식을 시작할 시간이에요',
        body: '준비되면 타이머를 시작하세요.',
      },
      fast_goal: {
        title: '단식 목표를 달성했어요',
        body: '타이머를 끝내고 맛있게 드세요.',
      },
      fast_overdue: {
        title: '아직 단식 중인가요?',
        body: '타이머가 24시간째 켜져 있어요. 끝내거나 시간을 고쳐 주세요.',
      },
    },
    allow: '허용',
    undetermined: {
      title: 'Haru가 알려 드릴게요',
      message: '알림을 허용해야 알람이 울려요.',
    },
    denied: {
      title: '알림이 꺼져 있어요',
      message: '알람이 울리지 않아요. 설정에서 Haru의 알림을 켜 주세요.',
    },
    exact: {
      title: '알람이 늦게 울릴 수 있어요',
      message: '제시간에 울리도록 Haru의 ‘알람 및 리마인더’를 허용해 주세요.',
    },
    disabled: {
      title: '이 휴대폰에서 알람이 꺼져 있어요',
      message: '알람을 켜기 전까지 약속이 울리지 않아요.',
      enable: '켜기',
    },
    silentModeHint: '무음이나 방해 금지 모드에서는 소리가 안 날 수 있어요.',
    test: '알람 테스트',
    testScheduled: '{{seconds}}초 뒤에 테스트 알람이 울려요',
    settings: {
      deviceSection: '이 휴대폰',
      alarmsHint: '약속한 시간마다',
      fasting: '단식 알림',
      fastingHint: '시작 예정 시간과 목표 달성 때',
      coachSection: '코치 알림',
      coach: '코치 메시지',
      coachHint: '하루 최대 두 번, 밤에는 보내지 않아요',
      reports: '저녁 편지',
      reportsHint: '편지가 도착하면',
    },
  },
  ja: {
    title: '通知',
    channels: {
      alarms: '約束のアラーム',
      reminders: 'リマインダー',
      messages: 'コーチのメッセージと手紙',
    },
    snooze: 'スヌーズ',
    snoozedUntil: '{{time}}にもう一度お知らせします',
    alarmBodies: {
      none: '約束の時間です。',
      phrase: 'フレーズを入力するとアラームが止まります。',
      math: '計算を3問解くとアラームが止まります。',
      photo: '写真を撮るとアラームが止まります。',
    },
    content: {
      period_reminder: {
        title: 'Haruからのお知らせ',
        body: '時間のあるときにアプリを開いてみてください。',
      },
      test_alarm: {
        title: 'テストアラーム',
        body: '約束のアラームはこのように鳴ります。',
      },
      fast_start: {
        title: '断食を始める時間です',
        body: '準備ができたらタイマーを始めましょう。',
      },
      fast_goal: {
        title: '断食の目標を達成しました',
        body: 'タイマーを止めて、食事を楽しみましょう。',
      },
      fast_overdue: {
        title: 'まだ断食中ですか？',
        body: 'タイマーが24時間続いています。終了するか、時刻を直してください。',
      },
    },
    allow: '許可する',
    undetermined: {
      title: 'Haruからお知らせします',
      message: '通知を許可すると、アラームやリマインダーが鳴ります。',
    },
    denied: {
      title: '通知がオフです',
      message: 'アラームやリマインダーが鳴りません。設定でHaruの通知をオンにしてください。',
    },
    exact: {
      title: 'アラームが遅れることがあります',
      message: '時間どおりに鳴るよう、Haruの「アラームとリマインダー」を許可してください。',
    },
    disabled: {
      title: 'この端末ではアラームがオフです',
      message: 'オンにするまで約束のアラームは鳴りません。',
      enable: 'オンにする',
    },
    silentModeHint: '消音モードやおやすみモードでは鳴らないことがあります。',
    test: 'テストする',
    testScheduled: '{{seconds}}秒後にテストアラームが鳴ります',
    settings: {
      deviceSection: 'この端末',
      alarmsHint: 'それぞれの約束の時間に',
      fasting: '断食のリマインダー',
      fastingHint: '開始予定と目標達成のときに',
      coachSection: 'コーチから',
      coach: 'コーチのメッセージ',
      coachHint: '1日2回まで。夜間は届きません',
      reports: '夜の手紙',
      reportsHint: '手紙が届いたときに',
    },
  },
});
