import { perLanguage } from './languages';
import { SHARED_TEXTS } from './locales/all';

export const PHRASES = perLanguage((language) => ({
  phrases: SHARED_TEXTS[language].conversation,
}));
