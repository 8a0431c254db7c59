export const account = {
  mail: {
    subject: '登录 QR Luggage Tag',
    body: '请在您请求登录的页面输入此验证码，或打开链接。',
    button: '登录',
  },
  newAddress: {
    subject: '确认您在 QR Luggage Tag 的邮箱',
    body: '在应用中输入此验证码，即可将此邮箱用于您的账号。',
  },
  codeNote:
    '10 分钟内有效，仅限一次。请勿告诉任何人，包括拾得者。如果不是您本人请求的，请忽略此邮件。',
  oldAddress: {
    subject: '您在 QR Luggage Tag 的邮箱已更改',
    body: '您的账号现在使用 %{email}。原邮箱不能再登录该账号，也不再接收提醒。',
    advice: '如果不是您本人操作，请立即联系 %{server} 的管理员。',
  },
  codeLength: '验证码为 8 位数字。',
  wrongCode: '验证码不正确。请核对邮件后重试。',
  codeExpired: '此验证码已失效。请重新获取邮件。',
  addressRefused: '邮件无法送达。请检查邮箱地址。',
  mailFailed: '邮件发送失败。请稍后重试。',
  sameAddress: '您的账号已在使用此邮箱。',
  addressTaken: '此邮箱已被其他账号使用。',
  deleted: '此账号已删除。',
  notAllowed: '此服务器只为受邀的邮箱开设账号。',
};
