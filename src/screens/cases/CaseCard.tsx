import type { CaseSummary, ManagedCase } from '@himma/contract';
import { useNavigation } from '@react-navigation/native';
import { Image, StyleSheet } from 'react-native';
import { apiUrl } from '../../api/client';
import { useReference } from '../../api/reference';
import {
  Badge,
  Card,
  Column,
  Figure,
  Figures,
  Label,
  Notice,
  ProgressBar,
  Row,
  StatusBadge,
} from '../../components';
import { MapPin } from '../../components/icons';
import { useLocale } from '../../i18n';
import { colors, space } from '../../theme';
import { categoryIcon } from './categoryIcons';
import { PosterName } from './PosterRow';

interface Props {
  item: CaseSummary & Partial<ManagedCase>;
}

export function CaseBadges({ item }: Props) {
  const { t } = useLocale();
  const { categoryName, governorateName } = useReference();
  return (
    <Row wrap>
      {item.status !== 'open' && <StatusBadge status={item.status} />}
      {item.status === 'open' && !!item.submitted_at && (
        <Badge title={t('cases.editWaits')} tone="warning" />
      )}
      <Badge
        title={categoryName(item.category_id)}
        icon={categoryIcon(item.category_id)}
        tone="brand"
      />
      <Badge title={governorateName(item.governorate_code)} icon={MapPin} />
    </Row>
  );
}

function CaseCard({ item }: Props) {
  const { t, format } = useLocale();
  const navigation = useNavigation();
  const finished =
    item.status === 'funded' ||
    item.status === 'closed' ||
    item.delivered_iqd > item.raised_iqd;
  return (
    <Card flush onPress={() => navigation.navigate('Case', { id: item.id })}>
      {/* Keyed, or a recycled row would show another family's photo until its own has loaded. */}
      {!!item.cover_url && (
        <Image
          key={item.id}
          aria-hidden
          source={{ uri: apiUrl(item.cover_url) }}
          style={styles.cover}
        />
      )}
      <Column gap="md" style={styles.body}>
        <CaseBadges item={item} />
        <Column gap="xs" align="flex-start">
          <Label variant="lead" color={colors.title} reads="own">
            {item.title || t('cases.removed')}
          </Label>
          <PosterName poster={item.poster} />
        </Column>
        <ProgressBar share={item.raised_iqd / item.target_iqd} />
        <Figures>
          <Figure
            name={t('money.raised')}
            value={format.money(item.raised_iqd)}
            tone="brand"
          />
          <Figure
            name={t(finished ? 'money.delivered' : 'money.remaining')}
            value={format.money(
              finished ? item.delivered_iqd : item.remaining_iqd,
            )}
          />
        </Figures>
        {!!item.reject_reason && (
          <Notice
            tone="warning"
            text={t('review.teamSaid')}
            quote={item.reject_reason}
          />
        )}
      </Column>
    </Card>
  );
}

export const renderCase = (item: Props['item']) => <CaseCard item={item} />;

const styles = StyleSheet.create({
  cover: { width: '100%', aspectRatio: 2.1, backgroundColor: colors.brandTint },
  body: { padding: space.lg },
});
