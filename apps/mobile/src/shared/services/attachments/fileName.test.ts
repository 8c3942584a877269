import fc from 'fast-check';

import { getDisplayName, getStorageName } from './fileName';

describe('getDisplayName', () => {
  it.each([
    ['../résumé final (2).PDF', 'résumé final (2).PDF'],
    ['C:\\Users\\ana\\plan.docx', 'plan.docx'],
    ['invoice\u202efdp.exe', 'invoicefdp.exe'],
    ['..', 'file'],
    ['', 'file'],
  ])('turns %j into %j', (name, expectedName) => {
    expect(getDisplayName(name)).toBe(expectedName);
  });
});

describe('getStorageName', () => {
  it('keeps the extension of a name that it shortens', () => {
    expect(getStorageName(`${'文'.repeat(200)}.pdf`)).toBe(`${'文'.repeat(58)}.pdf`);
  });

  it('returns one valid path segment for any name', () => {
    const property = fc.property(fc.string({ unit: 'binary', size: 'medium' }), (name) => {
      const storageName = getStorageName(name);

      expect(storageName).toMatch(/^(?!\.+$)[^/\\\0]+$/);
      expect(Buffer.byteLength(storageName)).toBeLessThanOrEqual(255);
    });

    fc.assert(property, { seed: 1 });
  });
});
