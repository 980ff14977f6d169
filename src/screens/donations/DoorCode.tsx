import type { Donation } from '@himma/contract';
import { StyleSheet } from 'react-native';
import { Card, Label } from '../../components';
import { useLocale } from '../../i18n';
import { colors } from '../../theme';

/** The code by which a donor knows the real collector. */
export function DoorCode({
  gift,
  reader,
}: {
  gift: Donation;
  reader: 'donor' | 'collector';
}) {
  const { t } = useLocale();
  return (
    !!gift.door_code && (
      <Card tone="brand">
        <Label variant="label" center>
          {t(`door.${reader}Title`, { name: gift.assignee?.name ?? '' })}
        </Label>
        <Label
          variant="title"
          color={colors.brand}
          reads="ltr"
          center
          style={styles.code}
        >
          {gift.door_code}
        </Label>
        <Label color={colors.body} center>
          {t(`door.${reader}Hint`)}
        </Label>
      </Card>
    )
  );
}

const styles = StyleSheet.create({ code: { letterSpacing: 8 } });
