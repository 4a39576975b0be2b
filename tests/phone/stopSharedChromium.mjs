export default () => globalThis.stopSharedChromium();
