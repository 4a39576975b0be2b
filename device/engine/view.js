import { Asset } from 'expo-asset';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { asText, textReceiver } from './textChannel';

// Android may build new screens before it takes down the old, so there can be two hosts. The first shows the page.
let hosts = [];
let wanted = null;
let lastId = 0;

const show = () => hosts[0]?.(wanted);

/** Loads the engine's page in the mounted `EngineHost`, or in the next one to be mounted. */
export function connect({ onMessage, onDeath }) {
  const page = { id: (lastId += 1), view: { current: null }, receive: textReceiver(onMessage), onDeath };
  let isStopped = false;
  Asset.fromModule(require('../../engine/generated/engine.html'))
    .downloadAsync()
    .then(({ localUri }) => {
      if (isStopped) return;
      wanted = { ...page, uri: localUri };
      show();
    }, onDeath);
  return {
    post: (message) => page.view.current?.postMessage(asText(message)),
    stop() {
      isStopped = true;
      wanted = null;
      show();
    },
  };
}

function EnginePage({ uri, view, receive, onDeath }) {
  const { WebView } = require('react-native-webview');
  useEffect(() => () => onDeath('its screen was closed'), [onDeath]);
  return (
    <WebView
      ref={view}
      source={{ uri }}
      allowFileAccess
      // An address outside this list would be opened in the browser, so every address is let through to be refused.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) =>
        url.startsWith('file:') && url.endsWith(uri.slice(uri.lastIndexOf('/')))
      }
      setSupportMultipleWindows={false}
      domStorageEnabled={false}
      onMessage={({ nativeEvent }) => receive(nativeEvent.data)}
      onError={({ nativeEvent }) => onDeath(nativeEvent.description)}
      onRenderProcessGone={() => onDeath('the system ended it')}
      onContentProcessDidTerminate={() => onDeath('the system ended it')}
    />
  );
}

/** Holds the hidden WebView. It draws nothing until the engine is first used. */
export function EngineHost() {
  const [page, setPage] = useState(null);
  useEffect(() => {
    hosts.push(setPage);
    show();
    return () => {
      hosts = hosts.filter((host) => host !== setPage);
    };
  }, []);
  return (
    page && (
      <View style={styles.hidden} aria-hidden>
        <EnginePage key={page.id} {...page} />
      </View>
    )
  );
}

// iOS suspends a WebView that has no size or no window.
const styles = StyleSheet.create({
  hidden: { position: 'absolute', width: 1, height: 1, opacity: 0, pointerEvents: 'none' },
});
