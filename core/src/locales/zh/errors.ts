export const errors = {
  code: {
    bad_input: '服务器未接受该内容。请检查后重试。',
    unauthorized: '请登录后继续。',
    link_expired: '此链接已失效。请重新获取。',
    forbidden: '此服务器不允许该操作。',
    sign_in_again: '此操作要求在最近 10 分钟内登录过。请先重新登录。',
    plan_limit: '此操作需要 Premium。',
    not_found: '该内容已不存在。',
    stale_edit: '您打开后，该内容已在别处被修改。',
    chat_ended: '此对话已结束。',
    conflict: '目前无法执行该操作。',
    rate_limited: '尝试次数过多。请稍后重试。',
    unavailable: '服务器暂不可用。请稍后重试。',
    internal: '服务器未能完成该操作。请重试。',
  },
  retryIn: {
    seconds: {
      other: '%{reason}请在 %{count} 秒后重试。',
    },
    minutes: {
      other: '%{reason}请在 %{count} 分钟后重试。',
    },
    hours: {
      other: '%{reason}请在 %{count} 小时后重试。',
    },
  },
  tooManySignIns: '登录请求过多。',
  tooManyMessages: '一次发送的消息过多。',
  noPurchases: '此服务器不支持购买。',
  alreadyLifetime: '您已拥有终身 Premium。',
  nothingToCancel: '终身版没有可取消的续订。',
  privateNeedsPremium: '隐私模式需要 Premium。',
  oneFreeTag: '免费版只有一个标签。Premium 可按需创建。',
  tooManyTags: '每个账户最多可有 %{max} 个标签。',
};
