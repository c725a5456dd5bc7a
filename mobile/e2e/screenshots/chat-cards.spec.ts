import { test } from '../support/fixtures';

const MESSAGES = {
  en: {
    meal: 'Two eggs, toast and a latte for breakfast',
    correction: 'Make that three eggs',
    deletion: 'Delete that',
    habits: 'Starting my fast. My period started. Remind me to stretch at 9 pm every day',
    facts: "I'm allergic to peanuts and shrimp",
  },
  es: {
    meal: 'Desayuné dos huevos, una tostada y un café con leche',
    correction: 'En realidad fueron tres huevos',
    deletion: 'Bórralo',
    habits: 'Empiezo mi ayuno. Me bajó la regla. Recuérdame estirar a las 21:00 todos los días',
    facts: 'Soy alérgica al marisco',
  },
  ko: {
    meal: '아침에 계란 두 개랑 토스트, 라떼 먹었어',
    correction: '계란 세 개로 바꿔줘',
    deletion: '방금 거 삭제해줘',
    habits: '단식 시작. 생리 시작했어. 매일 밤 9시에 스트레칭 알려줘',
    facts: '땅콩 알레르기가 있어',
  },
  ja: {
    meal: '朝ごはんに卵2個とトーストとカフェラテ',
    correction: '卵を3個にして',
    deletion: 'さっきの消して',
    habits: '断食を始めた。生理が来た。毎日21時にストレッチをリマインドして',
    facts: 'えびアレルギーがあります',
  },
};

test('meal, correction, deletion and habit cards @main', async ({ phone }) => {
  const messages = MESSAGES[phone.settings.locale];
  const api = await phone.signIn({ tier: 'promax' });
  await api.PATCH('/profile', { body: { fastingNoteAccepted: true } });

  for (const name of ['meal', 'correction', 'deletion', 'habits'] as const) {
    await phone.sendMessage(messages[name]);
    await phone.captureScreen(`chat-${name}`);
  }
});

test('memories @main', async ({ phone }) => {
  const { t } = phone;
  const fact = MESSAGES[phone.settings.locale].facts;
  await phone.signIn();
  await phone.sendMessage(fact);
  await phone.openTab('Profile');
  await phone.getButton(t('settings.title')).click();
  await phone.getButton(new RegExp(t('memories.title'))).click();
  await phone.captureScreen('memories');

  await phone.getButton(t('memories.deleteFact', { fact })).click();
  await phone.captureScreen('memories-confirmation');

  await phone.getButton(t('memories.forget')).click();
  await phone.captureScreen('memories-empty');
});
