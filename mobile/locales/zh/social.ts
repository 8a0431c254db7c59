export const social = {
  button: '使用 %{provider} 继续',
  failed: '无法通过 %{provider} 登录。请重试，或使用邮件链接。',
};
