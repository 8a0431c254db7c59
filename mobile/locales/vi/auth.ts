export const auth = {
  tagline:
    'Thẻ QR cho túi, chìa khóa hay thú cưng. Người nhặt có thể liên hệ với bạn, và bạn chọn những gì họ thấy.',
  email: 'Email',
  emailPlaceholder: 'ten@example.com',
  send: 'Gửi liên kết cho tôi',
  note: 'Không cần mật khẩu. Lần đăng nhập đầu tiên sẽ tạo tài khoản.',
  terminal: 'Máy chủ này không gửi email mà in từng email ra cửa sổ dòng lệnh.',
  signIn: 'Đăng nhập',
  otherEmail: 'Dùng email khác',
  openInApp: 'Mở trong ứng dụng',
  sent: {
    smtp: 'Kiểm tra email của bạn',
    terminal: 'Kiểm tra cửa sổ dòng lệnh',
    body: 'Mở liên kết trong email gửi đến %{email}, hoặc nhập mã vào đây. Chỉ dùng được một lần, trong 10 phút.',
  },
  code: {
    label: 'Mã 8 chữ số',
    sentTo: 'Nhập mã trong email gửi đến %{email}. Mã dùng được trong 10 phút.',
    again: 'Gửi email khác',
    sentAgain: 'Một email khác đang được gửi.',
    delayed: 'Máy chủ thư phản hồi chậm, nên email có thể đến muộn hoặc không đến.',
  },
  verify: {
    title: 'Hoàn tất đăng nhập',
    choose: 'Liên kết chỉ dùng được một lần, hãy chọn nơi sử dụng.',
    confirm: 'Đăng nhập trên điện thoại này bằng liên kết bạn vừa mở.',
    browser: 'Tiếp tục trong trình duyệt này',
    switching:
      'Bạn đang đăng nhập bằng %{email}. Liên kết của tài khoản khác sẽ đăng xuất tài khoản đó tại đây.',
    expired: 'Liên kết này không còn dùng được',
    expiredBody: 'Liên kết đăng nhập dùng được một lần, trong 10 phút.',
    incomplete: 'Liên kết này bị thiếu',
    incompleteBody: 'Hãy mở đầy đủ liên kết trong email, hoặc yêu cầu liên kết mới.',
    newLink: 'Lấy liên kết mới',
  },
};
