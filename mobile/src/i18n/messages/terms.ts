import { defineMessages } from '../defineMessages';

/** A change of meaning needs a new `effectiveDate` in screens/legal/documents.ts. */
export const terms = defineMessages({
  en: {
    title: 'Terms of Use',
    summary: 'What you can expect from Haru, and what we ask of you.',
    eligibility: {
      title: 'Who Haru is for',
      body: 'Haru is for the personal use of adults aged 18 or over. Keep your phone and your mailbox secure, since they open your account.',
    },
    medical: {
      title: 'Not medical care',
      body: "Haru is not a medical device, and doesn't diagnose, treat, cure or prevent any condition. Cycle dates are not contraception. In an emergency, call your local emergency number.",
    },
    accuracy: {
      title: 'Estimates and alarms',
      body: "Calories, nutrients and AI replies can be wrong, so check what matters, such as allergens. Your phone can mute or delay an alarm: don't rely on one for medication.",
    },
    subscriptions: {
      title: 'Subscriptions',
      body: 'Basic is free. Pro and Pro Max are billed by the App Store or Google Play, and renew until you cancel there, at least 24 hours before the period ends. A free trial becomes a paid plan in the same way. The store handles refunds.',
    },
    content: {
      title: 'Your content',
      body: "What you log stays yours. You let us store and process it to run Haru for you. Don't upload what you have no right to share, and don't disrupt the service or use it to harm anyone.",
    },
    ending: {
      title: 'Ending and changes',
      body: 'You can delete your account at any time, and we may close one that breaks these terms. Features can change or be unavailable for a while. Nothing here limits the rights that consumer law gives you.',
    },
  },
  es: {
    title: 'Términos de uso',
    summary: 'Qué puedes esperar de Haru y qué te pedimos.',
    eligibility: {
      title: 'Para quién es Haru',
      body: 'Haru es para uso personal de mayores de 18 años. Protege tu teléfono y tu correo, porque dan acceso a tu cuenta.',
    },
    medical: {
      title: 'No es atención médica',
      body: 'Haru no es un producto sanitario y no diagnostica, trata, cura ni previene ninguna enfermedad. Las fechas del ciclo no son un método anticonceptivo. En una emergencia, llama al número de emergencias local.',
    },
    accuracy: {
      title: 'Estimaciones y alarmas',
      body: 'Las calorías, los nutrientes y las respuestas de la IA pueden tener errores: comprueba lo importante, como los alérgenos. Tu teléfono puede silenciar o retrasar una alarma, así que no dependas de ella para tu medicación.',
    },
    subscriptions: {
      title: 'Suscripciones',
      body: 'Basic es gratis. Pro y Pro Max se cobran en App Store o Google Play y se renuevan hasta que las canceles allí, al menos 24 horas antes de que acabe el periodo. La prueba gratis pasa a ser de pago del mismo modo. La tienda gestiona los reembolsos.',
    },
    content: {
      title: 'Tu contenido',
      body: 'Lo que registras sigue siendo tuyo. Nos permites guardarlo y tratarlo para que Haru funcione. No subas lo que no tengas derecho a compartir, no alteres el servicio ni lo uses para dañar a nadie.',
    },
    ending: {
      title: 'Baja y cambios',
      body: 'Puedes eliminar tu cuenta cuando quieras, y podemos cerrar una que incumpla estos términos. Las funciones pueden cambiar o no estar disponibles por un tiempo. Nada de esto limita tus derechos como consumidor.',
    },
  },
  ko: {
    title: '이용약관',
    summary: 'Haru가 제공하는 것과 이용자가 지켜야 할 것을 안내해요.',
    eligibility: {
      title: '이용 대상',
      body: 'Haru는 만 18세 이상 이용자의 개인적인 이용을 위한 서비스예요. 휴대폰과 메일함으로 계정에 접근할 수 있으니 안전하게 관리해 주세요.',
    },
    medical: {
      title: '의료 서비스가 아니에요',
      body: 'Haru는 의료기기가 아니며 질병을 진단, 치료, 완치, 예방하지 않아요. 생리 주기 예측은 피임 수단이 아니에요. 응급 상황에는 현지 응급 번호로 전화해 주세요.',
    },
    accuracy: {
      title: '추정치와 알람',
      body: '칼로리, 영양소, AI 답변은 틀릴 수 있으니 알레르기 성분처럼 중요한 내용은 직접 확인해 주세요. 휴대폰이 알람을 무음 처리하거나 늦출 수 있으니 복약을 알람에만 의존하지 마세요.',
    },
    subscriptions: {
      title: '구독',
      body: 'Basic은 무료예요. Pro와 Pro Max는 App Store 또는 Google Play에서 결제되며, 기간 종료 24시간 전까지 스토어에서 해지하지 않으면 갱신돼요. 무료 체험도 같은 방식으로 유료 전환돼요. 환불은 스토어에서 처리해요.',
    },
    content: {
      title: '이용자의 콘텐츠',
      body: '기록의 권리는 이용자에게 있어요. Haru는 서비스를 제공하기 위해 이를 저장하고 처리해요. 공유할 권리가 없는 자료를 올리거나, 서비스를 방해하거나, 남에게 해를 끼치는 데 쓰지 마세요.',
    },
    ending: {
      title: '종료와 변경',
      body: '언제든 계정을 삭제할 수 있고, 약관을 위반한 계정은 해지될 수 있어요. 기능은 바뀌거나 일시 중단될 수 있어요. 이 약관은 소비자 보호법상의 권리를 제한하지 않아요.',
    },
  },
  ja: {
    title: '利用規約',
    summary: 'Haruが提供することと、守っていただきたいことです。',
    eligibility: {
      title: 'ご利用いただける方',
      body: 'Haruは18歳以上の方が個人で使うためのサービスです。スマートフォンとメールからアカウントにアクセスできるため、安全に管理してください。',
    },
    medical: {
      title: '医療ではありません',
      body: 'Haruは医療機器ではなく、病気の診断、治療、治癒、予防を行いません。生理周期の予測は避妊には使えません。緊急時は地域の緊急通報番号に電話してください。',
    },
    accuracy: {
      title: '推定値とアラーム',
      body: 'カロリー、栄養素、AIの返信は誤ることがあります。アレルゲンなど大切なことはご自身で確認してください。アラームは端末により消音されたり遅れたりするため、服薬の管理を任せないでください。',
    },
    subscriptions: {
      title: 'サブスクリプション',
      body: 'Basicは無料です。ProとPro MaxはApp StoreまたはGoogle Playで課金され、期間終了の24時間前までにストアで解約しない限り更新されます。無料体験も同様に有料プランへ移行します。返金はストアが対応します。',
    },
    content: {
      title: 'あなたのコンテンツ',
      body: '記録の権利はあなたにあります。Haruはサービス提供のためにそれを保存し、処理します。共有する権利のないものの投稿、サービスの妨害、他人を傷つける利用はしないでください。',
    },
    ending: {
      title: '終了と変更',
      body: 'アカウントはいつでも削除できます。規約に違反したアカウントは停止することがあります。機能は変更されたり、一時的に使えなくなったりすることがあります。本規約は消費者保護法上の権利を制限しません。',
    },
  },
});
