export const alerts = {
  dismiss: '隐藏此提醒',
  channel: '扫描和消息',
  offer: '在应用运行时接收扫描和消息的通知。',
  turnOn: '开启通知',
  notNow: '暂不',
  denied: '通知已关闭。扫描仍会显示在各标签的记录中。',
  openSettings: '打开设置',
  title: '提醒',
  noteWithEmail:
    '只有应用运行时才会有通知。您在应用中没看到的提醒会通过邮件发送。同一标签发出五封邮件后，改为每小时一封，直到您查看该标签。',
  noteWithoutEmail:
    '只有应用运行时您才会收到提醒。其他时间的扫描和消息会留在应用中，不会有任何通知。',
  notifications: '通知',
  permission: { granted: '开', denied: '关', undetermined: '关', unavailable: '不可用' },
  advice: {
    turnOn: '点按即可开启',
    system: '在系统设置中更改',
    browser: '请在地址栏旁的浏览器网站设置中允许通知。',
    unavailable: '此浏览器在这里无法显示通知，需要 HTTPS 地址。',
  },
  email: {
    label: '邮件提醒',
    noAddress: '您的登录方式未提供已验证的邮箱。',
    failing: '发往 %{email} 的邮件无法送达，您可能会错过拾得者。请检查该邮箱或更换邮箱。',
    offTitle: '关闭邮件提醒？',
    turnOff: '关闭',
  },
};
