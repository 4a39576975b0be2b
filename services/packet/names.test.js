import * as fc from 'fast-check';
import { packetNames, slotFileName } from './names';

test.each([
  ['Bestellung 7', 'Order7.pdf'],
  ['Commande n° 1042', 'Order1042.pdf'],
  ['Order #1042', 'Order1042.pdf'],
  ['order-1042', 'Order1042.pdf'],
  ['#AB-1042', 'OrderAB1042.pdf'],
  ['注文 １２３', 'Order123.pdf'],
  ['XKCDQ', 'OrderXKCDQ.pdf'],
  ['112-7654321-1234567', 'Evidence.pdf'],
  ['', 'Evidence.pdf'],
])('order “%s” uploads as %s', (orderRef, name) => expect(packetNames({ orderRef }).upload).toBe(name));

test('every name is at most 16 English letters and digits, and the two copies differ', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (orderRef) => {
      const { upload, review } = packetNames({ orderRef });
      for (const name of [upload, review, slotFileName('Communication', { orderRef })])
        expect(name).toMatch(/^[A-Za-z0-9]{1,16}\.pdf$/);
      expect(upload).not.toBe(review);
    }),
    { seed: 1 },
  );
});
