import { ar } from './ar';
import { de } from './de';
import { en } from './en';
import { es } from './es';
import { fr } from './fr';
import { it } from './it';
import { ja } from './ja';
import { ko } from './ko';
import type { SharedKey } from './phrase';
import { pt } from './pt';
import { ru } from './ru';
import { createTranslator } from './translator';
import { vi } from './vi';
import { zh } from './zh';

/** Every language at once is for the server. A browser loads only the one in use. */
export const SHARED_TEXTS = { ar, de, en, es, fr, it, ja, ko, pt, ru, vi, zh };

export const { say } = createTranslator<SharedKey>(SHARED_TEXTS);
