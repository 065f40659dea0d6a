import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { buildSync } from 'esbuild';

import { editorCss } from './editorCss';

const tentap = '@10play/tentap-editor/web';

const { outputFiles } = buildSync({
  entryPoints: [path.join(__dirname, 'index.tsx')],
  bundle: true,
  minify: true,
  write: false,
  jsx: 'automatic',
  target: 'es2020',
  define: { 'process.env.NODE_ENV': '"production"' },
  // Tentap carries its own ProseMirror, and a page must have only one.
  alias: { '@tiptap/pm/state': tentap, '@tiptap/pm/view': tentap },
  // Tentap tries to require this to learn whether it is running in the app or in the page.
  external: ['expo-constants'],
});

const html = `<!DOCTYPE html>
<html lang="en-GB">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Lyrics editor</title>
<style>${editorCss}</style>
</head>
<body><div id="root"></div><script>${outputFiles.map(({ text }) => text).join('')}</script></body>
</html>`;

const folder = path.join(__dirname, 'generated');
mkdirSync(folder, { recursive: true });
writeFileSync(
  path.join(folder, 'editorHtml.js'),
  `export const editorHtml = ${JSON.stringify(html)};\n`,
);
