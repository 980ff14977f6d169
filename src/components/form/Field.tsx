import { directionOfText, hasArabicScript } from '@himma/contract';
import { useContext, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { explainProblem } from '../../api/errors';
import { useLocale } from '../../i18n';
import { dirProp } from '../../i18n/language';
import { colors, radius, space, tones, typeStyle } from '../../theme';
import { useDevice } from '../../utils/device';
import { Glyph, type Icon } from '../Glyph';
import { CircleAlert } from '../icons';
import { Label } from '../Label';
import { Column, Row } from '../Layout';
import { InsideSheet } from '../Sheet';

export function FieldMessage({ text }: { text: string }) {
  return (
    <Row gap="xs" role="alert" aria-live="polite">
      <Glyph icon={CircleAlert} color={tones.danger.ink} size={16} />
      <Label color={tones.danger.ink}>{text}</Label>
    </Row>
  );
}

interface FieldProps {
  label: string;
  hint?: string;
  /** A problem's code, which takes the hint's place. */
  problem?: string;
  children: ReactNode;
}

/** A control with its label above, and its hint or problem below. */
export function Field({ label, hint, problem, children }: FieldProps) {
  return (
    <Column gap="xs">
      <Label variant="label" color={colors.body}>
        {label}
      </Label>
      {children}
      {problem ? (
        <FieldMessage text={explainProblem(problem)} />
      ) : (
        !!hint && (
          <Label variant="caption" muted>
            {hint}
          </Label>
        )
      )}
    </Column>
  );
}

interface FieldBoxProps {
  icon?: Icon;
  focused?: boolean;
  wrong?: boolean;
  children: ReactNode;
}

/** The outline and leading icon that every kind of field shares. */
export function FieldBox({ icon, focused, wrong, children }: FieldBoxProps) {
  return (
    <View
      style={[styles.box, focused && styles.focused, wrong && styles.wrong]}
    >
      {icon && (
        <Glyph icon={icon} color={focused ? colors.brand : colors.muted} />
      )}
      {children}
    </View>
  );
}

/** A bare text input in the right font and direction. Numbers always run left to right. */
export function Input({
  value = '',
  ...rest
}: TextInputProps & { ref?: Ref<TextInput> }) {
  const locale = useLocale();
  const { SheetInput } = useDevice();
  const Native = useContext(InsideSheet) ? SheetInput : TextInput;
  const side = directionOfText(value) ?? locale.direction;
  const writingDirection =
    rest.inputMode === 'tel' || rest.inputMode === 'numeric' ? 'ltr' : side;
  // Unlike a label's, an input's alignment is physical on every platform.
  const textAlign = side === 'rtl' ? 'right' : 'left';
  const { fontFamily, fontSize } = typeStyle(
    'reading',
    hasArabicScript(value || (rest.placeholder ?? '')),
  );
  return (
    <Native
      {...dirProp(writingDirection)}
      placeholderTextColor={colors.muted}
      {...rest}
      value={value}
      style={[
        styles.input,
        rest.multiline && styles.tall,
        { fontFamily, fontSize, textAlign, writingDirection },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 52,
    paddingHorizontal: space.lg,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.card,
    backgroundColor: colors.white,
  },
  focused: {
    borderColor: colors.brand,
    boxShadow: `0 0 0 2px ${colors.brandEdge}`,
  },
  wrong: { borderColor: tones.danger.ink },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingVertical: space.sm,
    paddingHorizontal: 0,
    color: colors.strong,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  tall: {
    minHeight: 96,
    maxHeight: 240,
    paddingVertical: space.md,
    textAlignVertical: 'top',
  },
});
