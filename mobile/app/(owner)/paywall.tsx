export { Paywall as default } from '@/components/plan/Paywall';
