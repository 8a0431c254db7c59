export const settings = {
  title: 'Cài đặt',
  account: 'Tài khoản',
  alias: 'Biệt danh',
  aliasAside: 'người nhặt không bao giờ thấy',
  aliasPlaceholder: 'Gọi bạn là gì',
  saveAlias: 'Lưu biệt danh',
  aliasSaved: 'Đã lưu biệt danh',
  signedInAs: 'Đang đăng nhập bằng',
  credits: 'Dữ liệu thành phố',
  geoNames: 'Tên thành phố từ GeoNames',
  licence: 'Cả hai được dùng theo giấy phép CC BY 4.0.',
  signOut: {
    label: 'Đăng xuất',
    title: 'Đăng xuất?',
    body: 'Các thẻ của bạn vẫn hoạt động. Thiết bị này sẽ quên chúng và mọi tin nhắn bạn chưa gửi.',
  },
  devices: {
    title: 'Thiết bị đã đăng nhập',
    note: 'Nếu mất điện thoại, hãy đăng nhập trên thiết bị khác rồi đăng xuất điện thoại đó tại đây.',
    app: 'Ứng dụng %{system}',
    browser: '%{browser} trên %{system}',
    unknown: 'Thiết bị không rõ',
    current: 'Thiết bị này',
    lastUsed: 'Dùng lần cuối: %{time}',
    signOutOthers: 'Đăng xuất mọi thiết bị khác',
    single: {
      title: 'Đăng xuất “%{device}”?',
      body: 'Thiết bị đó sẽ không vào được tài khoản của bạn cho đến khi có người đăng nhập lại trên đó.',
      done: 'Đã đăng xuất thiết bị',
    },
    others: {
      title: 'Đăng xuất mọi thiết bị khác?',
      body: 'Chỉ thiết bị này còn đăng nhập. Các thẻ của bạn vẫn hoạt động.',
      done: 'Đã đăng xuất các thiết bị khác',
    },
  },
  fresh: {
    title: 'Xác nhận đúng là bạn',
    why: 'Hãy đăng nhập lại trước, để người chỉ nhặt được thiết bị của bạn không thể làm việc này.',
    send: 'Gửi mã qua email cho tôi',
    confirm: 'Xác nhận',
    otherAccount: 'Lần đăng nhập đó là của tài khoản khác. Hãy thử lại với tài khoản này.',
  },
  email: {
    change: 'Đổi email',
    add: 'Thêm email',
    missing:
      'Tài khoản của bạn chưa có email, nên bạn không nhận được báo tin nào khi ứng dụng đóng.',
    purpose:
      'Liên kết đăng nhập và báo tin được gửi đến email của tài khoản. Người nhặt không bao giờ thấy địa chỉ này.',
    new: 'Email mới',
    send: 'Gửi mã đến địa chỉ này',
    confirm: 'Xác nhận địa chỉ này',
    done: 'Đã xác nhận email',
    doneBody: 'Tài khoản của bạn hiện dùng %{email}.',
  },
  deletion: {
    label: 'Xóa tài khoản',
    effect:
      'Thẻ, lượt quét, cuộc trò chuyện và thông tin liên hệ của bạn sẽ bị xóa vĩnh viễn. Mọi nhãn đã in sẽ ngừng hoạt động.',
    question: 'Xóa tài khoản của bạn?',
    final: 'Không thể dừng hay hoàn tác việc này.',
    running: {
      title: 'Đang xóa tài khoản của bạn…',
      body: 'Kết quả sẽ hiện trên màn hình này.',
    },
    deleted: {
      title: 'Tài khoản của bạn đã bị xóa',
      body: 'Các nhãn đã in không còn hoạt động, và mọi thiết bị của bạn đã đăng xuất.',
    },
    signedOut: {
      title: 'Tài khoản của bạn chưa bị xóa',
      body: 'Thiết bị này đã bị đăng xuất. Hãy đăng nhập rồi thử lại.',
    },
    notFresh: {
      title: 'Tài khoản của bạn chưa bị xóa',
      body: 'Bạn đã đăng nhập cách đây hơn 10 phút.',
    },
    unknown: {
      title: 'Việc xóa chưa được xác nhận',
      body: 'Máy chủ chưa cho biết tài khoản của bạn đã bị xóa hay chưa. Hãy thử lại để hoàn tất việc xóa.',
    },
  },
};
