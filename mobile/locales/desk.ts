import type { Language } from '@qr-tag/core/languages';

/**
 * What an owner shows to the people who hold the item. All languages are in this one file,
 * because a desk abroad has no network over which to fetch another language's table.
 */
export const DESK_WORDS: Record<
  Language,
  Record<'request' | 'code' | 'place' | 'reference', string>
> = {
  en: {
    request: 'I have come to collect this.',
    code: 'Code on the tag',
    place: 'Place',
    reference: 'Reference',
  },
  de: {
    request: 'Ich komme zur Abholung.',
    code: 'Code auf dem Anhänger',
    place: 'Ort',
    reference: 'Vorgangsnummer',
  },
  es: {
    request: 'Vengo a recoger lo que perdí.',
    code: 'Código de la etiqueta',
    place: 'Lugar',
    reference: 'Referencia',
  },
  fr: {
    request: 'Je viens récupérer ce que j’ai perdu.',
    code: 'Code sur l’étiquette',
    place: 'Lieu',
    reference: 'Référence',
  },
  it: {
    request: 'Sono qui per riprendere ciò che ho smarrito.',
    code: 'Codice sull’etichetta',
    place: 'Luogo',
    reference: 'Riferimento',
  },
  pt: {
    request: 'Vim buscar o que perdi.',
    code: 'Código na etiqueta',
    place: 'Local',
    reference: 'Referência',
  },
  ru: {
    request: 'Я хочу забрать свою пропажу.',
    code: 'Код на бирке',
    place: 'Место',
    reference: 'Учётный номер',
  },
  vi: {
    request: 'Tôi là chủ, tôi đến để nhận lại.',
    code: 'Mã trên thẻ',
    place: 'Địa điểm',
    reference: 'Số tiếp nhận',
  },
  ja: {
    request: '引き取りに来ました。',
    code: 'タグのコード',
    place: '場所',
    reference: '受付番号',
  },
  zh: {
    request: '您好，我是失主，前来认领。',
    code: '标签上的代码',
    place: '地点',
    reference: '登记编号',
  },
  ko: {
    request: '주인입니다. 찾으러 왔습니다.',
    code: '태그의 코드',
    place: '장소',
    reference: '접수 번호',
  },
  ar: {
    request: 'جئت لاستلام ما فقدته.',
    code: 'الرمز على البطاقة',
    place: 'المكان',
    reference: 'الرقم المرجعي',
  },
};
