import { expect, test } from 'vitest';
import { buildFileName } from './file-name';

test.each([
  ['Pescas de Moçambique', 'pescas-de-mocambique-catches-2027-03-10.csv'],
  ['a"\r\nSet-Cookie: b=1', 'a-set-cookie-b-1-catches-2027-03-10.csv'],
  ['../..\\run.exe', 'run-exe-catches-2027-03-10.csv'],
  ["Ng'ombeni", 'ngombeni-catches-2027-03-10.csv'],
  ['Cœur d’Anjouan', 'coeur-danjouan-catches-2027-03-10.csv'],
  ['🐟', 'catches-2027-03-10.csv'],
  ['a'.repeat(120), `${'a'.repeat(40)}-catches-2027-03-10.csv`],
])('the organisation %j gets the file name %s', (organisationName, expectedName) => {
  expect(buildFileName('catches.csv', organisationName, '2027-03-10')).toBe(expectedName);
});
