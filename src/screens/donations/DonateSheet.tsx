import {
  LARGE_GIFT,
  METHODS,
  PRESET_GIFTS,
  cashCeiling,
  field,
  giftRange,
  parseWhole,
} from '@himma/contract';
import { useNavigation } from '@react-navigation/native';
import { z } from 'zod';
import type { KnownCase } from '../../api/cases';
import { give } from '../../api/donations';
import { ApiError, hasCode } from '../../api/errors';
import { useReference } from '../../api/reference';
import {
  ChipGroup,
  ChoiceRow,
  MoneyField,
  Notice,
  RowGroup,
  Sheet,
  Submit,
  ask,
  useForm,
} from '../../components';
import { CreditCard, HandCoins, HandHeart } from '../../components/icons';
import { useLocale } from '../../i18n';

const choice = z.object({
  amount_iqd: field.typedWhole(giftRange),
  method: z.enum(METHODS),
});

export const methodIcons = { card: CreditCard, cash: HandCoins };

export function DonateSheet({
  item,
  onClose,
}: {
  item: KnownCase;
  onClose(): void;
}) {
  const { t, format } = useLocale();
  const navigation = useNavigation();
  const { takesCards } = useReference();

  const agreesToExceed = (remaining: number) =>
    ask({
      tone: 'warning',
      title: t('donate.overTitle'),
      text: t('errors.over_remaining', { amount: remaining }),
      yes: t('donate.overYes'),
    });

  const meansThatMuch = (amount: number) =>
    ask({
      icon: HandHeart,
      title: t('donate.largeTitle'),
      text: t('donate.largeText', { amount }),
      yes: t('donate.largeYes'),
    });

  async function payByCard(
    amount_iqd: number,
    confirm_over_remaining: boolean,
  ) {
    try {
      const gift = await give({
        case_id: item.id,
        method: 'card',
        amount_iqd,
        confirm_over_remaining,
      });
      onClose();
      navigation.navigate('Gift', {
        id: gift.id,
        checkoutUrl: gift.checkout_url,
      });
    } catch (error) {
      // Others may have given since this screen loaded.
      if (!hasCode(error, 'over_remaining')) {
        throw error;
      }
      if (await agreesToExceed(error.details.amount_iqd ?? 0)) {
        await payByCard(amount_iqd, true);
      }
    }
  }

  const form = useForm(
    choice,
    { amount_iqd: '', method: takesCards ? 'card' : 'cash' },
    async ({ amount_iqd: amount, method }) => {
      if (method === 'cash' && amount > cashCeiling(item.remaining_iqd)) {
        throw new ApiError('cash_over_remaining', {
          amount_iqd: cashCeiling(item.remaining_iqd),
        });
      }
      const exceeds = method === 'card' && amount > item.remaining_iqd;
      if (
        (exceeds && !(await agreesToExceed(item.remaining_iqd))) ||
        (amount >= LARGE_GIFT && !(await meansThatMuch(amount)))
      ) {
        return;
      }
      if (method === 'card') {
        await payByCard(amount, exceeds);
      } else {
        onClose();
        navigation.navigate('CashRequest', {
          caseId: item.id,
          title: item.title,
          amount,
        });
      }
    },
  );
  const [typed, chosen] = form.watch(['amount_iqd', 'method']);

  return (
    <Sheet title={t('donate.title')} onClose={onClose}>
      <MoneyField
        form={form}
        name="amount_iqd"
        label={t('fields.amount')}
        hint={t('donate.stillNeeded', { amount: item.remaining_iqd })}
      />
      <ChipGroup
        label={t('donate.presets')}
        options={PRESET_GIFTS.map(value => ({
          value,
          label: format.number(value),
        }))}
        chosen={parseWhole(typed) ?? undefined}
        onChoose={amount =>
          form.setValue('amount_iqd', format.digits(amount), {
            shouldValidate: true,
          })
        }
      />
      <RowGroup>
        {METHODS.filter(method => takesCards || method === 'cash').map(
          method => (
            <ChoiceRow
              key={method}
              icon={methodIcons[method]}
              title={t(`method.${method}`)}
              hint={t(`donate.${method}Hint`)}
              chosen={method === chosen}
              onPress={() => form.setValue('method', method)}
            />
          ),
        )}
      </RowGroup>
      {!takesCards && <Notice text={t('errors.cards_unavailable')} />}
      <Submit form={form} title={t(`donate.${chosen}Next`)} />
    </Sheet>
  );
}
