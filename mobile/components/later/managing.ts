export { ChangeEmail } from '@/components/account/ChangeEmail';
export { DeleteAccount } from '@/components/account/DeleteAccount';
export { LabelSheet } from '@/components/labels/LabelSheet';
export { Paywall } from '@/components/plan/Paywall';
export { TagSelection } from '@/components/selection/TagSelection';
export { SettingsScreen } from '@/components/settings/SettingsScreen';
