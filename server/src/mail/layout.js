import escapeHtml from 'escape-html';

/**
 * The content of an email or a web page. Every string is plain text.
 *
 * @typedef {object} Content
 * @property {string} heading
 * @property {string[]} paragraphs
 * @property {string} [code] A sign-in code, set large.
 * @property {{ label: string, value: string }[]} [details]
 * @property {{ label: string, url: string, method?: 'post' }} [action]
 * @property {{ label: string, url: string }} [footerLink]
 */

const TAGLINE = 'Fantail · Vetted relief teachers, right across Aotearoa';
const FONT = 'font-family:Figtree,-apple-system,Segoe UI,Roboto,Helvetica,Arial,sans-serif';
const BUTTON_STYLE = `display:inline-block;margin-top:8px;padding:15px 28px;border:0;border-radius:12px;background:#1769AA;color:#FFFFFF;font-size:16px;font-weight:700;text-decoration:none;${FONT}`;

const escapeText = (text) => escapeHtml(text).replaceAll('\n', '<br>');

const renderParagraph = (text) => `<p style="margin:0 0 16px">${escapeText(text)}</p>`;

const renderCode = (code) =>
  `<p style="margin:0 0 16px;padding:20px;border-radius:12px;background:#E5F1FB;color:#1769AA;font-size:36px;line-height:40px;font-weight:800;letter-spacing:8px;text-align:center">${escapeText(code)}</p>`;

const renderDetail = ({ label, value }) =>
  `<p style="margin:0;padding:12px 0;border-top:1px solid #E3E8EE"><span style="color:#566575;font-size:14px">${escapeText(label)}</span><br><b>${escapeText(value)}</b></p>`;

const renderAction = ({ label, url, method }) =>
  method === 'post'
    ? `<form method="post" action="${escapeHtml(url)}"><button style="${BUTTON_STYLE}">${escapeText(label)}</button></form>`
    : `<a href="${escapeHtml(url)}" style="${BUTTON_STYLE}">${escapeText(label)}</a>`;

const renderFooterLink = ({ label, url }) =>
  `<br><a href="${escapeHtml(url)}" style="color:#566575">${escapeText(label)}</a>`;

/** @param {Content} content */
export const renderHtml = ({
  heading,
  paragraphs,
  code,
  details = [],
  action,
  footerLink,
}) => `<!doctype html>
<html lang="en-NZ">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<title>${escapeHtml(heading)}</title>
</head>
<body style="margin:0;padding:16px;background:#F4F6F9">
<div role="main" style="max-width:520px;margin:0 auto;color:#1B2B3A;font-size:16px;line-height:22px;overflow-wrap:anywhere;${FONT}">
<div style="padding:20px 24px;border-radius:16px 16px 0 0;background:#1769AA;color:#FFFFFF;font-size:24px;line-height:28px;font-weight:800">Fantail<span aria-hidden="true" style="color:#F9B233"> &#9679;</span></div>
<div style="padding:24px;border-radius:0 0 16px 16px;background:#FFFFFF">
<h1 style="margin:0 0 12px;font-size:24px;line-height:30px">${escapeText(heading)}</h1>
${code ? renderCode(code) : ''}
${paragraphs.map(renderParagraph).join('\n')}
${details.map(renderDetail).join('\n')}
${action ? renderAction(action) : ''}
</div>
<p style="color:#566575;font-size:13px;text-align:center">${TAGLINE}${footerLink ? renderFooterLink(footerLink) : ''}</p>
</div>
</body>
</html>`;

const formatLink = (link) => link && `${link.label}: ${link.url}`;

/** @param {Content} content */
export const renderText = ({ heading, paragraphs, code, details = [], action, footerLink }) =>
  [
    heading,
    code,
    ...paragraphs,
    details.map(({ label, value }) => `${label}: ${value}`).join('\n'),
    formatLink(action),
    TAGLINE,
    formatLink(footerLink),
  ]
    .filter(Boolean)
    .join('\n\n');
