import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '../theme/createStyles';
import { RADII } from '../theme/radii';
import { SPACING } from '../theme/spacing';
import { Card } from './Card';
import { ICON_TILE_SIZE } from './IconTile';
import { Typography } from './Typography';

interface ListGroupProps {
  title?: string;
  footer?: string;
  /** False where the rows have no icon tile, so that dividers start at the text. */
  hasIcons?: boolean;
  /** A divider is drawn between direct children. */
  children: ReactNode;
}

export const ListGroup = ({
  title,
  footer,
  hasIcons = true,
  children,
}: ListGroupProps): ReactElement => {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <View style={styles.container}>
      {title ? (
        <Typography role="heading" variant="overline" style={styles.note}>
          {title}
        </Typography>
      ) : null}
      <Card isPadded={false} style={styles.group}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View style={[styles.divider, hasIcons && styles.dividerAfterIcon]} />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footer ? (
        <Typography variant="caption" weight="regular" style={styles.note}>
          {footer}
        </Typography>
      ) : null}
    </View>
  );
};

const useStyles = createStyles(({ colors, isNarrow }) => ({
  container: { gap: SPACING.sm },
  note: { paddingHorizontal: SPACING.xs },
  group: { borderRadius: RADII.group },
  divider: { height: 1, marginLeft: SPACING.lg, backgroundColor: colors.border },
  dividerAfterIcon: { marginLeft: SPACING.lg + (isNarrow ? 0 : ICON_TILE_SIZE + SPACING.md) },
}));
