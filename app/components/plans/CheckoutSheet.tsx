import {usePreventRemove} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import Animated, {SlideInDown} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useServices} from '../../context/ServicesContext';
import {PAGE_PADDING, RADII} from '../../context/theme';
import {useTheme} from '../../context/ThemeContext';
import {getCheckoutOutcome} from '../../utils/checkout';
import type {CheckoutOutcome} from '../../utils/checkout';
import {Button} from '../Button';
import {EmptyState} from '../EmptyState';
import {Icon} from '../Icon';
import {IconButton} from '../IconButton';
import {Row} from '../Row';
import {Spinner} from '../Spinner';
import {Title} from '../Title';

interface CheckoutSheetProps {
  url: string;
  /** `outcome` is null if the owner closed the sheet. */
  onFinished(outcome: CheckoutOutcome | null): void;
}

/** The payment page. Unlike `Sheet` it has no drag gesture, which would compete with the page's scrolling. */
export function CheckoutSheet({url, onFinished}: CheckoutSheetProps) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {WebPage} = useServices().views;
  const insets = useSafeAreaInsets();
  const [pageStatus, setPageStatus] = useState<'loading' | 'loaded' | 'failed'>(
    'loading',
  );
  const title = t('plans.checkoutTitle');
  const closeSheet = () => onFinished(null);

  usePreventRemove(true, closeSheet);

  function handlePageLoaded(pageUrl: string) {
    setPageStatus(status => (status === 'failed' ? status : 'loaded'));
    const outcome = getCheckoutOutcome(pageUrl);
    if (outcome) {
      onFinished(outcome);
    }
  }

  return (
    <KeyboardAvoidingView
      role="dialog"
      aria-label={title}
      aria-modal
      behavior="padding"
      style={[
        StyleSheet.absoluteFill,
        styles.backdrop,
        {backgroundColor: colors.backdrop, paddingTop: insets.top + 12},
      ]}>
      <Animated.View
        entering={SlideInDown}
        style={[
          styles.sheet,
          {backgroundColor: colors.page, paddingBottom: insets.bottom},
        ]}>
        <Row
          gap={8}
          style={[
            styles.header,
            {backgroundColor: colors.base, borderColor: colors.divider},
          ]}>
          <Icon name="lock-outline" color={colors.success} />
          <Title style={styles.fill}>{title}</Title>
          <IconButton
            icon="close"
            iconSize={24}
            label={t('conversation.close')}
            onPress={closeSheet}
          />
        </Row>
        {pageStatus === 'failed' ? (
          <>
            <EmptyState
              icon="wifi-off"
              color={colors.warning}
              title={t('plans.checkoutFailed')}
              message={t('common.networkError')}
            />
            <Button
              label={t('common.tryAgain')}
              onPress={() => setPageStatus('loading')}
              style={styles.retry}
            />
          </>
        ) : (
          <View style={styles.fill}>
            <WebPage
              url={url}
              title={title}
              onPageLoaded={handlePageLoaded}
              onLoadFailed={() => setPageStatus('failed')}
            />
            {pageStatus === 'loading' && (
              <View
                style={[
                  StyleSheet.absoluteFill,
                  {backgroundColor: colors.page},
                ]}>
                <Spinner />
              </View>
            )}
          </View>
        )}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  backdrop: {overflow: 'hidden'},
  sheet: {
    flex: 1,
    overflow: 'hidden',
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  header: {
    paddingLeft: PAGE_PADDING,
    paddingRight: 10,
    paddingVertical: 6,
    borderBottomWidth: 1,
  },
  fill: {flex: 1},
  retry: {marginHorizontal: PAGE_PADDING, marginBottom: 12},
});
