/** Keeps the app's own files, so that it starts with no network. It answers no other request. */
import { createHandlerBoundToURL, precacheAndRoute } from 'workbox-precaching';
import type { PrecacheEntry } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';

/** The build fills this in. A file that names languages is kept only for those who read one. */
declare const FILES: (PrecacheEntry & { languages?: string[] })[];
declare const self: Window & { skipWaiting(): void; clients: { claim(): void } };

const language = new URLSearchParams(location.search).get('language') ?? 'en';

precacheAndRoute(FILES.filter(({ languages }) => languages?.includes(language) ?? true));
registerRoute(
  new NavigationRoute(createHandlerBoundToURL('/app/index.html'), {
    allowlist: [/^\/app(?:\/[^.?]*)?(?:\?|$)/],
  }),
);

// An open page already holds the code that it needs, so a release need not wait for it to close.
self.skipWaiting();
self.addEventListener('activate', () => self.clients.claim());
