export const labels = {
  title: 'In hoặc chia sẻ QR',
  several: {
    other: 'In %{count} nhãn',
  },
  tooMany: 'Một tệp PDF chứa tối đa %{max} thẻ. Hãy chọn ít hơn và in phần còn lại sau.',
  language: 'Ngôn ngữ trên nhãn',
  size: 'Kích cỡ',
  sizes: {
    suited: 'Phù hợp từng món đồ',
    luggage: 'Thẻ hành lý',
    sticker: 'Nhãn dán hoặc thẻ nhỏ',
    keys: 'Chìa khóa hoặc vòng cổ',
  },
  dimensions: '%{width} × %{height} mm',
  sheet: 'Một tệp, có tên món đồ phía trên mỗi nhãn',
  print: 'In',
  share: 'Chia sẻ %{format}',
  download: 'Tải %{format}',
  pdf: 'Một trang có ba cỡ để cắt',
  png: 'Một nhãn, dạng hình ảnh',
  note: 'Hãy in ở tỉ lệ 100%. Nhãn không cho biết gì về bạn và vẫn dùng được khi bạn sửa thẻ.',
  failed: 'Thiết bị này không mở được nhãn. Hãy thử lại.',
  reach: {
    localhost:
      'Người nhặt không mở được thẻ này. Địa chỉ %{host} chỉ hoạt động trên máy tính chạy máy chủ. Chỉ nên in để thử.',
    lan: 'Người nhặt không mở được thẻ này. Địa chỉ %{host} chỉ hoạt động trong mạng nội bộ của bạn. Chỉ nên in để thử.',
  },
};
