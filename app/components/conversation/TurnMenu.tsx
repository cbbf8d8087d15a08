import {Pressable, ScrollView, StyleSheet, View} from 'react-native';
import {useIsMirrored} from '../../context/ReaderContext';
import {RADII, SHADOWS} from '../../context/theme';
import {useTheme} from '../../context/ThemeContext';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {selectTurn} from '../../redux/selectors/conversation';
import {copyTurn, translateBack} from '../../redux/thunks/turns';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import type {IconName} from '../Icon';
import {Row} from '../Row';
import {Touchable} from '../Touchable';
import {useHalf} from './HalfContext';
import {HALF_PADDING} from './layout';

interface MenuItemProps {
  icon: IconName;
  label: string;
  onPress(): void;
}

function MenuItem({icon, label, onPress}: MenuItemProps) {
  const {sideColors, setOverlay} = useHalf();

  function handlePress(): void {
    setOverlay(null);
    onPress();
  }

  return (
    <Touchable
      role="menuitem"
      aria-label={label}
      onPress={handlePress}
      style={styles.item}>
      <Row gap={12}>
        <Icon name={icon} color={sideColors.accent} />
        <AppText variant="label" style={styles.label}>
          {label}
        </AppText>
      </Row>
    </Touchable>
  );
}

/** Drawn inside the half, because a menu in a portal would not face the partner. */
export function TurnMenu({turnId}: {turnId: string}) {
  const dispatch = useAppDispatch();
  const {colors} = useTheme();
  const {side, t, setOverlay} = useHalf();
  const isOwn = useAppSelector(
    state => selectTurn(state, turnId)?.side === side,
  );
  const isOnLeft = isOwn !== useIsMirrored();

  return (
    <View
      role="dialog"
      aria-label={t('turn.more')}
      aria-modal
      style={[
        StyleSheet.absoluteFill,
        styles.layer,
        isOnLeft && styles.layerLeft,
      ]}>
      <Pressable
        role="button"
        aria-label={t('close')}
        onPress={() => setOverlay(null)}
        style={StyleSheet.absoluteFill}
      />
      <ScrollView
        role="menu"
        style={[
          styles.menu,
          {backgroundColor: colors.card, borderColor: colors.divider},
        ]}>
        <MenuItem
          icon="arrow-expand"
          label={t('turn.fullScreen')}
          onPress={() => setOverlay({type: 'fullScreen', turnId})}
        />
        <MenuItem
          icon="swap-horizontal"
          label={t('turn.translateBack')}
          onPress={() => dispatch(translateBack(turnId))}
        />
        <MenuItem
          icon="content-copy"
          label={t('turn.copy')}
          onPress={() => dispatch(copyTurn({turnId, side}))}
        />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    alignItems: 'flex-end',
    paddingHorizontal: HALF_PADDING,
    paddingVertical: 12,
  },
  layerLeft: {alignItems: 'flex-start'},
  menu: {
    flexGrow: 0,
    minWidth: 208,
    maxWidth: '100%',
    borderRadius: RADII.card,
    borderWidth: 1,
    boxShadow: SHADOWS.floating,
  },
  item: {paddingHorizontal: 16, paddingVertical: 4},
  label: {flexShrink: 1},
});
