// This is no owner's screen, because those close with the session, before it could say how it went.
export { DeleteAccount as default } from '@/components/later';
