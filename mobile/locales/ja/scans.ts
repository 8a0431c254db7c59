export const scans = {
  title: '読み取り履歴',
  recent: '読み取り',
  chatStarted: 'チャットあり',
  noChat: 'チャットなし',
  near: '%{city}付近',
  again: '以前と同じブラウザ（タブを開き直した可能性あり）',
  credit: 'IP位置情報：DB-IP',
  empty: {
    title: '読み取りはまだありません',
    body: '読み取りごとに、時刻とおおよその都市がここに表示されます。',
  },
};
