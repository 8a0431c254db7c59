import type { IncomingMessage } from 'node:http';

// Named one by one: a general bot list also flags QR scanner apps and their browsers.
const PREVIEWERS_AND_CRAWLERS = new RegExp(
  [
    '^WhatsApp',
    'facebookexternalhit|Facebot|meta-externalagent|meta-externalfetcher',
    'Twitterbot|TelegramBot|Slackbot|Slack-ImgProxy|Discordbot|LinkedInBot|redditbot',
    'SkypeUriPreview|MicrosoftPreview|BingPreview|Pinterestbot|Snap URL Preview|Iframely|Embedly',
    'kakaotalk-scrap|line-poker|vkShare|Mastodon/|Bluesky Cardyb|GoogleMessages|Google-PageRenderer',
    'Googlebot|GoogleOther|Google-InspectionTool|AdsBot-Google|bingbot|Applebot|DuckDuckBot',
    'YandexBot|Baiduspider|Yahoo! Slurp|Sogou web spider|Yeti/|PetalBot|Bytespider|Amazonbot',
    'AhrefsBot|SemrushBot|CCBot|GPTBot|OAI-SearchBot|PerplexityBot',
  ].join('|'),
  'i',
);

/** False for loads that no person is looking at. */
export function isPersonLooking({ method, headers }: IncomingMessage): boolean {
  const purpose =
    headers['sec-purpose'] ?? headers.purpose ?? headers['x-purpose'] ?? headers['x-moz'];
  return (
    method === 'GET' &&
    !(purpose && /prefetch|preview/i.test(String(purpose))) &&
    !PREVIEWERS_AND_CRAWLERS.test(headers['user-agent'] ?? '')
  );
}
