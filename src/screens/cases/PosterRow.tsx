import type { PosterBadge } from '@himma/contract';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import {
  Avatar,
  Card,
  Chevron,
  Column,
  Glyph,
  Label,
  Row,
} from '../../components';
import { BadgeCheck } from '../../components/icons';
import { useLocale } from '../../i18n';
import { colors, useCramped } from '../../theme';

export function PosterName({ poster }: { poster: PosterBadge }) {
  const { t } = useLocale();
  return (
    <Row gap="xs">
      <Label variant="label" color={colors.body} reads="own">
        {poster.name ?? t('common.deletedAccount')}
      </Label>
      {poster.verified && (
        <View accessible role="img" aria-label={t('status.verified')}>
          <Glyph icon={BadgeCheck} color={colors.brand} size={16} />
        </View>
      )}
    </Row>
  );
}

/** A poster's card. It opens their page, unless told to do something else. */
export function PosterRow({
  poster,
  onPress,
}: {
  poster: PosterBadge;
  onPress?(): void;
}) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const cramped = useCramped();
  return (
    <Card
      onPress={
        onPress ?? (() => navigation.navigate('Poster', { id: poster.id }))
      }
    >
      <Row gap="md">
        {!cramped && <Avatar name={poster.name ?? ''} size={48} />}
        <Column gap="none" grow align="flex-start">
          <PosterName poster={poster} />
          <Label variant="caption" muted>
            {t(`posterKind.${poster.kind}`)}
          </Label>
        </Column>
        <Chevron />
      </Row>
    </Card>
  );
}
