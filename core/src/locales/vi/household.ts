export const household = {
  call: {
    found: 'Bạn nhặt được?',
    scan: 'Quét mã để nhắn tin cho chủ',
    short: 'Nhặt được? Hãy quét',
  },
  sheet: {
    title: 'Nhãn QR của bạn',
    cut: 'In ở tỉ lệ 100% (kích thước thật) rồi cắt theo dấu. Tên mỗi món đồ nằm phía trên nhãn của nó.',
    fold: 'Gấp nhãn hành lý theo đường nét đứt và bấm lỗ qua cả hai nửa.',
    cover: 'Dán băng keo trong hoặc ép nhựa từng nhãn, rồi quét thử một lần.',
  },
  lapse: {
    subject: 'Premium đã kết thúc',
    ended:
      'Tài khoản QR Luggage Tag của bạn đã chuyển sang gói miễn phí. Mọi thẻ vẫn quét và trò chuyện được, và người nhặt vẫn thấy như trước.',
    private:
      'Chế độ riêng tư đã tắt cho %{names}. Để người nhặt vẫn chỉ thấy tên, mọi thông tin liên hệ ở đó đã được ẩn và Thất lạc đã chuyển thành Bình thường. Nội dung bạn viết vẫn được giữ. Từ nay lượt quét sẽ ghi lại thành phố.',
    locked:
      'Với gói miễn phí, bạn chỉ sửa được “%{editable}”. Đã khóa: %{names}. Bạn vẫn có thể in, xóa và ẩn thông tin của thẻ bị khóa.',
    name: '“%{name}”',
    more: '%{count} thẻ khác',
  },
};
