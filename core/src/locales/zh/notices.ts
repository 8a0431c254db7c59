export const notices = {
  scan: '您的标签“%{name}”在 %{city} 被扫描',
  scanWithoutCity: '您的标签“%{name}”在未知城市被扫描',
  message: '关于“%{name}”的新消息',
  cityIsAGuess: '城市根据拾得者的网络推测，可能相差很远。',
  alert: {
    severalFinders: '有多位拾得者发来了消息。',
    sameBrowser: '最近一次扫描来自曾扫描过此标签的浏览器，可能只是重新打开了页面。',
    openChat: '查看消息',
    openTag: '打开标签',
    slowsDown:
      '在您于应用中查看此标签之前，每小时最多收到一封相关邮件。新拾得者的第一条消息仍会立即提醒。',
    turnOff: '您可以在设置中关闭这些邮件。',
  },
  reply: {
    subject: '失主已回复',
    body: '您扫描了所发现之物上的标签，并希望在失主回复时收到通知。',
    read: '查看回复',
    privacy: '失主永远看不到您的邮箱。请勿转发此邮件：其中的链接会打开您的对话。',
    stop: '停止接收这些邮件',
  },
};
