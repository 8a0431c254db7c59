export const account = {
  mail: {
    subject: 'Đăng nhập vào QR Luggage Tag',
    body: 'Nhập mã này ở nơi bạn đã yêu cầu đăng nhập, hoặc mở liên kết.',
    button: 'Đăng nhập',
  },
  newAddress: {
    subject: 'Xác nhận email của bạn cho QR Luggage Tag',
    body: 'Nhập mã này trong ứng dụng để dùng địa chỉ này cho tài khoản của bạn.',
  },
  codeNote:
    'Mã dùng được một lần, trong 10 phút. Đừng đưa cho ai, kể cả người nhặt. Nếu bạn không yêu cầu, hãy bỏ qua email này.',
  oldAddress: {
    subject: 'Email QR Luggage Tag của bạn đã được đổi',
    body: 'Tài khoản của bạn hiện dùng %{email}. Địa chỉ cũ không còn đăng nhập được và không nhận báo tin nữa.',
    advice: 'Nếu không phải bạn làm, hãy báo ngay cho người quản lý %{server}.',
  },
  codeLength: 'Mã có 8 chữ số.',
  wrongCode: 'Mã không đúng. Hãy kiểm tra email rồi thử lại.',
  codeExpired: 'Mã này không còn dùng được. Hãy yêu cầu email khác.',
  addressRefused: 'Không thể gửi email đến đó. Hãy kiểm tra địa chỉ.',
  mailFailed: 'Không gửi được email. Hãy thử lại sau giây lát.',
  sameAddress: 'Tài khoản của bạn đang dùng địa chỉ này rồi.',
  addressTaken: 'Một tài khoản khác đang dùng địa chỉ này.',
  deleted: 'Tài khoản này đã bị xóa.',
  notAllowed: 'Máy chủ này chỉ cấp tài khoản cho các địa chỉ email được mời.',
};
