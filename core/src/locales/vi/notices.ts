export const notices = {
  scan: 'Thẻ “%{name}” của bạn đã được quét tại %{city}',
  scanWithoutCity: 'Thẻ “%{name}” của bạn đã được quét, không rõ thành phố',
  message: 'Tin nhắn mới về “%{name}”',
  cityIsAGuess: 'Thành phố được đoán theo mạng của người nhặt và có thể lệch rất xa.',
  alert: {
    severalFinders: 'Có nhiều người nhặt đã nhắn tin.',
    sameBrowser:
      'Lượt quét mới nhất đến từ một trình duyệt đã từng quét thẻ này. Có thể đó chỉ là một trang được mở lại.',
    openChat: 'Đọc tin nhắn',
    openTag: 'Mở thẻ',
    slowsDown:
      'Cho đến khi bạn xem thẻ này trong ứng dụng, mỗi giờ bạn nhận tối đa một email về thẻ. Tin nhắn đầu tiên của người nhặt mới vẫn được báo ngay.',
    turnOff: 'Bạn có thể tắt các email này trong Cài đặt.',
  },
  reply: {
    subject: 'Chủ đồ đã trả lời',
    body: 'Bạn đã quét thẻ trên thứ mình tìm thấy và muốn được báo khi chủ trả lời.',
    read: 'Đọc câu trả lời',
    privacy:
      'Chủ đồ không bao giờ thấy địa chỉ của bạn. Đừng chuyển tiếp email này: liên kết trong đó mở cuộc trò chuyện của bạn.',
    stop: 'Ngừng nhận các email này',
  },
};
