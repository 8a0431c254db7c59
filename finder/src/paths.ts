export const tagPath = (code: string): string => `/t/${code}`;
/** The tag's page for a finder who is already here, which counts no scan. */
export const backPath = (code: string): string => `/t/${code}?back`;
export const chatPath = (code: string): string => `/t/${code}/chat`;

/** The two links of a reply's email. */
export const replyPath = (code: string, key: string): string => `/t/${code}/reply/${key}`;
export const stopPath = (code: string, key: string): string => `/t/${code}/stop/${key}`;
