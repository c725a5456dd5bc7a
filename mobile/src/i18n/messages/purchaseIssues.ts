import { defineMessages } from '../defineMessages';

export const purchaseIssues = defineMessages({
  en: {
    pending: {
      title: 'Waiting for the store',
      message: 'Your plan starts as soon as the payment is approved.',
    },
    undelivered: {
      title: 'Your purchase is safe',
      message: 'Your plan starts as soon as Haru can connect again.',
    },
    scheduled: {
      title: 'Your change is scheduled',
      message: 'The new plan starts when your current period ends.',
    },
    cancelled: {
      title: 'Purchase cancelled',
      message: "You weren't charged.",
    },
    refused: {
      title: 'The store declined the purchase',
      message: "You weren't charged. Check your payment method and try again.",
    },
    storeUnavailable: {
      title: "The store didn't answer",
      message: 'If you were charged, your plan starts by itself. If not, try again.',
    },
    invalid: {
      title: "The purchase wasn't confirmed",
      message: 'If you were charged, tap Restore in a few minutes.',
    },
    foreign: {
      title: 'Bought for another account',
      message: 'Sign in to the Haru account that has this subscription.',
    },
  },
  es: {
    pending: {
      title: 'Esperando a la tienda',
      message: 'Tu plan empezará en cuanto se apruebe el pago.',
    },
    undelivered: {
      title: 'Tu compra está a salvo',
      message: 'Tu plan empezará en cuanto Haru vuelva a conectarse.',
    },
    scheduled: {
      title: 'Cambio programado',
      message: 'El nuevo plan empezará cuando termine el periodo actual.',
    },
    cancelled: {
      title: 'Compra cancelada',
      message: 'No se te cobró nada.',
    },
    refused: {
      title: 'La tienda rechazó la compra',
      message: 'No se te cobró. Revisa tu método de pago e inténtalo de nuevo.',
    },
    storeUnavailable: {
      title: 'La tienda no respondió',
      message: 'Si se te cobró, tu plan se activará solo. Si no, inténtalo de nuevo.',
    },
    invalid: {
      title: 'No se confirmó la compra',
      message: 'Si se te cobró, toca Restaurar en unos minutos.',
    },
    foreign: {
      title: 'Es de otra cuenta',
      message: 'Inicia sesión en la cuenta de Haru que tiene esta suscripción.',
    },
  },
  ko: {
    pending: {
      title: '스토어 승인을 기다리고 있어요',
      message: '결제가 승인되면 바로 요금제가 시작돼요.',
    },
    undelivered: {
      title: '구매는 잘 완료됐어요',
      message: 'Haru가 다시 연결되면 바로 요금제가 시작돼요.',
    },
    scheduled: {
      title: '변경이 예약됐어요',
      message: '이번 이용 기간이 끝나면 새 요금제가 시작돼요.',
    },
    cancelled: {
      title: '구매를 취소했어요',
      message: '결제되지 않았어요.',
    },
    refused: {
      title: '스토어에서 구매가 거절됐어요',
      message: '결제되지 않았어요. 결제 수단을 확인하고 다시 시도해 주세요.',
    },
    storeUnavailable: {
      title: '스토어가 응답하지 않아요',
      message: '결제됐다면 요금제가 자동으로 시작돼요. 아니라면 다시 시도해 주세요.',
    },
    invalid: {
      title: '구매를 확인하지 못했어요',
      message: '결제됐다면 잠시 후 구매 복원을 눌러 주세요.',
    },
    foreign: {
      title: '다른 계정의 구독이에요',
      message: '이 구독을 구매한 Haru 계정으로 로그인해 주세요.',
    },
  },
  ja: {
    pending: {
      title: 'ストアの承認待ちです',
      message: 'お支払いが承認され次第、プランが始まります。',
    },
    undelivered: {
      title: '購入は完了しています',
      message: 'Haruが再び接続でき次第、プランが始まります。',
    },
    scheduled: {
      title: '変更を予約しました',
      message: '現在の期間が終わると、新しいプランが始まります。',
    },
    cancelled: {
      title: '購入をキャンセルしました',
      message: '請求はありません。',
    },
    refused: {
      title: '購入が承認されませんでした',
      message: '請求はありません。お支払い方法を確認して、もう一度お試しください。',
    },
    storeUnavailable: {
      title: 'ストアから応答がありません',
      message: '請求済みの場合、プランは自動で始まります。それ以外は再度お試しください。',
    },
    invalid: {
      title: '購入を確認できませんでした',
      message: '請求済みの場合は、数分後に「購入を復元」をタップしてください。',
    },
    foreign: {
      title: '別のアカウントの購入です',
      message: 'この登録があるHaruアカウントでログインしてください。',
    },
  },
});
