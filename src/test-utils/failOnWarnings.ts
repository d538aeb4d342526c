// Fails a test that prints a warning or an error. A test that expects one spies on `console`.
import { format } from 'node:util';

const printedTexts: string[] = [];

console.warn = console.error = (...values: unknown[]) => printedTexts.push(format(...values));

afterEach(() => {
  const text = printedTexts.splice(0).join('\n');
  if (text) throw new Error(`The test called console.warn or console.error:\n${text}`);
});
