export const scans = {
  title: 'Lịch sử quét',
  recent: 'Lượt quét',
  chatStarted: 'Đã nhắn',
  noChat: 'Chưa nhắn',
  near: 'Gần %{city}',
  again: 'Cùng trình duyệt như trước, có thể là trang được mở lại',
  credit: 'Định vị IP của DB-IP',
  empty: {
    title: 'Chưa có lượt quét nào',
    body: 'Mỗi lượt quét hiện ở đây cùng thời gian và thành phố ước đoán.',
  },
};
