import { defineMessages } from '../defineMessages';

export const deletion = defineMessages({
  en: {
    title: 'Delete account',
    introduction:
      "This erases everything in your account at once, and signs you out on every device. It can't be undone.",
    contentsTitle: 'What gets deleted',
    contents: {
      entries: 'Entries and health data',
      chat: 'Messages, photos and letters',
      habits: 'Profile, goals and promises',
    },
    subscriptionTitle: "This doesn't cancel a subscription",
    subscriptionMessage: 'If you have one, the store keeps billing you until you cancel it there.',
    exportFirst: 'Export my data first',
    action: 'Delete my account',
    confirmTitle: 'Delete everything?',
    confirmMessage: "We won't be able to bring your data back.",
    confirm: 'Delete for good',
    done: 'Your account is deleted. Take care.',
  },
  es: {
    title: 'Eliminar cuenta',
    introduction:
      'Se borra al instante todo lo que hay en tu cuenta y se cierra la sesión en todos tus dispositivos. No se puede deshacer.',
    contentsTitle: 'Qué se elimina',
    contents: {
      entries: 'Registros y datos de salud',
      chat: 'Mensajes, fotos y cartas',
      habits: 'Perfil, metas y promesas',
    },
    subscriptionTitle: 'Esto no cancela la suscripción',
    subscriptionMessage: 'Si tienes una, la tienda seguirá cobrándote hasta que la canceles allí.',
    exportFirst: 'Exportar antes mis datos',
    action: 'Eliminar mi cuenta',
    confirmTitle: '¿Eliminarlo todo?',
    confirmMessage: 'No podremos recuperar tus datos.',
    confirm: 'Eliminar para siempre',
    done: 'Tu cuenta se eliminó. Cuídate.',
  },
  ko: {
    title: '계정 삭제',
    introduction:
      '계정의 모든 데이터가 즉시 지워지고 모든 기기에서 로그아웃돼요. 되돌릴 수 없어요.',
    contentsTitle: '삭제되는 항목',
    contents: {
      entries: '기록과 건강 데이터',
      chat: '메시지, 사진, 편지',
      habits: '프로필, 목표, 약속',
    },
    subscriptionTitle: '구독은 해지되지 않아요',
    subscriptionMessage: '구독 중이라면 스토어에서 해지할 때까지 계속 결제돼요.',
    exportFirst: '먼저 데이터 내보내기',
    action: '내 계정 삭제',
    confirmTitle: '모두 삭제할까요?',
    confirmMessage: '삭제한 데이터는 복구할 수 없어요.',
    confirm: '영구 삭제',
    done: '계정을 삭제했어요. 늘 건강하세요.',
  },
  ja: {
    title: 'アカウントを削除',
    introduction:
      'アカウントのデータはすべて直ちに消去され、すべての端末からログアウトします。元には戻せません。',
    contentsTitle: '削除されるもの',
    contents: {
      entries: '記録と健康データ',
      chat: 'メッセージ、写真、手紙',
      habits: 'プロフィール、目標、約束',
    },
    subscriptionTitle: 'サブスクリプションは解約されません',
    subscriptionMessage: '登録中の場合、ストアで解約するまで課金が続きます。',
    exportFirst: '先にデータを書き出す',
    action: 'アカウントを削除する',
    confirmTitle: 'すべて削除しますか？',
    confirmMessage: '削除したデータは復元できません。',
    confirm: '完全に削除',
    done: 'アカウントを削除しました。どうぞお元気で。',
  },
});
