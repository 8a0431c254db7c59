export const validation = {
  required: '此项为必填。',
  tooLong: '最多 %{max} 个字符，当前有 %{length} 个。',
  control: '请删除文本中的控制字符。',
  invisible: '这里只有不可见字符。',
  notAnEmail: '请输入邮箱，例如 name@example.com。',
  emailMissing: '请输入您的邮箱。',
  needsCountryCode: '请以 + 和国家代码开头，例如 +86 131 2345 6789。',
  notANumber: '电话号码不完整。请检查数字和国家代码。',
  nameMissing: '请给物品起个名称。',
  staleTag: '此标签在您打开后已在别处被修改。',
  lockedTag: '此标签已锁定。如需编辑，请升级或删除其他标签。',
};
