import { GUIDANCE_LINE } from '@/domain/tool';

import type { PrintBlock } from '../print/document';
import { renderPrintHtml } from '../print/render-html';

const renderBlock = (block: PrintBlock, isLetter = false) =>
  renderPrintHtml({ title: 'Result', isLetter, blocks: [block] });

test.each(['paragraph', 'markdown'] as const)('markup in a %s stays text', (kind) => {
  const text = '<img src="https://example.com/a"> ![b](https://example.com/b) [c](https://c.test)';
  expect(renderBlock({ kind, text })).not.toMatch(/<(img|a) /);
});

test('model text keeps citations and symbols', () => {
  const text = '45 CFR § 147.136(c), BMI ≥ 35, José';
  expect(renderBlock({ kind: 'markdown', text })).toContain(text);
});

test('a result ends with the guidance line', () => {
  expect(renderBlock({ kind: 'paragraph', text: 'Text' })).toContain(GUIDANCE_LINE);
});

test('a letter has no guidance line', () => {
  expect(renderBlock({ kind: 'paragraph', text: 'Text' }, true)).not.toContain(GUIDANCE_LINE);
});
