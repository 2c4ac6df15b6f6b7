import { escape } from 'es-toolkit';

import { formatLevel } from '@/domain/content/level';
import type { ShareProfile } from '@/domain/sharing/share-profile';
import { formatNumber } from '@/domain/text/format';

import { PAGE_STYLES } from './page-styles';

const HILLS = `<svg class="hills" viewBox="0 0 400 220" preserveAspectRatio="none" aria-hidden="true">
<path d="M0 130c38-4 54-46 90-46s48 36 84 36S252 8 294 8s62 70 106 76V220H0Z"/>
<path d="M0 166c48 0 66-28 110-28s70 24 116 24 70-48 108-48 44 18 66 22V220H0Z"/></svg>`;

export function renderProfilePage({ displayName, level, streak, xp }: ShareProfile, imageUrl: string): string {
  const levelText = formatLevel(level);
  const xpText = `${formatNumber(xp)} XP`;
  const title = `${displayName} is studying ${levelText}`;
  const description = `${formatNumber(streak)}-day streak and ${xpText} on Dengke.`;
  const previewTags = `<meta name="description" content="${description}">
<meta property="og:type" content="profile">
<meta property="og:site_name" content="Dengke">
<meta property="og:title" content="${escape(title)}">
<meta property="og:description" content="${description}">
<meta property="og:image" content="${escape(imageUrl)}">
<meta name="twitter:card" content="summary">`;
  const cardContent = `<h1><bdi>${escape(displayName)}</bdi></h1>
<p class="streak"><strong>${formatNumber(streak)}</strong> day streak</p>
<p class="totals"><span>${levelText}</span> <span>${xpText}</span></p>`;
  return renderDocument(title, cardContent, previewTags);
}

export function renderMissingPage(): string {
  return renderNotice(
    'This profile isn’t here',
    'The link may be turned off or mistyped. Ask your friend for a new one.',
  );
}

export function renderUnavailablePage(): string {
  return renderNotice('This profile didn’t load', 'Something went wrong on our side. Try again in a minute.');
}

function renderNotice(title: string, message: string): string {
  return renderDocument(title, `<h1>${title}</h1><p class="notice">${message}</p>`);
}

/** `title` is text; `cardContent` and `headTags` are HTML. */
function renderDocument(title: string, cardContent: string, headTags = ''): string {
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escape(title)} · Dengke</title>
${headTags}
<style>${PAGE_STYLES}</style>
</head>
<body>
<main>
<article>
${HILLS}
<p class="brand"><span class="seal" lang="zh-Hans" aria-hidden="true">登</span>Dengke</p>
${cardContent}
</article>
<footer>Dengke is a study app for the HSK Chinese exam: daily words, exam drills and timed mocks.</footer>
</main>
</body>
</html>`;
}
