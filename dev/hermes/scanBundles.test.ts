import { listMissingApiUses } from './scanBundles';

const scanFile = (path, code) => listMissingApiUses({ sources: [path], sourcesContent: [code] });

test.each([
  ['items.toSorted()', '.toSorted'],
  ['new Intl.Segmenter()', 'Intl.Segmenter'],
])('%s is reported with its innermost package', (code, apiName) => {
  const uses = scanFile('/node_modules/outer/node_modules/@scope/inner/index.js', code);
  expect(uses).toEqual([`@scope/inner: ${apiName}`]);
});

test.each(['new Intl.Collator()', 'color.toHexString()', '// items.toSorted()'])(
  '%s is not reported',
  (code) => expect(scanFile('/node_modules/library/index.js', code)).toEqual([]),
);
