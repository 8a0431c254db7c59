export const scans = {
  title: '扫描记录',
  recent: '扫描',
  chatStarted: '已对话',
  noChat: '无对话',
  near: '%{city} 附近',
  again: '与之前相同的浏览器，可能是重新打开了页面',
  credit: 'IP 定位数据来自 DB-IP',
  empty: { title: '还没有扫描', body: '每次扫描的时间和大致城市都会显示在这里。' },
};
