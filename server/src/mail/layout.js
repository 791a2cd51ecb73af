import escapeHtml from 'escape-html';

/**
 * The content of an email or a web page. Every string is plain text.
 *
 * @typedef {object} Content
 * @property {string} heading
 * @property {string[]} paragraphs
 * @property {string} [code] A sign-in code, set large.
 * @property {{ label: string, value: string }[]} [details]
 * @property {{ dateParts: string[], title: string, lines: string[] }} [jobCard] `dateParts` are the
 * weekday, day and month.
 * @property {{ label: string, url: string, method?: 'post' }} [action]
 * @property {{ label: string, url: string }} [footerLink]
 */

const TAGLINE = 'Fantail · Vetted relief teachers, right across Aotearoa';
const FONT = 'font-family:Figtree,-apple-system,Segoe UI,Roboto,Helvetica,Arial,sans-serif';
const MUTED = 'class="muted" style="color:#566575;font-size:14px;line-height:20px"';
const BUTTON = `class="accent" style="display:block;box-sizing:border-box;width:100%;margin-top:20px;padding:15px 0;border:0;border-radius:12px;background:#1769AA;color:#FFFFFF;font-size:16px;line-height:22px;font-weight:700;text-align:center;text-decoration:none;${FONT}"`;

// Mail clients that drop this block keep the inline light colours.
const DARK_STYLES = `@media (prefers-color-scheme:dark){
body,.inset{background:#0F161E!important}
.card{background:#1A242F!important;color:#EEF3F8!important}
.muted{color:#A3B1BF!important}
.accent{background:#7DBDF2!important;color:#0F161E!important}
.code{background:#17334B!important;color:#7DBDF2!important}
}`;

const escapeText = (text) => escapeHtml(text).replaceAll('\n', '<br>');

const renderParagraph = (text) => `<p style="margin:12px 0 0">${escapeText(text)}</p>`;

const renderCode = (code) =>
  `<p class="code" style="margin:16px 0;padding:20px 0;border-radius:12px;background:#E5F1FB;color:#1769AA;font-size:36px;line-height:40px;font-weight:800;letter-spacing:8px;text-align:center">${escapeText(code)}</p>`;

const renderDetail = ({ label, value }) =>
  `<p style="margin:16px 0 0"><span ${MUTED}>${escapeText(label)}</span><br><b>${escapeText(value)}</b></p>`;

function renderJobCard({ dateParts, title, lines }) {
  const [weekday, day, month] = dateParts.map(escapeText);
  return `<table role="presentation" class="inset" width="100%" cellpadding="0" cellspacing="0" style="margin-top:20px;border-radius:16px;background:#F4F6F9"><tr>
<td width="56" valign="top" style="padding:12px"><div class="accent" style="width:56px;padding:6px 0;border-radius:12px;background:#1769AA;color:#FFFFFF;font-size:12px;line-height:15px;font-weight:700;text-align:center">${weekday}<br><span style="font-size:22px;line-height:24px;font-weight:800">${day}</span><br>${month}</div></td>
<td style="padding:12px 12px 12px 0"><b>${escapeText(title)}</b><div ${MUTED}>${escapeText(lines.join('\n'))}</div></td>
</tr></table>`;
}

const renderAction = ({ label, url, method }) =>
  method === 'post'
    ? `<form method="post" action="${escapeHtml(url)}"><button ${BUTTON}>${escapeText(label)}</button></form>`
    : `<a href="${escapeHtml(url)}" ${BUTTON}>${escapeText(label)}</a>`;

const renderFooterLink = ({ label, url }) =>
  `<br><a href="${escapeHtml(url)}" class="muted" style="color:#566575">${escapeText(label)}</a>`;

/**
 * @param {Content} content
 * @param {string} publicUrl The address of this server, which serves the brand mark.
 */
export const renderHtml = (
  { heading, paragraphs, code, details = [], jobCard, action, footerLink },
  publicUrl,
) => `<!doctype html>
<html lang="en-NZ">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>${escapeHtml(heading)}</title>
<style>${DARK_STYLES}</style>
</head>
<body style="margin:0;padding:16px;background:#F4F6F9">
<div role="main" style="max-width:520px;margin:0 auto;color:#1B2B3A;font-size:16px;line-height:22px;overflow-wrap:anywhere;${FONT}">
<div style="padding:20px;border-radius:16px 16px 0 0;background-color:#1769AA;background-image:linear-gradient(135deg,#1769AA,#0E3F6B);color:#FFFFFF;font-size:24px;line-height:32px;font-weight:800"><img src="${escapeHtml(publicUrl)}/assets/mark.png" alt="" width="48" height="32" style="margin-right:10px;vertical-align:top">Fantail</div>
<div class="card" style="padding:24px 20px;border-radius:0 0 16px 16px;background:#FFFFFF">
<h1 style="margin:0;font-size:24px;line-height:30px">${escapeText(heading)}</h1>
${code ? renderCode(code) : ''}
${paragraphs.map(renderParagraph).join('\n')}
${details.map(renderDetail).join('\n')}
${jobCard ? renderJobCard(jobCard) : ''}
${action ? renderAction(action) : ''}
</div>
<p class="muted" style="color:#566575;font-size:13px;text-align:center">${TAGLINE}${footerLink ? renderFooterLink(footerLink) : ''}</p>
</div>
</body>
</html>`;

const formatLink = (link) => link && `${link.label}: ${link.url}`;

/** @param {Content} content */
export const renderText = ({
  heading,
  paragraphs,
  code,
  details = [],
  jobCard,
  action,
  footerLink,
}) =>
  [
    heading,
    code,
    ...paragraphs,
    details.map(({ label, value }) => `${label}: ${value}`).join('\n'),
    jobCard && [jobCard.title, ...jobCard.lines].join('\n'),
    formatLink(action),
    TAGLINE,
    formatLink(footerLink),
  ]
    .filter(Boolean)
    .join('\n\n');
