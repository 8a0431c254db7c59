export const labels = {
  title: '打印或分享二维码',
  several: {
    other: '打印 %{count} 张贴纸',
  },
  tooMany: '一个 PDF 最多包含 %{max} 个标签。请少选一些，其余的稍后再打印。',
  language: '贴纸上的语言',
  size: '尺寸',
  sizes: {
    suited: '按物品自动选择',
    luggage: '行李牌',
    sticker: '贴纸或小吊牌',
    keys: '钥匙或项圈',
  },
  dimensions: '%{width} × %{height} 毫米',
  sheet: '一个文件，每张贴纸上方印有物品名称',
  print: '打印',
  share: '分享 %{format}',
  download: '下载 %{format}',
  pdf: '一页，含三种可裁剪的尺寸',
  png: '一张贴纸的图片',
  note: '请按 100% 比例打印。贴纸不含您的任何信息，编辑标签后仍然有效。',
  failed: '此设备无法打开贴纸。请重试。',
  reach: {
    localhost: '拾得者无法打开此标签。其地址 %{host} 仅在运行服务器的电脑上有效。请仅作试用打印。',
    lan: '拾得者无法打开此标签。其地址 %{host} 仅在您的本地网络中有效。请仅作试用打印。',
  },
};
