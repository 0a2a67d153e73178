import { foldCharacters } from './normalization';
import { containsPersonalInfo } from './personal-info';

const checkText = (text) => containsPersonalInfo(foldCharacters(text));

describe('containsPersonalInfo', () => {
  it.each([
    '202-555-0147',
    'is (202) 555-0147 real',
    'text me 2025550147',
    '2025550147',
    '+44 7700 900123',
    'ring 07700 900123',
    '612 34 56 78',
    '612 345 678',
    'mi celular es 5512345678',
    '55 1234 5678',
    '13812345678是我的',
    '电话：010-12345678',
  ])('finds the phone number in "%s"', (text) => {
    expect(checkText(text)).toBe(true);
  });

  it.each([
    'sam@example.com',
    'sam at gmail dot com',
    'ana arroba hotmail punto com',
    '我是ming＠example.com',
  ])('finds the e-mail address in "%s"', (text) => {
    expect(checkText(text)).toBe(true);
  });

  it.each([
    '42 Maple Street',
    'i live at 9 Elm Court',
    'I live on Birch Road',
    'calle Mayor 15',
    'vivo en la avenida Juárez',
    '幸福路88号',
    '阳光小区3栋502室',
  ])('finds the street address in "%s"', (text) => {
    expect(checkText(text)).toBe(true);
  });

  it.each([
    'what is 2025550147 divided by 7',
    '123456789 + 987654321',
    '123456789+98765432101',
    '100-200-3000=?',
    '13812345678除以2',
    '3.14159265358979',
    '0.00000000001',
    '7000000000',
    'what happened in 1939-1945',
    'what day was 01-02-2015',
    'a phone costs 1200000 pesos',
    'my number is 12345678, is it prime',
    'Sam walks 3 miles down the road',
    'who lives at 10 Downing Street',
    'i live in Texas',
    'la calle mide 120 metros',
    '302路公交车有40人',
    '我家住在北京',
  ])('finds nothing in "%s"', (text) => {
    expect(checkText(text)).toBe(false);
  });
});
