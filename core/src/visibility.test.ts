import { expect, test } from 'vitest';
import { finderPage } from './visibility';

const contact = {
  phone: '+351912345678',
  email: 'me@example.com',
  whatsapp: '+14155552671',
  address: 'Rua Augusta 1',
};
const tag = { name: 'Bag', lostMessage: 'Please call', reward: '€50', description: 'Private' };

// Written from the product's rules, a line per value, with nothing shared with the code under test.
function expected(cells, mode, privateMode) {
  const [
    nPhone,
    nEmail,
    nWhatsapp,
    nAddress,
    ,
    tEmail,
    tWhatsapp,
    ,
    lPhone,
    lEmail,
    lWhatsapp,
    lAddress,
  ] = cells;
  if (privateMode) return { name: 'Bag', lost: null, contact: {} };
  const shown = {};
  if ((mode === 'normal' && nPhone) || (mode === 'lost' && lPhone)) shown.phone = contact.phone;
  if ({ normal: nEmail, traveling: tEmail, lost: lEmail }[mode]) shown.email = contact.email;
  if ({ normal: nWhatsapp, traveling: tWhatsapp, lost: lWhatsapp }[mode])
    shown.whatsapp = contact.whatsapp;
  if ((mode === 'normal' && nAddress) || (mode === 'lost' && lAddress))
    shown.address = contact.address;
  return {
    name: 'Bag',
    lost: mode === 'lost' ? { message: 'Please call', reward: '€50' } : null,
    contact: shown,
  };
}

test('all 4,096 grids in 3 modes, with Private Mode on and off, show what the rules say', () => {
  let checked = 0;
  for (let grid = 0; grid < 4096; grid++) {
    const cells = [...grid.toString(2).padStart(12, '0')].map((digit) => digit === '1');
    const column = (start) =>
      ['phone', 'email', 'whatsapp', 'address'].filter((_, row) => cells[start + row]);
    const visibility = { normal: column(0), traveling: column(4), lost: column(8) };
    for (const mode of ['normal', 'traveling', 'lost']) {
      for (const privateMode of [false, true]) {
        expect(finderPage({ ...tag, mode, privateMode, visibility }, contact)).toStrictEqual(
          expected(cells, mode, privateMode),
        );
        checked++;
      }
    }
  }
  expect(checked).toBe(24_576);
});

test('a ticked channel with no value leaves no trace', () => {
  const visibility = { normal: ['phone', 'email'], traveling: [], lost: [] };
  const page = finderPage(
    { ...tag, mode: 'normal', privateMode: false, visibility },
    { ...contact, phone: null },
  );
  expect(page.contact).toStrictEqual({ email: 'me@example.com' });
});
