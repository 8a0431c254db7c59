export const validation = {
  required: 'Mục này là bắt buộc.',
  tooLong: 'Chỉ được tối đa %{max} ký tự. Hiện có %{length}.',
  control: 'Hãy xóa các ký tự điều khiển khỏi nội dung này.',
  invisible: 'Nội dung này chỉ có ký tự vô hình.',
  notAnEmail: 'Hãy nhập địa chỉ email dạng name@example.com.',
  emailMissing: 'Hãy nhập địa chỉ email của bạn.',
  needsCountryCode: 'Hãy bắt đầu bằng + và mã quốc gia, ví dụ +84 912 345 678.',
  notANumber: 'Số điện thoại chưa đầy đủ. Hãy kiểm tra các chữ số và mã quốc gia.',
  nameMissing: 'Hãy đặt tên cho món đồ.',
  staleTag: 'Thẻ này đã được sửa ở nơi khác từ khi bạn mở.',
  lockedTag: 'Thẻ này đang bị khóa. Để sửa, hãy nâng cấp hoặc xóa các thẻ khác.',
};
