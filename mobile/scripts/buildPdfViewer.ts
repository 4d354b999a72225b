// Usage: node buildPdfViewer.ts <output directory>
// Writes the page that AndroidPdfView loads. pdf.js is inlined because a file:// page cannot import modules.
import {mkdirSync, readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {fileURLToPath} from 'node:url';

const TEMPLATE_PATH = path.join(import.meta.dirname, '../src/platform/pdf/pdfViewer.html');
const PLACEHOLDER = '<!-- pdf.js -->';

// They define the globals pdfjsWorker and pdfjsLib. With pdfjsWorker defined, pdf.js starts no Web Worker.
const PDFJS_MODULES = ['pdfjs-dist/legacy/build/pdf.worker.min.mjs', 'pdfjs-dist/legacy/build/pdf.min.mjs'];

function createInlineScript(moduleName: string): string {
  const source = readFileSync(fileURLToPath(import.meta.resolve(moduleName)), 'utf8');
  return `<script type="module">${source}</script>`;
}

const outputDirectory = process.argv[2];
if (!outputDirectory) {
  throw new Error('missing argument: output directory');
}

const scripts = PDFJS_MODULES.map(createInlineScript).join('\n');
// A replacer function keeps the `$` sequences in `scripts` literal.
const page = readFileSync(TEMPLATE_PATH, 'utf8').replace(PLACEHOLDER, () => scripts);
mkdirSync(outputDirectory, {recursive: true});
writeFileSync(path.join(outputDirectory, 'pdfViewer.html'), page);
