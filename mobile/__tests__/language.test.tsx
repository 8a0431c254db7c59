import { reloadAppAsync } from 'expo';
import { fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { I18nManager } from 'react-native';
import { loadLanguage, t } from '@/locales';
import { ar } from '@/locales/ar';
import { ru } from '@/locales/ru';
import { inOwnLanguage } from '@/services/api/failure';
import { launch, newOwner } from './support/app';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));

test('choosing Arabic restarts the app from the right, and tells the server', async () => {
  const forceRTL = jest.spyOn(I18nManager, 'forceRTL');
  const owner = await newOwner();
  const app = launch('/settings');
  fireEvent.press(await screen.findByText('Same as this device (English)'));
  fireEvent.press(await screen.findByText('العربية'));
  await waitFor(() => expect(reloadAppAsync).toHaveBeenCalled());
  expect(forceRTL).toHaveBeenLastCalledWith(true);

  app.unmount();
  launch();
  await screen.findByText(ar.tags.list.emptyTitle);
  expect(screen.root.findAll(({ props }) => props.style?.direction === 'rtl')).not.toHaveLength(0);
  await waitFor(async () => expect((await owner.get('/me')).body.language).toBe('ar'));
});

test("the server's refusals are worded in the owner's language", async () => {
  const owner = await newOwner();
  await loadLanguage('ru');
  const refusalOf = async (tag) => (await owner.post('/tags', tag)).body.error;
  const badEmail = await refusalOf({ name: 'Bag', contact: { email: 'me' } });
  expect(inOwnLanguage(badEmail).fields).toEqual({ 'contact.email': ru.validation.notAnEmail });

  await owner.createTag();
  const secondTag = await refusalOf({ name: 'Bag' });
  expect(secondTag.message).toMatch(/^The free plan has one tag/);
  expect(inOwnLanguage(secondTag).message).toBe(ru.errors.oneFreeTag);
  const fromNewerServer = { ...secondTag, phrase: { key: 'errors.unheardOf' } };
  expect(inOwnLanguage(fromNewerServer).message).toBe(ru.errors.code.plan_limit);
});

test('a phone number keeps its order in an Arabic sentence', async () => {
  await loadLanguage('ar');
  const value = '+351 912 345 678';
  expect(t('editor.contact.reading', { value })).toContain(`\u2068${value}\u2069`);
});
