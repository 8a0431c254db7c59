export interface AppOrigins {
  publicUrl: string;
  socialIssuer: string | null;
}

function connectSources({ publicUrl, socialIssuer }: AppOrigins): string[] {
  // Older Safari does not count a page's own socket as 'self'.
  const sources = ["'self'", new URL(publicUrl).origin.replace(/^http/, 'ws')];
  // A provider may keep its token endpoint on any origin, and names it only at run time.
  return socialIssuer ? [...sources, new URL(socialIssuer).origin, 'https:'] : sources;
}

export function contentSecurityPolicy(origins: AppOrigins): string {
  return [
    "default-src 'self'",
    `connect-src ${connectSources(origins).join(' ')}`,
    // React Native for Web writes its styles into the page.
    "style-src 'self' 'unsafe-inline'",
    "img-src 'self' data: blob:",
    "object-src 'none'",
    "base-uri 'none'",
    "form-action 'self'",
    "frame-ancestors 'none'",
  ].join('; ');
}
