import crawlers from 'crawler-user-agents';
import browsers from 'top-user-agents';
import { expect, test } from 'vitest';
import { isPersonLooking } from './robots';

const counts = (agent) => isPersonLooking({ method: 'GET', headers: { 'user-agent': agent } });

const IPHONE =
  'Mozilla/5.0 (iPhone; CPU iPhone OS 18_5 like Mac OS X) AppleWebKit/605.1.15 (KHTML, like Gecko) Mobile/15E148';
const android = (model) =>
  `Mozilla/5.0 (Linux; Android 14; ${model}; wv) AppleWebKit/537.36 (KHTML, like Gecko) Version/4.0 Chrome/138.0.0.0 Mobile Safari/537.36`;

test('at least 85% of a public list of robots count nothing', () => {
  const agents = crawlers.flatMap(({ instances }) => instances);
  expect(agents.length).toBeGreaterThan(2000);
  expect(agents.filter(counts).length / agents.length).toBeLessThan(0.15);
});

test('the link previewers of messengers count nothing', () => {
  const previewers = [
    'Mattermost-Bot/9.0',
    'Viber',
    'GroupMeBot/1.0',
    'WhatsApp/2.23.20.0 A',
    'facebookexternalhit/1.1',
    'meta-externalfetcher/1.1',
    'Slack-ImgProxy (+https://api.slack.com/robots)',
    'Mozilla/5.0 (Windows NT 6.1; WOW64) SkypeUriPreview Preview/0.5',
    'Mozilla/5.0 (compatible; Bluesky Cardyb/1.1; +mailto:support@bsky.app)',
    'GoogleMessages/20.2 facebookexternalhit/1.1 Facebot Twitterbot/1.0',
    'http.rb/5.1.1 (Mastodon/4.2.0; +https://mastodon.example/)',
  ];
  expect(previewers.filter(counts)).toEqual([]);
});

test('browsers, those inside other apps, scanner apps and plain clients all count', () => {
  const people = [
    ...browsers,
    ...[
      'Snapchat/12.90 (like Safari/8618.2.12.10.9, panda)',
      'MicroMessenger/8.0.49(0x18003137) NetType/WIFI Language/zh_CN',
      'Safari Line/14.9.0',
      'KAKAOTALK 10.8.0',
      'GSA/320.0.639621854 Safari/604.1',
      'NAVER(inapp; search; 2000; 12.5.5; 15PRO)',
      'Ddg/18.5 Safari/604.1',
    ].map((app) => `${IPHONE} ${app}`),
    ...[
      '[FBAN/FB4A;FBAV/470.0.0.61.82;FBMF/Google;FBBD/google;FBDV/Pixel 8;FBSV/14;]',
      'Instagram 335.0 Android (34/14; 420dpi; 1080x2400; Google/google; Pixel 8; en_US; 608720134)',
      'Telegram-Android/11.0.0 (Google Pixel 8; Android 14; SDK 34; HIGH)',
      'Viber/22.9.0',
      'Zalo android/12100690 ZaloTheme/light ZaloLanguage/vi',
      'DuckDuckGo/5',
      'YaBrowser/24.4.1 YaSearchBrowser/24.41',
    ].map((app) => `${android('Pixel 8')} ${app}`),
    android('CUBOT X30'),
    'QR Scanner/3.1',
    'QRbot/2.9 CFNetwork/1498.700.2 Darwin/23.6.0',
    'Scanner/8.1 CFNetwork/1498.700.2 Darwin/23.6.0',
    'Barcode Capture/2',
    'ZXing (Android)',
    'Dalvik/2.1.0 (Linux; U; Android 14; Pixel 8 Build/AP2A)',
    'Dart/3.4 (dart:io)',
    'okhttp/5.0.0',
    'curl/7.88.1',
    undefined,
  ];
  expect(people.filter((agent) => !counts(agent))).toEqual([]);
});
