import { palette, type Palette } from '@turnout/shared';
import { escapeHtml } from './html';

const variables = (colors: Palette): string =>
  Object.entries(colors)
    .map(([name, value]) => `--${name}:${value}`)
    .join(';');

const STYLE = `
:root{color-scheme:light dark;${variables(palette.light)}}
@media (prefers-color-scheme:dark){:root{${variables(palette.dark)}}}
*{box-sizing:border-box}
body{margin:0;background:var(--page);color:var(--text);font:16px/1.5 system-ui,sans-serif}
main{max-width:480px;margin:0 auto;padding:40px 20px;overflow-wrap:anywhere}
h1,h2,p{margin:0}
h1{font-size:28px;line-height:1.2}
h2{font-size:20px}
section,form{display:grid;gap:10px;margin-top:24px}
section{gap:4px;padding:16px;border-radius:16px;background:var(--card)}
.muted{color:var(--muted)}
.problem{margin-top:12px;padding:12px;border-radius:12px;background:var(--negativeTint);color:var(--negative)}
.mark{display:grid;place-items:center;width:26px;height:26px;border-radius:50%;color:var(--onSolid);font-weight:700}
main>.mark{width:48px;height:48px;margin-bottom:16px;font-size:26px}
.answers{display:grid;grid-template-columns:repeat(3,1fr);gap:10px}
button,textarea{width:100%;padding:14px;border:0;border-radius:14px;background:var(--card);color:inherit;font:inherit}
textarea{border:1px solid var(--hairline);resize:vertical}
button{font-weight:600;cursor:pointer}
button:active{opacity:.7}
.answers button{display:grid;gap:6px;justify-items:center;padding:14px 4px}
button[aria-pressed=true]{background:var(--text);color:var(--page)}
.large{min-height:64px;color:var(--onSolid);font-size:20px}
a{padding:12px;color:var(--positive);font-weight:600;text-align:center}`;

/** `content` is HTML. */
export const framePage = (title: string, content: string): string => `<!doctype html>
<html lang="en">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width,initial-scale=1">
<meta name="robots" content="noindex"><title>${escapeHtml(title)} · Turnout</title><style>${STYLE}</style></head>
<body><main>${content}</main></body>
</html>`;
