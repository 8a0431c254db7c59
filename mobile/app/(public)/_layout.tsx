import { ScreenStack } from '@/components/layout/ScreenStack';

export default function PublicLayout() {
  return <ScreenStack />;
}
