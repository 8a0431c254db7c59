export const plan = {
  title: 'プラン',
  free: '無料',
  freeDetail: 'タグ1件、3つのモードすべて',
  premium: 'Premium',
  premiumBy: 'Premium · %{product}',
  endsOn: '解約済みです。Premiumは%{date}まで使えます。',
  trialUntil: '%{date}まで無料体験',
  renewsOn: '%{date}に更新',
  benefits: {
    tags: {
      title: 'タグが無制限',
      body: '無料プランは1件です。持ち物すべてにタグを付けられます。',
    },
    privateMode: {
      title: 'プライベートモード',
      body: '拾い主には持ち物の名前とチャットボタンだけが表示され、読み取り時に都市は記録されません。',
    },
  },
  choose: 'プランを選択',
  products: {
    monthly: {
      name: '月額',
      billing: '毎月更新',
    },
    yearly: {
      name: '年額',
      billing: '毎年更新',
    },
    lifetime: {
      name: '買い切り',
      billing: '1回の購入で、更新なし',
    },
  },
  trial: '%{days}日間の無料体験',
  current: '現在のプラン',
  startTrial: '無料体験を始める',
  step: {
    buy: 'Premiumを購入',
    change: '%{product}に変更',
    resume: '定期購入を再開',
    none: 'Premiumを利用中',
  },
  changesOn: '残りの期間はそのまま使えます。新しいプランの最初の期間は%{date}に始まります。',
  restore: '購入を復元',
  see: 'Premiumを見る',
  change: 'プランを変更',
  simulated: 'このサーバーでの購入はシミュレーションです。料金はかかりません。',
  unavailable: 'このサーバーでは購入できません。',
  active: 'Premiumが有効です',
  nothingToRestore: '復元できる購入はありません。',
  lapsed: {
    ended:
      'Premiumの終了時にプライベートモードだったタグは、同モードを解除しました。そのタグの連絡先は非表示にし、「紛失中」は「通常」に変更しました。',
    locked: '1件を除くすべてのタグがロックされています。読み取りとチャットは使えます。',
    showing: '%{names}では、拾い主に名前以外の情報も表示されています。',
  },
  cancel: {
    later: {
      label: '定期購入を解約',
      title: '定期購入を解約しますか？',
      body: 'Premiumは%{date}まで使えます。その後も読み取りとチャットは使え、拾い主に見える内容は変わりません。',
    },
    now: {
      label: 'Premiumを今すぐ終了',
      title: 'Premiumを今すぐ終了しますか？',
      body: '読み取りとチャットは引き続き使え、拾い主に見える内容は変わりません。',
    },
    locked:
      '編集できるのは、最後に保存した「%{editable}」だけになります。%{names}はロックされます。',
    private:
      '%{names}のプライベートモードがオフになります。名前だけが見えるよう、連絡先はすべて非表示になり、「紛失中」は「通常」に変わります。読み取り時に都市が記録されるようになります。',
    keep: 'Premiumを続ける',
  },
};
