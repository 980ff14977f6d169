import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useLocale } from '../../i18n';
import { askToDiscard } from '../Dialog';
import { InnerFrame } from '../frames/InnerFrame';
import { Footer, Scroller } from '../frames/Scroller';
import { FieldMessage } from './Field';
import { Submit } from './FormSheet';
import type { FormStatus } from './useForm';

const LEAVE_SAVED = { type: 'GO_BACK', payload: { saved: true } };

/** Goes back from a form that has been saved, with no question asked. */
export function useLeaveSaved() {
  const navigation = useNavigation();
  return () => navigation.dispatch(LEAVE_SAVED);
}

interface FormScreenProps {
  form: FormStatus & { hasProblems: boolean };
  title: string;
  /** The button's words. */
  action: string;
  /** Whether anything outside the form's own fields has changed. */
  changed?: boolean;
  children: ReactNode;
}

/** A form with a screen of its own. Leaving it changed asks first. */
export function FormScreen({
  form,
  title,
  action,
  changed = false,
  children,
}: FormScreenProps) {
  const { t } = useLocale();
  const navigation = useNavigation();
  usePreventRemove(form.dirty || changed, async ({ data }) => {
    const saved =
      data.action.type === 'REPLACE' ||
      data.action.payload === LEAVE_SAVED.payload;
    if (saved || (await askToDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  return (
    <InnerFrame title={title}>
      <Scroller>{children}</Scroller>
      <Footer>
        {form.hasProblems && <FieldMessage text={t('errors.invalid_input')} />}
        <Submit form={form} title={action} />
      </Footer>
    </InnerFrame>
  );
}
