import { defineMessages } from '../defineMessages';

export const dataExport = defineMessages({
  en: {
    title: 'Export your data',
    summary: 'Your whole history, free on every plan',
    introduction:
      "Everything in your account, in a ZIP file that is yours to keep. With lots of photos, you'll get several files.",
    contents: {
      csv: { title: 'Spreadsheets', subtitle: 'One CSV file for each kind of entry' },
      photos: { title: 'Photos', subtitle: 'Every photo that you sent' },
      json: { title: 'Complete copy', subtitle: 'One JSON file for other apps' },
    },
    unsyncedTitle_one: "{{count}} change hasn't synced",
    unsyncedTitle_other: "{{count}} changes haven't synced",
    unsyncedMessage: "What is only on this phone won't be in the file.",
    start: 'Create export',
    restart: 'Export again',
    steps: {
      records: 'Collecting your entries…',
      photos: 'Collecting photo {{number}} of {{photoCount}}…',
      archive: 'Packing your file…',
    },
    readyTitle: 'Your export is ready',
    readyMessage: 'It holds health data, so keep it somewhere private.',
    failedTitle: "The export didn't finish",
  },
  es: {
    title: 'Exportar tus datos',
    summary: 'Todo tu historial, gratis en cualquier plan',
    introduction:
      'Todo lo que hay en tu cuenta, en un archivo ZIP que es tuyo. Si hay muchas fotos, serán varios archivos.',
    contents: {
      csv: { title: 'Hojas de cálculo', subtitle: 'Un archivo CSV por tipo de registro' },
      photos: { title: 'Fotos', subtitle: 'Todas las fotos que enviaste' },
      json: { title: 'Copia completa', subtitle: 'Un archivo JSON para otras apps' },
    },
    unsyncedTitle_one: '{{count}} cambio sin sincronizar',
    unsyncedTitle_other: '{{count}} cambios sin sincronizar',
    unsyncedMessage: 'Lo que solo está en este teléfono no irá en el archivo.',
    start: 'Crear archivo',
    restart: 'Exportar de nuevo',
    steps: {
      records: 'Reuniendo tus registros…',
      photos: 'Reuniendo la foto {{number}} de {{photoCount}}…',
      archive: 'Preparando tu archivo…',
    },
    readyTitle: 'Tu archivo está listo',
    readyMessage: 'Contiene datos de salud: guárdalo en un lugar privado.',
    failedTitle: 'La exportación no terminó',
  },
  ko: {
    title: '데이터 내보내기',
    summary: '모든 요금제에서 전체 기록을 무료로 받아요',
    introduction:
      '계정의 모든 데이터를 ZIP 파일로 받아 보세요. 사진이 많으면 여러 파일로 나뉘어요.',
    contents: {
      csv: { title: '스프레드시트', subtitle: '기록 종류별 CSV 파일' },
      photos: { title: '사진', subtitle: '지금까지 보낸 모든 사진' },
      json: { title: '전체 사본', subtitle: '다른 앱에서 쓸 수 있는 JSON 파일' },
    },
    unsyncedTitle_other: '동기화되지 않은 변경 {{count}}건',
    unsyncedMessage: '이 휴대폰에만 있는 내용은 파일에 들어가지 않아요.',
    start: '파일 만들기',
    restart: '다시 내보내기',
    steps: {
      records: '기록을 모으는 중…',
      photos: '사진 {{photoCount}}장 중 {{number}}장째 받는 중…',
      archive: '파일을 만드는 중…',
    },
    readyTitle: '파일이 준비됐어요',
    readyMessage: '건강 정보가 들어 있으니 안전한 곳에 보관해 주세요.',
    failedTitle: '내보내기를 마치지 못했어요',
  },
  ja: {
    title: 'データの書き出し',
    summary: 'どのプランでも、全履歴を無料で',
    introduction:
      'アカウントのすべてのデータをZIPファイルで受け取れます。写真が多い場合は複数のファイルに分かれます。',
    contents: {
      csv: { title: '表計算ファイル', subtitle: '記録の種類ごとのCSVファイル' },
      photos: { title: '写真', subtitle: 'これまでに送ったすべての写真' },
      json: { title: '完全なコピー', subtitle: 'ほかのアプリで使えるJSONファイル' },
    },
    unsyncedTitle_other: '未同期の変更が{{count}}件あります',
    unsyncedMessage: 'この端末にしかない内容はファイルに含まれません。',
    start: 'ファイルを作成',
    restart: 'もう一度書き出す',
    steps: {
      records: '記録を集めています…',
      photos: '写真を取得中（{{number}}/{{photoCount}}）…',
      archive: 'ファイルを作成しています…',
    },
    readyTitle: '書き出しが完了しました',
    readyMessage: '健康データを含むため、安全な場所に保管してください。',
    failedTitle: '書き出しを完了できませんでした',
  },
});
