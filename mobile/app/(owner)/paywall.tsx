export { Paywall as default } from '@/components/later';
