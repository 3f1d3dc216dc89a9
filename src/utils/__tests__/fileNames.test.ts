import {sanitizeFileName} from '../fileNames';

it('removes a path from the name', () => {
  expect(sanitizeFileName('../drafts/Écharpe 1/2.pdf')).toBe('_._drafts_Écharpe 1_2.pdf');
});

it('keeps the extension of a long name', () => {
  expect(sanitizeFileName(`${'🧶'.repeat(90)}.pdf`)).toBe(`${'🧶'.repeat(59)}.pdf`);
});
