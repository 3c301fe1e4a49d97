import { messageBodySchema } from '@overlap/domain';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Dices from 'lucide-react-native/icons/dices';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { memo, useImperativeHandle, useState, type ReactElement, type Ref } from 'react';
import { TextInput } from 'react-native';
import { z } from 'zod';
import { useIsOffline } from '../../api/api-context.ts';
import { useRootNavigation } from '../../navigation/root-stack.ts';
import { useServices } from '../../platform/services.ts';
import { useDraft } from '../../storage/use-draft.ts';
import { Button } from '../../ui/button.tsx';
import { ErrorText } from '../../ui/field.tsx';
import { IconButton } from '../../ui/icon-button.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { createStylesHook, MAX_FONT_SCALE, MIN_TOUCH_SIZE, useColors } from '../../ui/theme.ts';
import { useChatClient } from './chat-context.ts';
import { DRAFT_NAME_PREFIX } from './delivery/chat-client.ts';
import { useRespectWarning } from './use-respect-warning.ts';
import { useSignalTyping } from './use-typing.ts';

const draftSchema = z.string();

export interface ComposerHandle {
  /** Adds a line, and keeps what the member has already typed. */
  appendText: (addedText: string) => void;
}

interface ComposerProps {
  ref: Ref<ComposerHandle>;
  matchId: string;
  partnerId: string;
}

export const Composer = memo(function Composer(props: ComposerProps): ReactElement {
  const { ref, matchId, partnerId } = props;
  const styles = useStyles();
  const colors = useColors();
  const navigation = useRootNavigation();
  const { random } = useServices();
  const chatClient = useChatClient();
  const isOffline = useIsOffline();
  const signalTyping = useSignalTyping(matchId);
  const draft = useDraft(DRAFT_NAME_PREFIX + matchId, draftSchema);
  const [text, setText] = useState(draft.initialValue ?? '');
  const { data: body, error } = messageBodySchema.safeParse(text);

  function updateText(newText: string): void {
    setText(newText);
    if (newText.trim()) {
      draft.saveDraft(newText);
    } else {
      draft.discardDraft();
    }
  }
  function appendText(addedText: string): void {
    updateText(`${text.trim()}\n${addedText}`.trimStart());
  }
  function sendText(): void {
    if (body) {
      chatClient.sendMessage({ clientId: random.createUuid(), matchId, body });
      updateText('');
    }
  }
  useImperativeHandle(ref, () => ({ appendText }));
  useRespectWarning(matchId, appendText);

  return (
    <Column gap={4} align="center" style={styles.composer}>
      <ErrorText message={text.trim() ? error?.issues[0]?.message : undefined} />
      <Row gap={0} align="flex-end" style={styles.controls}>
        <IconButton
          label="Play a game"
          icon={Dices}
          color="primary"
          onPress={() => navigation.navigate('GameSheet', { matchId })}
        />
        <IconButton
          label="Plan a date"
          icon={CalendarPlus}
          color="primary"
          onPress={() => navigation.navigate('DatePlanner', { matchId, partnerId })}
        />
        <TextInput
          aria-label="Message"
          placeholder="Message"
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.primary}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          multiline
          value={text}
          onChangeText={(newText) => {
            updateText(newText);
            signalTyping();
          }}
          style={styles.input}
        />
        {isOffline ? (
          <Button label="Queue" variant="text" isCompact isDisabled={!body} onPress={sendText} />
        ) : (
          <IconButton
            label="Send"
            icon={SendHorizontal}
            color="primary"
            isDisabled={!body}
            onPress={sendText}
          />
        )}
      </Row>
    </Column>
  );
});

const useStyles = createStylesHook((colors) => ({
  composer: { paddingHorizontal: 4, paddingVertical: 8 },
  controls: { alignSelf: 'stretch' },
  input: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    maxHeight: 120,
    marginHorizontal: 4,
    paddingHorizontal: 16,
    paddingTop: 11,
    paddingBottom: 11,
    color: colors.text,
    fontSize: 16,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: MIN_TOUCH_SIZE / 2,
    borderWidth: 1,
  },
}));
