import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { HeroHeading } from '../../components/HeroHeading';
import { IconTile } from '../../components/IconTile';
import { ScreenFooter } from '../../components/layout/ScreenFooter';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { useGuestSession, useGuestStore } from '../../hooks/useGuestSession';
import { colors } from '../../theme';
import type { GuestRoutes } from '../../types/navigation.types';

export function GuestEndedScreen({
  navigation,
}: NativeStackScreenProps<GuestRoutes, 'GuestEnded'>) {
  const { t } = useTranslation();
  const { pass } = useGuestSession();
  const leaveSession = useGuestStore((state) => state.leaveSession);
  return (
    <ScreenFrame isNarrow>
      <ScreenScrollView>
        <View style={styles.heading}>
          <HeroHeading
            graphic={<IconTile icon="gamepad" color={colors.violet} shape="large" />}
            title={t('guest.ended.title')}
            message={t('guest.ended.message', { name: pass.boxName })}
          />
        </View>
      </ScreenScrollView>
      <ScreenFooter>
        <Button label={t('common.done')} onPress={leaveSession} />
        <Button
          label={t('guest.ended.scanAgain')}
          icon="qr-code"
          variant="secondary"
          onPress={() => navigation.navigate('JoinAsGuest')}
        />
      </ScreenFooter>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  heading: { flexGrow: 1, justifyContent: 'center' },
});
