import { getMatchTitle, MATCH_STATUS_LABELS, type MatchSummary, SPORT_LABELS } from '@nearpost/domain';

import { formatMatchStart } from './formatting';

const STYLESHEET = `
  html { background: #0e1512 repeating-linear-gradient(-45deg, #f0b42912 0 2px, transparent 2px 20px); }
  body { box-sizing: border-box; display: flex; flex-direction: column; max-width: 440px; min-height: 100dvh;
         margin: auto; padding: 28px 20px; color: #fff; font: 16px/1.5 system-ui, sans-serif;
         overflow-wrap: anywhere; }
  header { display: flex; align-items: center; gap: 10px; font-size: 21px; font-weight: 800; }
  main { margin: auto 0; padding: 32px 0; }
  h1 { margin: 8px 0 12px; font-size: 32px; font-weight: 800; line-height: 1.2; }
  p { margin: 0; color: #a3b0aa; }
  .label { color: #f0b429; font-size: 12px; font-weight: 600; letter-spacing: 2px; text-transform: uppercase; }
  a { padding: 16px; border-radius: 13px; background: #4fd1a0; color: #06251a; font-weight: 700;
      text-align: center; text-decoration: none; }
  small { margin-top: 12px; color: #a3b0aa; text-align: center; }`;

const LOGO = `
  <svg aria-hidden="true" width="27" height="27" viewBox="0 0 32 32">
    <path d="M3 29V3h26" fill="none" stroke="#fff" stroke-width="4" stroke-linecap="round" stroke-linejoin="round"/>
    <circle cx="16.5" cy="16.5" r="6.8" fill="#f0b429"/>
  </svg>`;

type PageContent = { label: string; title: string; details: string[]; deepLink: string };

const NOT_FOUND_CONTENT: PageContent = {
  label: 'Match',
  title: 'No longer available',
  details: ['It has been removed, or the link is incomplete.'],
  deepLink: 'nearpost://',
};

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function getPageContent(match: MatchSummary): PageContent {
  const { stadium } = match;
  return {
    label: `${SPORT_LABELS[match.sport]} · ${MATCH_STATUS_LABELS[match.status]}`,
    title: getMatchTitle(match),
    details: [
      `${formatMatchStart(match)} · ${match.durationMin} min`,
      match.type === 'team' ? `${stadium.name}, ${stadium.address}` : stadium.address,
    ],
    deepLink: `nearpost://matches/${match.id}`,
  };
}

/**
 * Renders the public page behind a shared link, because messaging apps linkify only http(s) URLs.
 * It shows only fields of `MatchSummary`, which guests can already read.
 */
export function renderSharePage(match: MatchSummary | null): string {
  const { label, title, details, deepLink } = match ? getPageContent(match) : NOT_FOUND_CONTENT;
  return `<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8">
        <meta name="viewport" content="width=device-width, initial-scale=1">
        <meta name="robots" content="noindex">
        <meta property="og:site_name" content="Nearpost">
        <meta property="og:title" content="${escapeHtml(title)}">
        <meta property="og:description" content="${escapeHtml(details.join(' · '))}">
        <title>${escapeHtml(title)} · Nearpost</title>
        <style>${STYLESHEET}</style>
      </head>
      <body>
        <header>${LOGO}Nearpost</header>
        <main>
          <p class="label">${escapeHtml(label)}</p>
          <h1>${escapeHtml(title)}</h1>
          ${details.map((detail) => `<p>${escapeHtml(detail)}</p>`).join('')}
        </main>
        <a href="${escapeHtml(deepLink)}">Open in Nearpost</a>
        <small>You need the Nearpost app on your phone.</small>
      </body>
    </html>`;
}
