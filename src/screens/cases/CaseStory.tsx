import { useNavigation } from '@react-navigation/native';
import type { KnownCase } from '../../api/cases';
import {
  Button,
  Card,
  Column,
  Figure,
  Figures,
  Heading,
  Label,
  ProgressBar,
  Section,
} from '../../components';
import { PackageCheck } from '../../components/icons';
import { useLocale } from '../../i18n';
import { colors } from '../../theme';
import { CaseBadges } from './CaseCard';
import { Gallery } from './Gallery';
import { PosterRow } from './PosterRow';

/** A case as donors see it. Staff review this very view. */
export function CaseStory({ item }: { item: KnownCase }) {
  const { t, format } = useLocale();
  const navigation = useNavigation();
  return (
    <>
      <Gallery
        urls={item.photo_urls ?? (item.cover_url ? [item.cover_url] : [])}
      />
      <Column gap="sm">
        <CaseBadges item={item} />
        <Heading reads="own">{item.title || t('cases.removed')}</Heading>
      </Column>

      <Card>
        <ProgressBar
          share={item.raised_iqd / item.target_iqd}
          label={t('money.raised')}
        />
        <Figures>
          <Figure
            name={t('money.raised')}
            value={format.money(item.raised_iqd)}
            tone="brand"
          />
          <Figure
            name={t('money.remaining')}
            value={format.money(item.remaining_iqd)}
          />
          <Figure
            name={t('money.delivered')}
            value={format.money(item.delivered_iqd)}
            tone={item.delivered_iqd ? 'success' : undefined}
          />
          <Figure
            name={t('money.target')}
            value={format.money(item.target_iqd)}
          />
        </Figures>
        {item.delivered_iqd > 0 && (
          <Button
            title={t('deliveries.see')}
            icon={PackageCheck}
            variant="soft"
            onPress={() => navigation.navigate('Deliveries', { id: item.id })}
          />
        )}
      </Card>

      <PosterRow poster={item.poster} />
      {!!item.description && (
        <Section title={t('cases.about')}>
          <Label variant="reading" color={colors.body} reads="own" selectable>
            {item.description}
          </Label>
          <Label variant="caption" muted>
            {t('cases.postedOn', {
              date: format.date(item.approved_at ?? item.created_at!),
            })}
          </Label>
        </Section>
      )}
    </>
  );
}
