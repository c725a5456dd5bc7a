import { defineMessages } from '../defineMessages';

export const sync = defineMessages({
  en: {
    offline: 'Offline',
    unavailable: "Can't sync",
    pending_one: '{{count}} change saved on this phone',
    pending_other: '{{count}} changes saved on this phone',
    rejected_one: '{{count}} change needs a look',
    rejected_other: '{{count}} changes need a look',
    rejectedHelp: 'These changes are only on this phone.',
    states: { pending: 'Waiting to sync', rejected: 'Not synced' },
    settings: 'Settings',
  },
  es: {
    offline: 'Sin conexión',
    unavailable: 'No se puede sincronizar',
    pending_one: '{{count}} cambio guardado en el teléfono',
    pending_other: '{{count}} cambios guardados en el teléfono',
    rejected_one: '{{count}} cambio necesita revisión',
    rejected_other: '{{count}} cambios necesitan revisión',
    rejectedHelp: 'Estos cambios solo están en este teléfono.',
    states: { pending: 'Pendiente de sincronizar', rejected: 'Sin sincronizar' },
    settings: 'Ajustes',
  },
  ko: {
    offline: '오프라인',
    unavailable: '동기화 지연 중',
    pending_other: '{{count}}건은 휴대폰에 저장했어요',
    rejected_other: '확인이 필요한 항목 {{count}}건',
    rejectedHelp: '아래 변경 내용은 이 휴대폰에만 저장돼 있어요.',
    states: { pending: '동기화 대기 중', rejected: '동기화되지 않음' },
    settings: '설정',
  },
  ja: {
    offline: 'オフライン',
    unavailable: '現在同期できません',
    pending_other: '{{count}}件の変更を端末に保存済み',
    rejected_other: '確認が必要な変更が{{count}}件あります',
    rejectedHelp: 'これらの変更はこの端末にのみ保存されています。',
    states: { pending: '同期待ち', rejected: '未同期' },
    settings: '設定',
  },
});
