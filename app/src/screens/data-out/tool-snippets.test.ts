import { expect, test } from 'vitest';
import { listSnippets } from './tool-snippets';

const OPTIONS = { serverUrl: 'https://catch.example.org', secret: 'abc', decimalComma: true };

test("Excel's address asks for decimal commas where the user's region has them", () => {
  expect(listSnippets('excel', OPTIONS)[0]?.text).toBe(
    'https://catch.example.org/exports/landings.csv?key=abc&decimalComma=true',
  );
});

test("R's address keeps decimal points in every region", () => {
  expect(listSnippets('r', OPTIONS)[0]?.text).toContain('/exports/landings.csv?key=abc"');
});
