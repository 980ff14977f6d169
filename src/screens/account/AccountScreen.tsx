import { formatPhone, profile } from '@himma/contract';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { Linking, ScrollView, StatusBar, StyleSheet } from 'react-native';
import { changeAccount, signOut, useAccount, useMe } from '../../api/account';
import { useReference } from '../../api/reference';
import {
  Avatar,
  Column,
  DangerRow,
  FormSheet,
  Frame,
  Heading,
  Label,
  LinkRow,
  OfflineBanner,
  RowGroup,
  Section,
  SwitchRow,
  TextField,
  ask,
  useForm,
} from '../../components';
import {
  Bell,
  LogOut,
  MapPin,
  Megaphone,
  ShieldCheck,
  Trash2,
  User,
} from '../../components/icons';
import { useLocale } from '../../i18n';
import { colors, radius, shadows, space, useGutter } from '../../theme';
import { useSheets } from '../../utils/useSheets';
import { LanguageChips } from '../auth/LanguageChips';
import { GovernorateSheet } from '../blood/DonorSheets';
import { BloodSettings } from './BloodSettings';
import { CallTeamRow } from './CallTeamRow';

const named = profile.pick({ name: true });

function NameSheet({ onClose }: { onClose(): void }) {
  const { t } = useLocale();
  const form = useForm(named, { name: useMe().name ?? '' }, values =>
    changeAccount(values).then(onClose),
  );
  return (
    <FormSheet
      form={form}
      title={t('account.changeName')}
      action={t('common.save')}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="name"
        label={t('fields.name')}
        icon={User}
        autoComplete="name"
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}

export function AccountScreen() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const me = useMe();
  const focused = useIsFocused();
  const { governorateName, pageUrl } = useReference();
  const sheets = useSheets<'name' | 'governorate'>();

  async function leave() {
    if (
      await ask({
        icon: LogOut,
        tone: 'danger',
        title: t('account.signOutTitle'),
        text: t('account.signOutText'),
        yes: t('account.signOut'),
      })
    ) {
      await signOut();
    }
  }

  return (
    <Frame color={colors.white}>
      {focused && <StatusBar barStyle="dark-content" />}
      <ScrollView style={styles.page}>
        <Column gap="xs" align="center" style={styles.panel}>
          <Avatar name={me.name ?? ''} size={100} />
          <Heading center reads="own">
            {me.name ?? ''}
          </Heading>
          <Label muted reads="ltr">
            {formatPhone(me.phone)}
          </Label>
        </Column>

        <Column gap="xl" style={[styles.body, useGutter()]}>
          <OfflineBanner reading={useAccount(focused)} />
          <Section title={t('fields.language')}>
            <LanguageChips />
          </Section>
          <RowGroup>
            <LinkRow
              icon={User}
              title={t('account.changeName')}
              onPress={sheets.opener('name')}
            />
            <LinkRow
              icon={MapPin}
              title={t('fields.governorate')}
              hint={governorateName(me.governorate_code) || t('common.notSet')}
              onPress={sheets.opener('governorate')}
            />
            <SwitchRow
              icon={Bell}
              title={t('account.pushes')}
              hint={t('account.pushesHint')}
              on={me.notifications_enabled}
              onPress={() =>
                changeAccount({
                  notifications_enabled: !me.notifications_enabled,
                })
              }
            />
          </RowGroup>
          <BloodSettings />
          <RowGroup>
            <LinkRow
              icon={Megaphone}
              title={t(me.poster ? 'apply.mine' : 'apply.title')}
              hint={
                me.poster ? t(`status.${me.poster.review}`) : t('apply.hint')
              }
              onPress={() => navigation.navigate('PosterForm', {})}
            />
            <CallTeamRow />
            <LinkRow
              icon={ShieldCheck}
              title={t('account.privacy')}
              onPress={() => Linking.openURL(pageUrl('/privacy'))}
            />
          </RowGroup>
          <RowGroup>
            <DangerRow
              icon={LogOut}
              title={t('account.signOut')}
              onPress={leave}
            />
            <DangerRow
              icon={Trash2}
              title={t('deletion.title')}
              onPress={() => navigation.navigate('DeleteAccount')}
            />
          </RowGroup>
        </Column>
      </ScrollView>
      {sheets.shown === 'name' && <NameSheet onClose={sheets.close} />}
      {sheets.shown === 'governorate' && (
        <GovernorateSheet onClose={sheets.close} />
      )}
    </Frame>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: colors.page },
  panel: {
    padding: space.xl,
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
    backgroundColor: colors.white,
    ...shadows.card,
  },
  body: { paddingVertical: space.xl },
});
