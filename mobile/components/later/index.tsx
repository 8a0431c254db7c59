/** No alert opens on these, so a browser fetches them later. Import them from here alone. */
export * from './editing';
export * from './managing';
