// The library warns of everything that would not do in production, and has no setting to stop it.
for (const level of ['warn', 'info'] as const) {
  const print = console[level];
  console[level] = (...args) => {
    if (!/oidc-provider (WARNING|NOTICE)/.test(String(args[0]))) print(...args);
  };
}

export const { Provider } = await import('oidc-provider');
