export const plan = {
  title: '요금제',
  free: '무료',
  freeDetail: '태그 하나와 세 가지 모드',
  premium: 'Premium',
  premiumBy: 'Premium · %{product}',
  endsOn: '해지했습니다. Premium은 %{date}까지 유지됩니다.',
  trialUntil: '%{date}까지 무료 체험',
  renewsOn: '%{date}에 갱신',
  benefits: {
    tags: {
      title: '태그 무제한',
      body: '무료 요금제는 하나입니다. 가지고 다니는 모든 물건에 태그를 붙이세요.',
    },
    privateMode: {
      title: '비공개 모드',
      body: '습득자에게는 물건 이름과 채팅 버튼만 보이고, 스캔할 때 도시가 기록되지 않습니다.',
    },
  },
  choose: '요금제 선택',
  products: {
    monthly: {
      name: '월간',
      billing: '매월 갱신',
    },
    yearly: {
      name: '연간',
      billing: '매년 갱신',
    },
    lifetime: {
      name: '평생',
      billing: '한 번 구매, 갱신 없음',
    },
  },
  trial: '%{days}일 무료 체험',
  current: '현재 요금제',
  startTrial: '무료 체험 시작',
  step: {
    buy: 'Premium 구매',
    change: '%{product} 요금제로 변경',
    resume: '구독 재개',
    none: 'Premium 이용 중',
  },
  changesOn: '남은 기간은 그대로 유지됩니다. 새 요금제의 첫 기간은 %{date}에 시작됩니다.',
  restore: '구매 복원',
  see: 'Premium 보기',
  change: '요금제 변경',
  simulated: '이 서버의 구매는 모의 구매입니다. 요금이 청구되지 않습니다.',
  unavailable: '이 서버에서는 구매할 수 없습니다.',
  active: 'Premium을 이용 중입니다',
  nothingToRestore: '복원할 구매가 없습니다.',
  lapsed: {
    ended:
      'Premium이 종료될 때 비공개 모드였던 태그는 그 모드가 꺼졌습니다. 해당 태그의 연락처는 숨겼고 분실 모드는 일반으로 바꿨습니다.',
    locked: '하나를 뺀 모든 태그가 잠겼습니다. 스캔과 채팅은 계속 작동합니다.',
    showing: '%{names}에서는 습득자에게 이름 외의 정보도 보입니다.',
  },
  cancel: {
    later: {
      label: '구독 해지',
      title: '구독을 해지할까요?',
      body: 'Premium은 %{date}까지 유지됩니다. 그 후에도 스캔과 채팅은 작동하며 습득자에게 보이는 내용도 그대로입니다.',
    },
    now: {
      label: 'Premium 지금 종료',
      title: 'Premium을 지금 종료할까요?',
      body: '스캔과 채팅은 계속 작동하며 습득자에게 보이는 내용도 그대로입니다.',
    },
    locked: '마지막으로 저장한 “%{editable}” 태그만 수정할 수 있습니다. 잠기는 태그: %{names}',
    private:
      '비공개 모드가 꺼지는 태그: %{names}. 이름만 보이도록 연락처를 모두 숨기고 분실 모드는 일반으로 바꿉니다. 스캔할 때 도시가 기록됩니다.',
    keep: 'Premium 유지',
  },
};
