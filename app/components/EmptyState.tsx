import {StyleSheet} from 'react-native';
import {useTheme} from '../context/ThemeContext';
import {AppText} from './AppText';
import {Headline} from './Headline';
import type {IconName} from './Icon';
import {IconTile} from './IconTile';
import {PageContent} from './Page';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  color?: string;
}

/** Fills a page that has nothing to list, and says why. */
export function EmptyState({icon, title, message, color}: EmptyStateProps) {
  const {colors} = useTheme();
  return (
    <PageContent style={styles.content}>
      <IconTile isRound icon={icon} color={color} size={132} />
      <Headline isCentered style={styles.title}>
        {title}
      </Headline>
      <AppText isCentered color={colors.textSecondary}>
        {message}
      </AppText>
    </PageContent>
  );
}

const styles = StyleSheet.create({
  content: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 32,
    paddingBottom: 40,
  },
  title: {marginTop: 16},
});
