export const labels = {
  title: 'QR 인쇄 또는 공유',
  several: {
    other: '라벨 %{count}개 인쇄',
  },
  tooMany:
    'PDF 하나에 태그를 최대 %{max}개 담을 수 있습니다. 더 적게 선택하고 나머지는 나중에 인쇄하세요.',
  language: '라벨 언어',
  size: '크기',
  sizes: {
    suited: '물건에 맞게',
    luggage: '수하물 태그',
    sticker: '스티커 또는 작은 태그',
    keys: '열쇠 또는 목줄',
  },
  dimensions: '%{width} × %{height} mm',
  sheet: '라벨마다 위에 이름이 적힌 파일 하나',
  print: '인쇄',
  share: '%{format} 공유',
  download: '%{format} 다운로드',
  pdf: '잘라 쓰는 세 가지 크기가 담긴 한 페이지',
  png: '라벨 하나의 이미지',
  note: '100% 배율로 인쇄하세요. 라벨에는 내 정보가 없으며, 태그를 수정해도 계속 쓸 수 있습니다.',
  failed: '이 기기에서 라벨을 열지 못했습니다. 다시 시도하세요.',
  reach: {
    localhost:
      '습득자는 이 태그를 열 수 없습니다. %{host} 주소는 서버를 실행하는 컴퓨터에서만 작동합니다. 시험용으로만 인쇄하세요.',
    lan: '습득자는 이 태그를 열 수 없습니다. %{host} 주소는 로컬 네트워크에서만 작동합니다. 시험용으로만 인쇄하세요.',
  },
};
