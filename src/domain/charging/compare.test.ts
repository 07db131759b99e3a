import { charge } from '@test/charges';
import { compareCharges } from './compare';

test('a charger twice as fast over the same levels wins', () => {
  expect(compareCharges(charge({ 0: 20, 40: 40 }), charge({ 0: 20, 20: 40 })).faster).toBe(1);
});

test('a charger is not blamed for slowing near full', () => {
  const wentOn = charge({ 0: 40, 30: 70, 120: 99 });
  expect(compareCharges(charge({ 0: 40, 30: 70 }), wentOn)).toMatchObject({
    toPct: 70,
    faster: null,
  });
});

test('a difference of a tenth is too close to call', () => {
  expect(compareCharges(charge({ 0: 20, 22: 40 }), charge({ 0: 20, 20: 40 })).faster).toBeNull();
});

test('charges that share no levels cannot be compared', () => {
  expect(compareCharges(charge({ 0: 10, 20: 30 }), charge({ 0: 50, 20: 70 }))).toBeNull();
});
