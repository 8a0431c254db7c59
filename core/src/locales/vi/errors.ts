export const errors = {
  code: {
    bad_input: 'Máy chủ không chấp nhận nội dung này. Hãy kiểm tra rồi thử lại.',
    unauthorized: 'Hãy đăng nhập để tiếp tục.',
    link_expired: 'Liên kết này không còn dùng được. Hãy yêu cầu liên kết mới.',
    forbidden: 'Máy chủ này không cho phép việc đó.',
    sign_in_again: 'Việc này cần một lần đăng nhập trong 10 phút gần đây. Hãy đăng nhập lại trước.',
    plan_limit: 'Việc này cần Premium.',
    not_found: 'Mục này không còn tồn tại.',
    stale_edit: 'Mục này đã được thay đổi ở nơi khác sau khi bạn mở.',
    chat_ended: 'Cuộc trò chuyện này đã kết thúc.',
    conflict: 'Hiện không thể làm việc đó.',
    rate_limited: 'Bạn đã thử quá nhiều lần. Hãy đợi một lát rồi thử lại.',
    unavailable: 'Máy chủ đang gián đoạn. Hãy thử lại sau giây lát.',
    internal: 'Máy chủ không thực hiện được. Hãy thử lại.',
  },
  retryIn: {
    seconds: {
      other: '%{reason} Hãy thử lại sau %{count} giây.',
    },
    minutes: {
      other: '%{reason} Hãy thử lại sau %{count} phút.',
    },
    hours: {
      other: '%{reason} Hãy thử lại sau %{count} giờ.',
    },
  },
  tooManySignIns: 'Quá nhiều yêu cầu đăng nhập.',
  tooManyMessages: 'Quá nhiều tin nhắn cùng lúc.',
  noPurchases: 'Máy chủ này không hỗ trợ mua gói.',
  alreadyLifetime: 'Bạn đã có Premium trọn đời.',
  nothingToCancel: 'Gói trọn đời không có kỳ gia hạn để hủy.',
  privateNeedsPremium: 'Chế độ riêng tư cần Premium.',
  oneFreeTag: 'Gói miễn phí có một thẻ. Với Premium, bạn cần bao nhiêu thẻ cũng được.',
  tooManyTags: 'Mỗi tài khoản có tối đa %{max} thẻ.',
};
