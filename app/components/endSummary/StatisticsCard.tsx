import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import {AppText} from '../AppText';
import {Card} from '../Card';

interface StatisticsCardProps {
  statistics: Array<{label: string; value: string}>;
}

/** Figures side by side. They wrap when large text leaves no room. */
export function StatisticsCard({statistics}: StatisticsCardProps) {
  const {colors} = useTheme();
  return (
    <Card style={styles.card}>
      {statistics.map(({label, value}) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label} ${value}`}
          style={[styles.statistic, {borderColor: colors.divider}]}>
          <AppText isCentered variant="turn" maxFontSizeMultiplier={1.5}>
            {value}
          </AppText>
          <AppText isCentered variant="detail" color={colors.textSecondary}>
            {label}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: 16,
    paddingVertical: 20,
  },
  // The negative margin moves the first divider of each line outside the card, which clips it.
  statistic: {
    flexGrow: 1,
    minWidth: '30%',
    gap: 4,
    marginLeft: -1,
    borderLeftWidth: 1,
    paddingHorizontal: 6,
  },
});
