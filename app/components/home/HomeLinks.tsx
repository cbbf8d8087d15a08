import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {RADII} from '../../context/theme';
import {AppText} from '../AppText';
import {Card} from '../Card';
import {IconTile} from '../IconTile';
import {Touchable} from '../Touchable';

/** In pairs, so that large text wraps the four links into two even rows. */
const LINK_PAIRS = [
  [
    {route: 'History', icon: 'history', labelKey: 'history.title'},
    {route: 'MyVoice', icon: 'account-voice', labelKey: 'myVoice.title'},
  ],
  [
    {route: 'Plans', icon: 'ticket-outline', labelKey: 'plans.title'},
    {route: 'Settings', icon: 'cog-outline', labelKey: 'settings.title'},
  ],
] as const;

type LinkRoute = (typeof LINK_PAIRS)[number][number]['route'];

export function HomeLinks({onOpen}: {onOpen(route: LinkRoute): void}) {
  const {t} = useTranslation();
  return (
    <Card style={styles.card}>
      {LINK_PAIRS.map(links => (
        <View key={links[0].route} style={styles.pair}>
          {links.map(({route, icon, labelKey}) => (
            <Touchable
              key={route}
              aria-label={t(labelKey)}
              onPress={() => onOpen(route)}
              style={styles.link}>
              <View style={styles.content}>
                <IconTile icon={icon} size={44} />
                <AppText isCentered variant="chip">
                  {t(labelKey)}
                </AppText>
              </View>
            </Touchable>
          ))}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', flexWrap: 'wrap', padding: 4},
  pair: {flexDirection: 'row', flexGrow: 1, maxWidth: '100%'},
  link: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 64,
    borderRadius: RADII.input,
    paddingVertical: 10,
    paddingHorizontal: 2,
  },
  content: {alignItems: 'center', gap: 6},
});
