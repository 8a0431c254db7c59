/** metro.config.js writes this module, with an SVG path for each icon that the source names. */
declare module 'used-icons' {
  const outlines: Record<string, string>;
  export default outlines;
}
