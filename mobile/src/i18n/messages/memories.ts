import { defineMessages } from '../defineMessages';

export const memories = defineMessages({
  en: {
    title: 'What Haru remembers',
    summary: 'Things you mentioned in chat',
    introduction:
      'Haru keeps a few things you mention, so that its replies fit you. Delete any of them and Haru stops using it.',
    emptyTitle: 'Nothing yet',
    emptyMessage:
      "Mention an allergy, a favorite food or a sore knee in chat, and you'll find it here.",
    openChat: 'Go to Chat',
    deleteFact: 'Delete: {{fact}}',
    confirmTitle: 'Forget this?',
    forget: 'Forget',
  },
  es: {
    title: 'Lo que Haru recuerda',
    summary: 'Cosas que mencionaste en el chat',
    introduction:
      'Haru guarda algunas cosas que mencionas para adaptar sus respuestas a ti. Si eliminas una, deja de usarla.',
    emptyTitle: 'Nada todavía',
    emptyMessage:
      'Menciona en el chat una alergia, tu comida favorita o un dolor de rodilla y lo verás aquí.',
    openChat: 'Ir al chat',
    deleteFact: 'Eliminar: {{fact}}',
    confirmTitle: '¿Olvidar esto?',
    forget: 'Olvidar',
  },
  ko: {
    title: 'Haru가 기억하는 것',
    summary: '채팅에서 말해 준 내용',
    introduction:
      '나에게 맞는 답을 하려고 Haru가 몇 가지를 기억해요. 삭제한 내용은 더 이상 쓰지 않아요.',
    emptyTitle: '아직 없어요',
    emptyMessage: '알레르기, 좋아하는 음식, 아픈 곳을 채팅에서 말하면 여기에 보여요.',
    openChat: '채팅으로 가기',
    deleteFact: '삭제: {{fact}}',
    confirmTitle: '이 내용을 잊을까요?',
    forget: '잊기',
  },
  ja: {
    title: 'Haruが覚えていること',
    summary: 'チャットで話したこと',
    introduction:
      'あなたに合った返事ができるよう、Haruは話したことをいくつか覚えています。削除した内容は使われなくなります。',
    emptyTitle: 'まだありません',
    emptyMessage: 'アレルギーや好きな食べ物、体の不調をチャットで話すと、ここに表示されます。',
    openChat: 'チャットへ',
    deleteFact: '削除：{{fact}}',
    confirmTitle: 'この内容を忘れますか？',
    forget: '忘れる',
  },
});
