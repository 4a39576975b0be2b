/** The PDF library is large, so it is evaluated on first use and never at start-up. */
export const pdfTools = () => ({
  ...require('./documents'),
  ...require('./printout'),
  ...require('./assemble'),
});
