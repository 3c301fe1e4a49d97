import { listEmoji, MAX_EMOJI_PER_TURN } from '@overlap/domain';
import Delete from 'lucide-react-native/icons/delete';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { IconButton } from '../../ui/icon-button.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { FormTextField } from '../../ui/text-field.tsx';
import { Text } from '../../ui/text.tsx';
import { Touchable } from '../../ui/touchable.tsx';
import { useFormField } from '../../ui/use-form-field.ts';

const PALETTE_ROWS = [
  '😀😍😂😮😱🤔😴🥳👋💃🏃👀🐶🐱🐙🦄👽👻🤖👑',
  '🚀🏝️🍕☕🌙🔥🎉❤️🚲✈️🏠🏔️🌊🌧️🌈🎸🎁🗝️💎💥',
].map(listEmoji);

interface EmojiPaletteProps {
  isDisabled: boolean;
  onSelect: (emoji: string) => void;
}

function EmojiPalette({ isDisabled, onSelect }: EmojiPaletteProps): ReactElement {
  return (
    <ScrollView horizontal keyboardShouldPersistTaps="always" style={isDisabled && styles.disabled}>
      <Column>
        {PALETTE_ROWS.map((row) => (
          <Row key={row[0]} gap={0}>
            {row.map((emoji) => (
              <Touchable
                key={emoji}
                label={`Add ${emoji}`}
                disabled={isDisabled}
                onPress={() => onSelect(emoji)}
                style={styles.button}
              >
                <Text style={styles.emoji}>{emoji}</Text>
              </Touchable>
            ))}
          </Row>
        ))}
      </Column>
    </ScrollView>
  );
}

/** The Formik field `name`. Its palette is above the input, where the keyboard cannot cover it. */
export function EmojiField({ name }: { name: string }): ReactElement {
  const { value, setValue } = useFormField<string>(name);
  const enteredEmoji = listEmoji(value);
  return (
    <Column gap={8}>
      <Row gap={4}>
        <EmojiPalette
          isDisabled={enteredEmoji.length >= MAX_EMOJI_PER_TURN}
          onSelect={(emoji) => setValue(value + emoji)}
        />
        <IconButton
          label="Remove last emoji"
          icon={Delete}
          isDisabled={enteredEmoji.length === 0}
          onPress={() => setValue(enteredEmoji.slice(0, -1).join(''))}
        />
      </Row>
      <FormTextField
        name={name}
        label="Your emoji"
        hint={`Up to ${MAX_EMOJI_PER_TURN}. Swipe for more, or use your keyboard.`}
        autoCorrect={false}
        returnKeyType="done"
        style={styles.input}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  emoji: { fontSize: 26, lineHeight: 34 },
  input: { fontSize: 26 },
  disabled: { opacity: 0.4 },
});
