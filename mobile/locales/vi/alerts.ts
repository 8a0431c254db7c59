export const alerts = {
  dismiss: 'Ẩn báo tin này',
  channel: 'Lượt quét và tin nhắn',
  offer: 'Nhận thông báo về lượt quét và tin nhắn khi ứng dụng đang chạy.',
  turnOn: 'Bật thông báo',
  notNow: 'Để sau',
  denied: 'Thông báo đang tắt. Các lượt quét vẫn hiện trong lịch sử của từng thẻ.',
  openSettings: 'Mở cài đặt',
  title: 'Báo tin',
  noteWithEmail:
    'Thông báo chỉ đến khi ứng dụng đang chạy. Tin bạn không thấy ở đó sẽ được gửi qua email. Sau năm email về một thẻ, mỗi giờ bạn nhận một email cho đến khi xem thẻ đó.',
  noteWithoutEmail:
    'Bạn chỉ được báo tin khi ứng dụng đang chạy. Lượt quét và tin nhắn đến vào lúc khác sẽ chờ trong ứng dụng mà không có gì báo cho bạn.',
  notifications: 'Thông báo',
  permission: { granted: 'Bật', denied: 'Tắt', undetermined: 'Tắt', unavailable: 'Không có' },
  advice: {
    turnOn: 'Chạm để bật',
    system: 'Đổi trong cài đặt hệ thống',
    browser: 'Hãy cho phép trong phần cài đặt trang này của trình duyệt, cạnh thanh địa chỉ.',
    unavailable: 'Trình duyệt này không hiện thông báo ở đây. Cần có địa chỉ HTTPS.',
  },
  email: {
    label: 'Báo tin qua email',
    noAddress: 'Lần đăng nhập của bạn không cung cấp email đã xác minh.',
    failing:
      'Email gửi đến %{email} đang bị lỗi nên bạn có thể bỏ lỡ người nhặt. Hãy kiểm tra hộp thư đó hoặc đổi địa chỉ.',
    offTitle: 'Tắt báo tin qua email?',
    turnOff: 'Tắt',
  },
};
