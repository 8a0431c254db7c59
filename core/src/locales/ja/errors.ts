export const errors = {
  code: {
    bad_input: 'サーバーが受け付けませんでした。内容を確認して、もう一度お試しください。',
    unauthorized: '続けるにはログインしてください。',
    link_expired: 'このリンクは使えなくなりました。新しいリンクを取得してください。',
    forbidden: 'このサーバーでは許可されていません。',
    sign_in_again: 'この操作には10分以内のログインが必要です。先にログインし直してください。',
    plan_limit: 'Premiumが必要です。',
    not_found: 'すでに存在しません。',
    stale_edit: '開いた後に別の場所で変更されました。',
    chat_ended: 'このチャットは終了しました。',
    conflict: '現在この操作はできません。',
    rate_limited: '試行回数が多すぎます。少し待ってからお試しください。',
    unavailable: 'サーバーを利用できません。しばらくしてからお試しください。',
    internal: 'サーバーで処理できませんでした。もう一度お試しください。',
  },
  retryIn: {
    seconds: {
      other: '%{reason}%{count}秒後にもう一度お試しください。',
    },
    minutes: {
      other: '%{reason}%{count}分後にもう一度お試しください。',
    },
    hours: {
      other: '%{reason}%{count}時間後にもう一度お試しください。',
    },
  },
  tooManySignIns: 'ログインの要求が多すぎます。',
  tooManyMessages: '一度に送るメッセージが多すぎます。',
  noPurchases: 'このサーバーでは購入できません。',
  alreadyLifetime: 'すでに買い切りのPremiumをお持ちです。',
  nothingToCancel: '買い切りには解約する更新がありません。',
  privateNeedsPremium: 'プライベートモードにはPremiumが必要です。',
  oneFreeTag: '無料プランのタグは1つです。Premiumなら必要なだけ作れます。',
  tooManyTags: '1つのアカウントで作れるタグは%{max}個までです。',
};
