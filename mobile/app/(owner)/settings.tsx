export { SettingsScreen as default } from '@/components/later';
