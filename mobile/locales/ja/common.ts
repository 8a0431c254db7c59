export const common = {
  appName: 'QR Luggage Tag',
  back: '戻る',
  cancel: 'キャンセル',
  close: '閉じる',
  dismiss: '非表示にする',
  done: '完了',
  save: '保存',
  retry: '再試行',
  loading: '読み込み中',
  offline: 'オフラインです。もう一度お試しください',
  loadFailed: '読み込めませんでした',
  list: '%{most}、%{last}',
  listSeparator: '、',
  quoted: '「%{text}」',
  unknownCity: '不明な都市',
  time: {
    now: 'たった今',
    today: '今日',
    yesterday: '昨日',
    minutes: {
      other: '%{count}分前',
    },
    hours: {
      other: '%{count}時間前',
    },
    days: {
      other: '%{count}日前',
    },
  },
  crash: {
    title: '問題が発生しました',
    body: 'タグは引き続き使えます。拾い主からのメッセージも届きます。',
  },
  language: {
    title: '言語',
    device: '端末と同じ（%{name}）',
    note: 'メールもこの言語で届きます。',
    notLoaded: 'この言語を読み込めませんでした。接続を確認して、もう一度お試しください。',
  },
  notFound: {
    title: '何もありません',
    body: 'このページは存在しません。',
    home: 'マイタグへ',
  },
  counter: '%{length}/%{max}',
};
