import { CODE_LENGTH, cleanNumber } from '@himma/contract';
import { StyleSheet, TextInput, View } from 'react-native';
import { Label } from '../../components';
import { dirProp } from '../../i18n/language';
import { colors, radius, space } from '../../theme';

interface CodeInputProps {
  label: string;
  code: string;
  onChange(code: string): void;
}

/** Six squares drawn under one real input, so that pasting and SMS autofill work. */
export function CodeInput({ label, code, onChange }: CodeInputProps) {
  return (
    <View {...dirProp('ltr')} style={styles.row}>
      {Array.from({ length: CODE_LENGTH }, (_, at) => (
        <View
          key={at}
          aria-hidden
          style={[
            styles.square,
            at < code.length && styles.filled,
            at === code.length && styles.next,
          ]}
        >
          <Label
            variant="heading"
            color={colors.brand}
            maxFontSizeMultiplier={1.5}
          >
            {code[at] ?? ''}
          </Label>
        </View>
      ))}
      <TextInput
        aria-label={label}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        value={code}
        onChangeText={typed =>
          onChange(cleanNumber(typed).replace(/\D/g, '').slice(0, CODE_LENGTH))
        }
        style={styles.input}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', direction: 'ltr', gap: space.sm },
  square: {
    flex: 1,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.outline,
    borderRadius: radius.button,
  },
  filled: { borderColor: colors.brandEdge, backgroundColor: colors.brandTint },
  next: { borderColor: colors.brand },
  // iOS sends no touches to a view that is fully transparent.
  input: {
    position: 'absolute',
    inset: 0,
    width: '100%',
    opacity: 0.02,
    color: 'transparent',
    outlineWidth: 0,
  },
});
