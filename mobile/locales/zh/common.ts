export const common = {
  appName: 'QR Luggage Tag',
  back: '返回',
  cancel: '取消',
  close: '关闭',
  dismiss: '忽略',
  done: '完成',
  save: '保存',
  retry: '重试',
  loading: '加载中',
  offline: '网络已断开，请重试',
  loadFailed: '无法加载',
  list: '%{most}和%{last}',
  listSeparator: '、',
  quoted: '“%{text}”',
  unknownCity: '未知城市',
  time: {
    now: '刚刚',
    today: '今天',
    yesterday: '昨天',
    minutes: {
      other: '%{count} 分钟前',
    },
    hours: {
      other: '%{count} 小时前',
    },
    days: {
      other: '%{count} 天前',
    },
  },
  crash: {
    title: '出了点问题',
    body: '您的标签仍然有效，拾得者仍可给您留言。',
  },
  language: {
    title: '语言',
    device: '跟随此设备（%{name}）',
    note: '发给您的邮件也使用此语言。',
    notLoaded: '无法加载该语言。请检查网络后重试。',
  },
  notFound: {
    title: '这里没有内容',
    body: '此页面不存在。',
    home: '前往我的标签',
  },
  counter: '%{length}/%{max}',
};
