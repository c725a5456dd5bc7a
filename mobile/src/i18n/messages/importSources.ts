import { defineMessages } from '../defineMessages';

export const importSources = defineMessages({
  en: {
    myfitnesspal: {
      contents: 'Brings your meal totals, exercise and weight.',
      instructions:
        'In MyFitnessPal, open Nutrition and tap Export (it needs Premium). Save the ZIP file from the email that you get.',
    },
    cronometer: {
      contents: 'Brings your foods, exercise and body measurements.',
      instructions:
        "On Cronometer's website, open Account, then Export Data. Save servings, exercises and biometrics, and import each file.",
    },
    lose_it: {
      contents: 'Brings your foods, exercise, weight, water, steps and sleep.',
      instructions:
        "Sign in on Lose It's website and export your data. Save the ZIP file as it is.",
    },
    strong: {
      contents: 'Brings your workouts, with every exercise and set.',
      instructions:
        'In Strong, open Profile, then Settings, and tap Export. Save the CSV file on your phone.',
    },
    hevy: {
      contents: 'Brings your workouts with every set, and your measurements.',
      instructions:
        'In Hevy, open Profile, then Settings, and tap Export & Import Data. Export workouts and measurements, and import each file.',
    },
    withings: {
      contents: 'Brings your weigh-ins.',
      instructions:
        'In the Withings settings, export all your health data. From the archive that you get by email, choose weight.csv.',
    },
    clue: {
      contents: 'Brings your period days.',
      instructions:
        "In Clue's settings, request your data. Unzip the file with the password that Clue shows you, and choose measurements.json.",
    },
    drip: {
      contents: 'Brings your period days and their notes.',
      instructions:
        'In drip, open Settings, then Data, and tap Export. Save the CSV file on your phone.',
    },
    haru: {
      contents:
        'Brings everything from another Haru account, photos too. A subscription stays with its own account.',
      instructions:
        'In the other account, open Settings and export your data. If you get several ZIP files, import them in order.',
    },
  },
  es: {
    myfitnesspal: {
      contents: 'Trae los totales de tus comidas, el ejercicio y el peso.',
      instructions:
        'En MyFitnessPal, abre Nutrición y toca Exportar (requiere Premium). Guarda el archivo ZIP del correo que recibas.',
    },
    cronometer: {
      contents: 'Trae tus alimentos, el ejercicio y tus medidas.',
      instructions:
        'En la web de Cronometer, abre Account y luego Export Data. Guarda servings, exercises y biometrics, e importa cada archivo.',
    },
    lose_it: {
      contents: 'Trae tus alimentos, el ejercicio, el peso, el agua, los pasos y el sueño.',
      instructions:
        'Inicia sesión en la web de Lose It y exporta tus datos. Guarda el archivo ZIP tal cual.',
    },
    strong: {
      contents: 'Trae tus entrenos, con cada ejercicio y serie.',
      instructions:
        'En Strong, abre Perfil, luego Ajustes, y toca Exportar. Guarda el archivo CSV en tu teléfono.',
    },
    hevy: {
      contents: 'Trae tus entrenos con cada serie, y tus medidas.',
      instructions:
        'En Hevy, abre Perfil, luego Ajustes, y toca Exportar e importar datos. Exporta entrenos y medidas, e importa cada archivo.',
    },
    withings: {
      contents: 'Trae tus pesajes.',
      instructions:
        'En los ajustes de Withings, exporta todos tus datos de salud. Del archivo que recibas por correo, elige weight.csv.',
    },
    clue: {
      contents: 'Trae tus días de periodo.',
      instructions:
        'En los ajustes de Clue, solicita tus datos. Descomprime el archivo con la contraseña que te muestra Clue y elige measurements.json.',
    },
    drip: {
      contents: 'Trae tus días de periodo y sus notas.',
      instructions:
        'En drip, abre Ajustes, luego Datos, y toca Exportar. Guarda el archivo CSV en tu teléfono.',
    },
    haru: {
      contents:
        'Trae todo lo de otra cuenta de Haru, también las fotos. La suscripción se queda en su cuenta.',
      instructions:
        'En la otra cuenta, abre Ajustes y exporta tus datos. Si recibes varios archivos ZIP, impórtalos en orden.',
    },
  },
  ko: {
    myfitnesspal: {
      contents: '끼니별 합계, 운동, 체중을 가져와요.',
      instructions:
        'MyFitnessPal에서 영양을 열고 내보내기를 누르세요(프리미엄 필요). 이메일로 받은 ZIP 파일을 저장하세요.',
    },
    cronometer: {
      contents: '음식, 운동, 신체 수치를 가져와요.',
      instructions:
        'Cronometer 웹사이트에서 Account의 Export Data를 여세요. servings, exercises, biometrics 파일을 저장해 하나씩 가져오세요.',
    },
    lose_it: {
      contents: '음식, 운동, 체중, 물, 걸음, 수면을 가져와요.',
      instructions:
        'Lose It 웹사이트에 로그인해 데이터를 내보내세요. ZIP 파일을 그대로 저장하세요.',
    },
    strong: {
      contents: '모든 종목과 세트가 담긴 운동을 가져와요.',
      instructions:
        'Strong에서 프로필의 설정을 열고 내보내기를 누르세요. CSV 파일을 휴대폰에 저장하세요.',
    },
    hevy: {
      contents: '모든 세트가 담긴 운동과 신체 치수를 가져와요.',
      instructions:
        'Hevy에서 프로필의 설정을 열고 데이터 내보내기를 누르세요. 운동과 측정값을 내보내 하나씩 가져오세요.',
    },
    withings: {
      contents: '체중 기록을 가져와요.',
      instructions:
        'Withings 설정에서 모든 건강 데이터를 내보내세요. 이메일로 받은 압축 파일에서 weight.csv를 선택하세요.',
    },
    clue: {
      contents: '생리 기록을 가져와요.',
      instructions:
        'Clue 설정에서 데이터를 요청하세요. Clue가 알려 준 비밀번호로 압축을 풀고 measurements.json을 선택하세요.',
    },
    drip: {
      contents: '생리 기록과 메모를 가져와요.',
      instructions:
        'drip에서 Settings의 Data를 열고 Export를 누르세요. CSV 파일을 휴대폰에 저장하세요.',
    },
    haru: {
      contents: '다른 Haru 계정의 모든 기록과 사진을 가져와요. 구독은 옮겨지지 않아요.',
      instructions:
        '다른 계정의 설정에서 데이터를 내보내세요. ZIP 파일이 여러 개라면 순서대로 가져오세요.',
    },
  },
  ja: {
    myfitnesspal: {
      contents: '食事ごとの合計、運動、体重を読み込みます。',
      instructions:
        'MyFitnessPalで「栄養」を開き、「エクスポート」をタップします（プレミアムが必要）。メールで届くZIPファイルを保存してください。',
    },
    cronometer: {
      contents: '食品、運動、体の測定値を読み込みます。',
      instructions:
        'CronometerのウェブサイトでAccountのExport Dataを開きます。servings、exercises、biometricsを保存し、1つずつ読み込んでください。',
    },
    lose_it: {
      contents: '食品、運動、体重、水分、歩数、睡眠を読み込みます。',
      instructions:
        'Lose Itのウェブサイトにログインしてデータを書き出し、ZIPファイルをそのまま保存してください。',
    },
    strong: {
      contents: 'すべての種目とセットを含むワークアウトを読み込みます。',
      instructions:
        'Strongでプロフィールの設定を開き、「エクスポート」をタップします。CSVファイルを端末に保存してください。',
    },
    hevy: {
      contents: 'すべてのセットを含むワークアウトと、体の測定値を読み込みます。',
      instructions:
        'Hevyでプロフィールの設定からデータのエクスポートを開きます。ワークアウトと測定値を書き出し、1つずつ読み込んでください。',
    },
    withings: {
      contents: '体重の記録を読み込みます。',
      instructions:
        'Withingsの設定ですべての健康データを書き出します。メールで届くアーカイブからweight.csvを選んでください。',
    },
    clue: {
      contents: '生理の記録を読み込みます。',
      instructions:
        'Clueの設定でデータをリクエストします。表示されるパスワードで解凍し、measurements.jsonを選んでください。',
    },
    drip: {
      contents: '生理の記録とメモを読み込みます。',
      instructions:
        'dripでSettingsのDataを開き、Exportをタップします。CSVファイルを端末に保存してください。',
    },
    haru: {
      contents:
        '別のHaruアカウントのすべての記録と写真を読み込みます。サブスクリプションは移りません。',
      instructions:
        'もう一方のアカウントの設定でデータを書き出します。ZIPファイルが複数ある場合は、順番に読み込んでください。',
    },
  },
});
