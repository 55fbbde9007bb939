import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Button } from '../../components/Button';
import { Overlay } from '../../components/Overlay';
import { Tag } from '../../components/Tag';
import { Typography } from '../../components/Typography';
import type { Seal } from '../../domain/seals';
import { createStyles } from '../../theme/createStyles';
import { RADII } from '../../theme/radii';
import { SHADOWS } from '../../theme/shadows';
import { SPACING } from '../../theme/spacing';
import { formatCount } from '../../utils/formatText';
import { SealReveal } from './SealReveal';
import { SEAL_TEXTS } from './sealTexts';

interface CelebrationDialogProps {
  seal: Seal;
  /** The other seals that were earned together with `seal`. */
  otherSealCount: number;
  onClose: () => void;
}

export const CelebrationDialog = ({
  seal,
  otherSealCount,
  onClose,
}: CelebrationDialogProps): ReactElement => {
  const styles = useStyles();
  const { name, earnedMessage } = SEAL_TEXTS[seal.kind];
  const heading = `${name} earned`;

  return (
    <Overlay isVisible label={heading} onClose={onClose}>
      <View style={styles.dialog}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <SealReveal seal={seal} />
          <Typography variant="overline" color="primary" align="center">
            {heading}
          </Typography>
          <Typography role="heading" variant="statistic" align="center">
            {seal.title}
          </Typography>
          <Typography align="center">{earnedMessage}</Typography>
          {otherSealCount > 0 && (
            <Tag
              tone="accent"
              label={`And ${formatCount(otherSealCount, 'more seal')}`}
              style={styles.tag}
            />
          )}
        </ScrollView>
        <Button label="Continue" onPress={onClose} style={styles.button} />
      </View>
    </Overlay>
  );
};

const useStyles = createStyles(({ colors }) => ({
  dialog: {
    width: '100%',
    maxWidth: 360,
    flexShrink: 1,
    marginBottom: SPACING.xxl,
    borderRadius: RADII.sheet,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.dialog,
  },
  content: {
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xxl,
    paddingTop: SPACING.md,
  },
  tag: { alignSelf: 'center' },
  button: { margin: SPACING.xxl, marginTop: SPACING.lg },
}));
