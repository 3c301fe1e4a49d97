import { getNoteLabel } from './note-label.ts';

test('uses the title', () => {
  expect(getNoteLabel({ title: 'First date', body: 'Tea' })).toBe('First date');
});

test('joins the lines of an untitled note', () => {
  expect(getNoteLabel({ title: ' ', body: 'Tea\nand cake' })).toBe('Tea and cake');
});

test('truncates a long body between code points', () => {
  expect(getNoteLabel({ title: '', body: '🌿'.repeat(41) })).toBe(`${'🌿'.repeat(40)}…`);
});
