// react-native-webview, with the real page loaded in the run's shared Chromium.
import { connect } from 'node:net';
import { createInterface } from 'node:readline';
import { Component } from 'react';
import { Linking, Platform } from 'react-native';

/** The mounted WebViews, oldest first. A test may `kill` one, `hang` it or `navigate` it. */
export const webViews = [];

export class WebView extends Component {
  componentDidMount() {
    webViews.push(this);
    const { source, allowFileAccess, onError } = this.props;
    // iOS asks before the first load as well, and Android refuses files unless they are allowed.
    if (!(Platform.OS === 'ios' ? this.navigate(source.uri) : allowFileAccess)) {
      onError({ nativeEvent: { description: 'net::ERR_ACCESS_DENIED' } });
      return;
    }
    this.socket = connect({
      port: Number(process.env.SHARED_CHROMIUM_PORT),
      host: '127.0.0.1',
      noDelay: true,
    });
    this.socket.unref().write(`${Platform.OS}\n`);
    this.socket.on('close', () => this.socket && this.kill());
    createInterface({ input: this.socket })
      .on('error', () => {})
      .on('line', (data) => this.socket && this.props.onMessage({ nativeEvent: { data } }));
  }

  componentWillUnmount() {
    webViews.splice(webViews.indexOf(this), 1);
    this.hang();
  }

  postMessage(data) {
    if (typeof data !== 'string') throw new TypeError('A WebView carries only strings');
    this.socket?.write(`${data}\n`);
  }

  /** The page stops answering, and nothing says so. */
  hang() {
    this.socket?.destroy();
    this.socket = null;
  }

  /** The system ends the page's process. Each platform reports that through its own property. */
  kill() {
    this.hang();
    const { onContentProcessDidTerminate, onRenderProcessGone } = this.props;
    (Platform.OS === 'ios' ? onContentProcessDidTerminate : onRenderProcessGone)?.({ nativeEvent: {} });
  }

  /** Whether the page may go to an address. One that is not on the list is handed to the browser. */
  navigate(url) {
    const { originWhitelist = ['http://*', 'https://*'], onShouldStartLoadWithRequest } = this.props;
    if (originWhitelist.some((origin) => url.startsWith(origin.replace('*', ''))))
      return onShouldStartLoadWithRequest?.({ url }) ?? true;
    Linking.openURL(url);
    return false;
  }

  render = () => null;
}
