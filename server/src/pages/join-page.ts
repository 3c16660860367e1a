/** The page behind a card's QR code and a mail's link. It runs no script and never uses the code. */
import { CODE_LENGTH, formatCode, normaliseCode } from '@catch/domain/accounts';
import type { Language } from '@catch/domain/languages';
import escapeHtml from 'escape-html';
import { JOIN_STRINGS } from './join-strings';

const STYLES = `
body{margin:0;background:#FAF4E8;color:#10282C;font:1.125rem/1.4 system-ui,sans-serif;text-align:center;overflow-wrap:anywhere}
header{padding:20px 16px;background:#06424A;color:#FFF}
h1{margin:0;font-size:1.5rem}
main{display:grid;gap:16px;max-width:420px;margin:auto;padding:16px}
p{margin:0}
b{display:block;font:700 1.75rem/1.5 ui-monospace,monospace}
a{display:flex;align-items:center;gap:16px;padding:20px 16px;border:2px solid #06424A;border-radius:10px;background:#FFF;color:inherit;font-size:1.375rem;font-weight:700;text-align:left;text-decoration:none}
a.main{background:#FFB627}
a:active{opacity:.7}
svg{flex:none;width:64px;height:64px;fill:none;stroke:currentColor;stroke-width:3;stroke-linecap:round;stroke-linejoin:round}`;

const FISH_PATH = 'M5 32c9-17 30-17 42 0-12 17-33 17-42 0zm42 0 12-11v22zM16 29v1m8-7q5 9 0 18';
const PHONE_PATH =
  'M20 4h24q4 0 4 4v48q0 4-4 4H20q-4 0-4-4V8q0-4 4-4zm8 49h8M21 29q8-10 16 0-8 10-16 0zm16 0 6-5v10z';
const GLOBE_PATH = 'M32 6a26 26 0 1 0 0 52 26 26 0 0 0 0-52zm0 0q-22 26 0 52 22-26 0-52zM6 32h52';

interface JoinPage {
  /** As it came in the URL. */
  code: string;
  kind: 'card' | 'mail';
  language: Language;
  publicUrl: string;
}

export function renderJoinPage({ code: rawCode, kind, language, publicUrl }: JoinPage): string {
  const strings = JOIN_STRINGS[language];
  const code = normaliseCode(rawCode).length === CODE_LENGTH ? formatCode(rawCode) : '';
  const phoneQuery = new URLSearchParams({
    code,
    server: publicUrl,
    kind,
    lang: language,
  }).toString();
  const browserQuery = new URLSearchParams({ code, kind, lang: language }).toString();
  return `<!doctype html>
<html lang="${language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<meta name="robots" content="noindex">
<link rel="icon" href="data:,">
<title>${escapeHtml(strings.title)}</title>
<style>${STYLES}</style>
<header>${renderPicture(FISH_PATH)}<h1>${escapeHtml(strings.title)}</h1></header>
<main>
<a class="main" href="ssfcatch://redeem?${escapeHtml(phoneQuery)}">${renderPicture(PHONE_PATH)}${escapeHtml(strings.phoneApp)}</a>
<a href="/app/redeem?${escapeHtml(browserQuery)}">${renderPicture(GLOBE_PATH)}${escapeHtml(strings.browserApp)}</a>
<p>${code ? `${escapeHtml(strings.code)}<b>${code}</b>` : escapeHtml(strings.brokenLink)}</p>
</main>
</html>`;
}

function renderPicture(path: string): string {
  return `<svg viewBox="0 0 64 64" aria-hidden="true"><path d="${path}"/></svg>`;
}
