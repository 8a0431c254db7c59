export const plan = {
  title: 'Gói',
  free: 'Miễn phí',
  freeDetail: 'Một thẻ, đủ cả ba chế độ',
  premium: 'Premium',
  premiumBy: 'Premium · %{product}',
  endsOn: 'Đã hủy. Premium còn đến %{date}.',
  trialUntil: 'Dùng thử miễn phí đến %{date}',
  renewsOn: 'Gia hạn vào %{date}',
  benefits: {
    tags: {
      title: 'Không giới hạn số thẻ',
      body: 'Gói miễn phí có một thẻ. Hãy gắn thẻ cho mọi thứ bạn mang theo.',
    },
    privateMode: {
      title: 'Chế độ riêng tư',
      body: 'Người nhặt chỉ thấy tên món đồ và nút trò chuyện, và lượt quét không ghi lại thành phố.',
    },
  },
  choose: 'Chọn một gói',
  products: {
    monthly: {
      name: 'Theo tháng',
      billing: 'Gia hạn mỗi tháng',
    },
    yearly: {
      name: 'Theo năm',
      billing: 'Gia hạn mỗi năm',
    },
    lifetime: {
      name: 'Trọn đời',
      billing: 'Mua một lần, không cần gia hạn',
    },
  },
  trial: 'Dùng thử miễn phí %{days} ngày',
  current: 'Gói của bạn',
  startTrial: 'Bắt đầu dùng thử',
  step: {
    buy: 'Mua Premium',
    change: 'Đổi sang gói %{product}',
    resume: 'Tiếp tục đăng ký',
    none: 'Bạn đã có Premium',
  },
  changesOn: 'Bạn vẫn giữ thời gian đang có. Kỳ đầu tiên của gói mới bắt đầu vào %{date}.',
  restore: 'Khôi phục giao dịch mua',
  see: 'Xem Premium',
  change: 'Đổi gói',
  simulated: 'Giao dịch mua trên máy chủ này là mô phỏng. Bạn không bị tính phí.',
  unavailable: 'Không thể mua trên máy chủ này.',
  active: 'Premium đang hoạt động',
  nothingToRestore: 'Không có giao dịch nào để khôi phục.',
  lapsed: {
    ended:
      'Khi Premium kết thúc, thẻ nào ở Chế độ riêng tư đều đã thoát chế độ đó. Thông tin liên hệ của thẻ đã được ẩn và Thất lạc đã chuyển thành Bình thường.',
    locked: 'Trừ một thẻ, các thẻ còn lại đều bị khóa. Chúng vẫn quét và trò chuyện được.',
    showing: 'Người nhặt không chỉ thấy tên trên %{names}.',
  },
  cancel: {
    later: {
      label: 'Hủy đăng ký',
      title: 'Hủy gói đăng ký của bạn?',
      body: 'Premium còn đến %{date}. Sau đó các thẻ vẫn quét và trò chuyện được, và người nhặt vẫn thấy như trước.',
    },
    now: {
      label: 'Kết thúc Premium ngay',
      title: 'Kết thúc Premium ngay?',
      body: 'Các thẻ vẫn quét và trò chuyện được, và người nhặt vẫn thấy như trước.',
    },
    locked: 'Chỉ “%{editable}” còn sửa được, vì bạn lưu thẻ này sau cùng. Sẽ bị khóa: %{names}.',
    private:
      'Chế độ riêng tư sẽ tắt cho %{names}. Để chỉ hiện tên, mọi thông tin liên hệ ở đó sẽ được ẩn và Thất lạc chuyển thành Bình thường. Lượt quét sẽ ghi lại thành phố.',
    keep: 'Giữ Premium',
  },
};
