import { defineMessages } from '../defineMessages';

export const dayStart = defineMessages({
  en: {
    title: 'My day starts at',
    midnight: 'Your day ends at midnight. If you stay up late, pick a time when you are asleep.',
    late: 'Anything you log before {{time}} counts toward the day before.',
    midnightName: 'Midnight',
    deferred:
      'Today has already begun. From the next night on, anything you log before {{time}} counts toward the day before.',
    history: 'From now on',
    historyHelp: 'Totals, goals and streaks follow it. What you already logged stays on its day.',
    calendar: 'Still by the calendar',
    calendarHelp: 'Promises, cycle days, steps, sleep and your daily AI messages.',
    afterMidnight: 'After midnight, so it counts toward {{weekday}}.',
  },
  es: {
    title: 'Mi día empieza a las',
    midnight: 'Tu día termina a medianoche. Si trasnochas, elige una hora a la que ya duermas.',
    late: 'Lo que registres antes de esa hora ({{time}}) cuenta para el día anterior.',
    midnightName: 'Medianoche',
    deferred:
      'Hoy ya ha empezado. Desde la próxima noche, lo que registres antes de esa hora ({{time}}) cuenta para el día anterior.',
    history: 'A partir de ahora',
    historyHelp:
      'Los totales, las metas y las rachas la siguen. Lo ya registrado se queda en su día.',
    calendar: 'Siguen el calendario',
    calendarHelp: 'Promesas, días del ciclo, pasos, sueño y tus mensajes diarios con la IA.',
    afterMidnight: 'Es después de medianoche, así que cuenta para el {{weekday}}.',
  },
  ko: {
    title: '하루 시작 시간',
    midnight: '하루가 자정에 끝나요. 늦게까지 깨어 있다면 자고 있을 시간을 골라 주세요.',
    late: '{{time}} 전에 기록한 내용은 전날에 포함돼요.',
    midnightName: '자정',
    deferred: '오늘은 이미 시작됐어요. 다음 밤부터 {{time}} 전에 기록한 내용은 전날에 포함돼요.',
    history: '지금부터 적용돼요',
    historyHelp: '합계, 목표, 연속 기록에 적용돼요. 이미 남긴 기록의 날짜는 그대로예요.',
    calendar: '달력 날짜를 따르는 항목',
    calendarHelp: '약속, 생리 주기, 걸음 수, 수면, 하루 AI 메시지 횟수',
    afterMidnight: '자정이 지났지만 {{weekday}}에 포함돼요.',
  },
  ja: {
    title: '1日の開始時刻',
    midnight: '1日は0時に終わります。夜更かしするなら、寝ている時刻を選びましょう。',
    late: '{{time}}より前の記録は、前の日に含まれます。',
    midnightName: '0:00',
    deferred: '今日はもう始まっています。次の夜から、{{time}}より前の記録は前の日に含まれます。',
    history: 'これからの記録に適用',
    historyHelp: '合計・目標・連続記録に反映されます。記録済みの日付は変わりません。',
    calendar: 'カレンダーどおりのもの',
    calendarHelp: '約束、生理周期、歩数、睡眠、1日のAIメッセージ数',
    afterMidnight: '0時を過ぎていますが、{{weekday}}に含まれます。',
  },
});
