import { PAYMENT_RETURN_PATH } from '@himma/contract';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useReference } from '../../api/reference';
import {
  EmptyState,
  Glyph,
  InnerFrame,
  Label,
  Row,
  Scroller,
} from '../../components';
import { Lock, LockOpen, WifiOff } from '../../components/icons';
import { useLocale } from '../../i18n';
import { colors, space } from '../../theme';
import { useDevice } from '../../utils/device';
import { useBackPress } from '../../utils/useBackPress';

// What stands before an @ is a login, which a false page could dress as a bank's name.
const hostOf = (url: string) =>
  /^\w+:\/\/(?:[^/?#\\]*@)?([^/?#\\]*)/.exec(url)?.[1] ?? '';

/** The gateway's own page. However it ends, only the server says whether it was paid. */
export function PaymentPage({ url, onEnd }: { url: string; onEnd(): void }) {
  const { t } = useLocale();
  const { PaymentView } = useDevice();
  const { publicUrl } = useReference();
  const [showing, setShowing] = useState(url);
  const [failed, setFailed] = useState(false);
  useBackPress(onEnd);

  function mayOpen(next: string) {
    const returns = next.startsWith(publicUrl + PAYMENT_RETURN_PATH);
    if (returns) {
      onEnd();
    }
    return !returns;
  }

  return (
    <InnerFrame title={t('payment.title')} onBack={onEnd}>
      <Row style={styles.host}>
        <Glyph
          icon={showing.startsWith('https:') ? Lock : LockOpen}
          color={colors.body}
          size={14}
        />
        <Label variant="tag" color={colors.body} reads="ltr">
          {hostOf(showing)}
        </Label>
      </Row>
      {failed ? (
        <Scroller>
          <EmptyState
            icon={WifiOff}
            tone="warning"
            title={t('payment.notLoaded')}
            hint={t('payment.notLoadedHint')}
            action={{ title: t('payment.check'), onPress: onEnd }}
          />
        </Scroller>
      ) : (
        // Android does not ask before a form's POST, so a return by POST is caught once it has opened.
        <PaymentView
          url={url}
          title={t('payment.title')}
          mayOpen={mayOpen}
          onOpened={opened => mayOpen(opened) && setShowing(opened)}
          onFailure={() => setFailed(true)}
        />
      )}
    </InnerFrame>
  );
}

const styles = StyleSheet.create({
  host: {
    justifyContent: 'center',
    padding: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.white,
  },
});
