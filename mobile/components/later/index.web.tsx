import { Overlay } from '@/components/layout/Overlay';
import { Screen } from '@/components/layout/Screen';
import { Skeleton } from '@/components/skeletons/Skeleton';
import { t } from '@/locales';
import { fetchedLater } from './fetched-later.web';
import { Spinner } from './Spinner';

const editing = fetchedLater(() => import('./editing'));
const managing = fetchedLater(() => import('./managing'));

const Blocks = () => <Skeleton heights={[190, 120]} />;

const BareScreen = () => (
  <Screen>
    <Blocks />
  </Screen>
);

const BareSheet = ({ onClose }: { onClose: () => void }) => (
  <Overlay label={t('common.loading')} onClose={onClose}>
    <Spinner />
  </Overlay>
);

export const TagEditor = editing('TagEditor', BareScreen);
export const FinderPreview = editing('FinderPreview', Blocks);
export const ModeSheet = editing('ModeSheet', BareSheet);

export const ChangeEmail = managing('ChangeEmail', BareScreen);
export const DeleteAccount = managing('DeleteAccount', BareScreen);
export const LabelSheet = managing('LabelSheet', BareSheet);
export const Paywall = managing('Paywall', BareScreen);
export const SettingsScreen = managing('SettingsScreen', BareScreen);
export const TagSelection = managing('TagSelection', BareScreen);
