import { WebView } from 'react-native-webview';
import type { PaymentViewProps } from '../utils/device';

/** The gateway's page, with no script of ours in it and no cookies kept. */
export function PaymentView({
  url,
  title,
  mayOpen,
  onOpened,
  onFailure,
}: PaymentViewProps) {
  return (
    <WebView
      source={{ uri: url }}
      accessibilityLabel={title}
      incognito
      cacheEnabled={false}
      saveFormDataDisabled
      startInLoadingState
      onShouldStartLoadWithRequest={request => mayOpen(request.url)}
      onNavigationStateChange={page => onOpened(page.url)}
      onError={onFailure}
      onRenderProcessGone={onFailure}
      onContentProcessDidTerminate={onFailure}
    />
  );
}
