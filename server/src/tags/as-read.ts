import type { Language } from '@qr-tag/core/languages';
import type { FinderPage } from '@qr-tag/core/model';
import { displayPhone } from '@qr-tag/core/phone';
import { translatedPage } from '@qr-tag/core/suggestions';

/** The script has no room for other languages or numbering plans, so its pages come like this. */
export function pageAsRead(page: FinderPage, language: Language): FinderPage {
  const contact = { ...page.contact };
  contact.phone &&= displayPhone(contact.phone);
  contact.whatsapp &&= displayPhone(contact.whatsapp);
  return { ...translatedPage(page, language), contact };
}
