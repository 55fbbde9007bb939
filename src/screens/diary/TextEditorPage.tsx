import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import { AfterFirstFrame } from '../../components/AfterFirstFrame';
import { BackHeader } from '../../components/BackHeader';
import { NoticeStrip } from '../../components/NoticeStrip';
import { Screen } from '../../components/Screen';
import { StorageFailureStrip } from '../../components/StorageFailureStrip';
import { Typography } from '../../components/Typography';
import { isBlankText } from '../../domain/textLimit';
import { useAutosaveText } from '../../hooks/useAutosaveText';
import { useBottomInset } from '../../hooks/useBottomInset';
import { createStyles } from '../../theme/createStyles';
import { SPACING } from '../../theme/spacing';
import { FONT_FAMILIES, getMaxFontSizeMultiplier } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';
import { DeleteRecordButton } from './DeleteRecordButton';
import { SaveStatus } from './SaveStatus';

interface TextEditorPageProps {
  recordName: 'entry' | 'note';
  /** The text field's name for screen readers. */
  label: string;
  caption: string;
  initialText: string;
  onSave: (text: string) => Promise<void>;
  onDelete: () => Promise<void>;
}

export const TextEditorPage = ({
  recordName,
  label,
  caption,
  initialText,
  onSave,
  onDelete,
}: TextEditorPageProps): ReactElement => {
  const { colors, isDark, fontScale } = useTheme();
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const { value, error, onChangeText } = useAutosaveText(initialText, onSave);

  const actions = !isBlankText(value) && (
    <AfterFirstFrame>
      <SaveStatus />
      <DeleteRecordButton recordName={recordName} onDelete={onDelete} />
    </AfterFirstFrame>
  );

  return (
    <Screen
      header={<BackHeader actions={actions} />}
      background="surface"
      isScrollable={false}
      isPadded={false}
    >
      <View style={styles.notices}>
        <StorageFailureStrip />
        {error ? <NoticeStrip tone="danger" message={error} /> : null}
        <Typography role="heading" variant="overline" numberOfLines={2}>
          {caption}
        </Typography>
      </View>
      <TextInput
        aria-label={label}
        multiline
        autoFocus={initialText === ''}
        value={value}
        onChangeText={onChangeText}
        placeholder="What’s on your mind?"
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.primary}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={getMaxFontSizeMultiplier(fontScale)}
        style={[styles.input, { marginBottom: bottomInset }]}
      />
    </Screen>
  );
};

const useStyles = createStyles(({ colors, fontScale }) => ({
  notices: { gap: SPACING.md, paddingHorizontal: SPACING.xl, paddingVertical: SPACING.xs },
  input: {
    flex: 1,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
    color: colors.text,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 17 * fontScale,
    lineHeight: 27 * fontScale,
    textAlignVertical: 'top',
    // The page is the field, so the caret alone shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
