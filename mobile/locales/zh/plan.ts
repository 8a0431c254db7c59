export const plan = {
  title: '套餐',
  free: '免费版',
  freeDetail: '一个标签，含全部三种模式',
  premium: 'Premium',
  premiumBy: 'Premium · %{product}',
  endsOn: '已取消。Premium 可用至 %{date}。',
  trialUntil: '免费试用至 %{date}',
  renewsOn: '%{date}续订',
  benefits: {
    tags: {
      title: '标签数量不限',
      body: '免费版只有一个。为随身的每件物品加上标签。',
    },
    privateMode: {
      title: '隐私模式',
      body: '拾得者只能看到物品名称和对话按钮，扫描也不记录城市。',
    },
  },
  choose: '选择套餐',
  products: {
    monthly: {
      name: '包月',
      billing: '每月续订',
    },
    yearly: {
      name: '包年',
      billing: '每年续订',
    },
    lifetime: {
      name: '终身',
      billing: '一次购买，无需续订',
    },
  },
  trial: '免费试用 %{days} 天',
  current: '当前套餐',
  startTrial: '开始免费试用',
  step: {
    buy: '开通 Premium',
    change: '改为%{product}',
    resume: '恢复订阅',
    none: '您已有 Premium',
  },
  changesOn: '您已有的时长会保留。新套餐的第一期从 %{date}开始。',
  restore: '恢复购买',
  see: '了解 Premium',
  change: '更改套餐',
  simulated: '此服务器上的购买均为模拟，不会扣费。',
  unavailable: '此服务器不支持购买。',
  active: 'Premium 已生效',
  nothingToRestore: '没有可恢复的购买。',
  lapsed: {
    ended:
      'Premium 结束时，处于隐私模式的标签均已退出该模式。其联系方式已隐藏，“已丢失”已改为“日常”。',
    locked: '除一个标签外，其余均已锁定。它们仍可扫描和对话。',
    showing: '在%{names}上，拾得者能看到名称以外的信息。',
  },
  cancel: {
    later: {
      label: '取消订阅',
      title: '取消订阅？',
      body: 'Premium 可用至 %{date}。之后标签仍可扫描和对话，拾得者看到的内容与之前相同。',
    },
    now: {
      label: '立即结束 Premium',
      title: '立即结束 Premium？',
      body: '标签仍可扫描和对话，拾得者看到的内容与之前相同。',
    },
    locked: '只有最后保存的“%{editable}”仍可编辑。将锁定：%{names}。',
    private:
      '%{names}的隐私模式将关闭。为了只显示名称，其联系方式将全部隐藏，“已丢失”将改为“日常”。扫描将记录城市。',
    keep: '保留 Premium',
  },
};
