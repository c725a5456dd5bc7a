import { defineMessages } from '../defineMessages';

export const consent = defineMessages({
  en: {
    title: 'Before you chat',
    introduction: 'Haru uses an AI model to turn your words into entries and to coach you.',
    sentData: {
      title: 'What the AI model receives',
      message:
        "Haru's server sends it your messages, photos of meals and labels, profile, goals, promises, saved foods and what your coach remembers.",
    },
    sentLogs: {
      title: 'Your recent logs too',
      message:
        'Meals, water, fasts, workouts and sets, weight and measurements, steps and sleep, cycle, mood, symptoms and notes.',
    },
    control: {
      title: 'Your email address is never sent',
      message: 'You can withdraw in Settings, and forms work without AI.',
    },
    limits: {
      title: 'AI can make mistakes',
      message: "Haru doesn't give medical advice.",
    },
    agree: 'Agree and continue',
  },
  es: {
    title: 'Antes de chatear',
    introduction:
      'Haru usa un modelo de IA para convertir tus palabras en registros y acompañarte.',
    sentData: {
      title: 'Lo que recibe el modelo de IA',
      message:
        'El servidor de Haru le envía tus mensajes, fotos de comidas y etiquetas, perfil, metas, promesas, alimentos guardados y lo que recuerda tu coach.',
    },
    sentLogs: {
      title: 'También tus registros recientes',
      message:
        'Comidas, agua, ayunos, ejercicio y series, peso y medidas, pasos y sueño, ciclo, ánimo, síntomas y notas.',
    },
    control: {
      title: 'Tu correo nunca se envía',
      message: 'Puedes retirar el permiso en Ajustes, y los formularios funcionan sin IA.',
    },
    limits: {
      title: 'La IA puede equivocarse',
      message: 'Haru no da consejo médico.',
    },
    agree: 'Aceptar y continuar',
  },
  ko: {
    title: '채팅을 시작하기 전에',
    introduction: 'Haru는 AI 모델로 대화를 기록으로 바꾸고 코칭해요.',
    sentData: {
      title: 'AI 모델로 전송되는 정보',
      message:
        '메시지, 음식과 영양성분표 사진, 프로필, 목표, 약속, 저장한 음식, 코치가 기억하는 내용을 Haru 서버가 보내요.',
    },
    sentLogs: {
      title: '최근 기록도 전송돼요',
      message:
        '식사, 물, 단식, 운동과 세트, 체중과 신체 치수, 걸음 수와 수면, 생리 주기, 기분, 증상, 메모가 포함돼요.',
    },
    control: {
      title: '이메일 주소는 보내지 않아요',
      message: '설정에서 언제든 철회할 수 있고, 직접 입력은 AI 없이도 돼요.',
    },
    limits: {
      title: 'AI는 틀릴 수 있어요',
      message: 'Haru는 의학적 조언을 하지 않아요.',
    },
    agree: '동의하고 계속하기',
  },
  ja: {
    title: 'チャットを始める前に',
    introduction: 'HaruはAIモデルを使って、会話を記録に変え、コーチングします。',
    sentData: {
      title: 'AIモデルに送られる情報',
      message:
        'メッセージ、食事や栄養成分表示の写真、プロフィール、目標、約束、保存した食品、コーチが覚えている内容を、Haruのサーバーが送ります。',
    },
    sentLogs: {
      title: '最近の記録も送られます',
      message:
        '食事、水分、断食、運動とセット、体重と体のサイズ、歩数と睡眠、生理周期、気分、症状、メモが含まれます。',
    },
    control: {
      title: 'メールアドレスは送られません',
      message: '同意は設定で撤回でき、手入力はAIなしでも使えます。',
    },
    limits: {
      title: 'AIは間違えることがあります',
      message: 'Haruは医学的な助言をしません。',
    },
    agree: '同意して続ける',
  },
});
