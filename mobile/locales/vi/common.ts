export const common = {
  appName: 'QR Luggage Tag',
  back: 'Quay lại',
  cancel: 'Hủy',
  close: 'Đóng',
  dismiss: 'Bỏ qua',
  done: 'Xong',
  save: 'Lưu',
  retry: 'Thử lại',
  loading: 'Đang tải',
  offline: 'Mất mạng, hãy thử lại',
  loadFailed: 'Không tải được',
  list: '%{most} và %{last}',
  listSeparator: ', ',
  quoted: '“%{text}”',
  unknownCity: 'Không rõ thành phố',
  time: {
    now: 'vừa xong',
    today: 'Hôm nay',
    yesterday: 'Hôm qua',
    minutes: {
      other: '%{count} phút trước',
    },
    hours: {
      other: '%{count} giờ trước',
    },
    days: {
      other: '%{count} ngày trước',
    },
  },
  crash: {
    title: 'Đã xảy ra lỗi',
    body: 'Các thẻ của bạn vẫn hoạt động và người nhặt vẫn có thể nhắn cho bạn.',
  },
  language: {
    title: 'Ngôn ngữ',
    device: 'Theo thiết bị này (%{name})',
    note: 'Email gửi cho bạn cũng dùng ngôn ngữ này.',
    notLoaded: 'Không tải được ngôn ngữ đó. Hãy kiểm tra kết nối rồi thử lại.',
  },
  notFound: {
    title: 'Không có gì ở đây',
    body: 'Trang này không tồn tại.',
    home: 'Đến thẻ của tôi',
  },
  counter: '%{length}/%{max}',
};
