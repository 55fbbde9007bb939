import { format } from 'date-fns/format';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { LogoMark } from '../../components/LogoMark';
import { Typography, type TypographyProps } from '../../components/Typography';
import type { MonthlyOverview } from '../../domain/monthlyOverview';
import { DARK_COLORS } from '../../theme/colors';
import { ThemeProvider } from '../../theme/ThemeProvider';
import { formatCount } from '../../utils/formatText';
import { CARD_SIZE, MonthlyCardBackdrop } from './MonthlyCardBackdrop';
import { SealArtwork } from './SealArtwork';

interface MonthlyCardProps {
  overview: MonthlyOverview;
  width: number;
  ref: Ref<View>;
}

const MAX_DRAWN_SEAL_COUNT = 3;
const SEAL_OVERLAP = 12;

const renderText = (text: string | number, props: TypographyProps): ReactElement => (
  <Typography allowFontScaling={false} {...props}>
    {text}
  </Typography>
);

const listFigures = ({ completedLessonCount, seals, sessionCount }: MonthlyOverview) => [
  { count: completedLessonCount, singular: 'lesson completed', plural: 'lessons completed' },
  { count: seals.length, singular: 'seal earned', plural: 'seals earned' },
  { count: sessionCount, singular: 'coaching session', plural: 'coaching sessions' },
];

/**
 * The view that becomes the PNG. It has its own theme, and its text scales only with `width`, so
 * the image does not depend on the user's appearance or font settings.
 */
export const MonthlyCard = ({ overview, width, ref }: MonthlyCardProps): ReactElement => {
  const { monthStart, studiedMin, activeDayCount, seals } = overview;
  const scale = width / CARD_SIZE.width;
  const monthLabel = format(monthStart, 'MMMM yyyy');
  const figures = listFigures(overview);
  // Reversed, so that the most significant seal is drawn last and on top.
  const drawnSeals = seals.slice(0, MAX_DRAWN_SEAL_COUNT).reverse();
  const summary = [
    `${formatCount(studiedMin, 'minute')} studied`,
    ...figures.map(({ count, singular, plural }) => formatCount(count, singular, plural)),
  ].join(', ');

  const getRowStyle = (top: number) => [
    styles.row,
    { top: top * scale, left: CARD_SIZE.padding * scale, right: CARD_SIZE.padding * scale },
  ];

  return (
    <ThemeProvider preference="dark" fontScale={scale}>
      <View
        ref={ref}
        collapsable={false}
        accessible
        role="img"
        aria-label={`${monthLabel}: ${summary}`}
        style={[styles.card, { width, height: CARD_SIZE.height * scale }]}
      >
        <MonthlyCardBackdrop studiedSecByDay={overview.studiedSecByDay} scale={scale} />
        <View style={getRowStyle(26)}>
          <View>
            {renderText('My month of study', { variant: 'overline', color: 'primary' })}
            {renderText(monthLabel, { variant: 'screenTitle' })}
          </View>
        </View>
        <View style={getRowStyle(108)}>
          <View>
            {renderText(studiedMin, { variant: 'screenTitle', style: styles.minutes })}
            {renderText(studiedMin === 1 ? 'minute studied' : 'minutes studied', {
              weight: 'medium',
            })}
          </View>
          <View style={styles.seals}>
            {drawnSeals.map((seal, index) => (
              <View key={index} style={index > 0 && { marginLeft: -SEAL_OVERLAP * scale }}>
                <SealArtwork {...seal} width={(seals.length > 1 ? 56 : 76) * scale} />
              </View>
            ))}
          </View>
        </View>
        <View style={getRowStyle(318)}>
          {figures.map(({ count, singular, plural }) => (
            <View key={singular} style={styles.figure}>
              {renderText(count, { variant: 'screenTitle' })}
              {renderText((count === 1 ? singular : plural).replace(' ', '\n'), {
                variant: 'caption',
                color: 'textBody',
              })}
            </View>
          ))}
        </View>
        <View style={getRowStyle(406)}>
          <View style={[styles.brand, { gap: 6 * scale }]}>
            <LogoMark size={20 * scale} />
            {renderText('Waymark', { variant: 'row' })}
          </View>
          {activeDayCount > 0 &&
            renderText(formatCount(activeDayCount, 'active day'), {
              variant: 'caption',
              color: 'textBody',
            })}
        </View>
      </View>
    </ThemeProvider>
  );
};

const styles = StyleSheet.create({
  card: { backgroundColor: DARK_COLORS.background },
  row: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  minutes: { fontSize: 62, lineHeight: 72 },
  seals: { flexDirection: 'row' },
  figure: { flex: 1 },
  brand: { flexDirection: 'row', alignItems: 'center' },
});
