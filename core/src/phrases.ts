import * as ar from './phrases/ar';
import * as de from './phrases/de';
import * as en from './phrases/en';
import * as es from './phrases/es';
import * as fr from './phrases/fr';
import * as it from './phrases/it';
import * as ja from './phrases/ja';
import * as ko from './phrases/ko';
import * as pt from './phrases/pt';
import * as ru from './phrases/ru';
import * as vi from './phrases/vi';
import * as zh from './phrases/zh';

/** The finder's script has a size budget, so it takes one language's file instead of this table. */
export const PHRASES = { ar, de, en, es, fr, it, ja, ko, pt, ru, vi, zh };
