import clamp from 'lodash/clamp';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Button } from '../../components/Button';
import { DishCollage } from '../../components/DishCollage';
import { EmptyState } from '../../components/EmptyState';
import type { IconName } from '../../components/Icon';
import { radius } from '../../components/tokens';
import { useAppNavigation } from '../../navigation/useAppNavigation';

// The header, the text, the button and the tab bar, which must all fit without scrolling.
const RESERVED_HEIGHT = 490;
const COLLAGE_HEIGHT = { min: 130, max: 320 };

export function SignInPrompt(props: { icon: IconName; title: string; message: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const height = clamp(
    useWindowDimensions().height - RESERVED_HEIGHT,
    COLLAGE_HEIGHT.min,
    COLLAGE_HEIGHT.max,
  );
  return (
    <>
      <DishCollage style={[styles.collage, { height }]} />
      <EmptyState {...props}>
        <Button label={t('signIn.title')} onPress={() => navigation.openPage('SignIn')} />
      </EmptyState>
    </>
  );
}

const styles = StyleSheet.create({
  collage: { marginBottom: -96, overflow: 'hidden', borderRadius: radius.panel },
});
