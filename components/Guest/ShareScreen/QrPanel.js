import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../constants/theme';
import { getCapturePageUrl } from '../../../tools/booth/sharing';
import { useSession } from '../../../tools/contexts/SessionContext';
import { useScreenSize } from '../../../tools/screenSize';
import AppText from '../../Common/AppText';
import Card from '../../Common/Card';
import QrCode from '../../Common/QrCode';
import { useGuest } from '../GuestContext';
import PanelMessage from './PanelMessage';

const QrPanel = ({ capture, style }) => {
  const { isTestMode, translate } = useGuest();
  const { isWide } = useScreenSize();
  const url = `${getCapturePageUrl(useSession().profile.publicBaseUrl, capture)}?via=qr`;

  if (isTestMode) {
    return (
      <Card style={style}>
        <PanelMessage icon="qr-code-outline" message={translate('share.testModeCode')} />
      </Card>
    );
  }
  return (
    <Card style={[styles.panel, !isWide && styles.row, style]}>
      <QrCode url={url} size={isWide ? 252 : 154} label={translate('share.qrCode')} />
      <View style={styles.text}>
        <AppText variant="subtitle" isCentered={isWide}>
          {translate('share.scanTitle')}
        </AppText>
        {isWide && (
          <AppText variant="guestBody" tone="textMuted" isCentered>
            {translate('share.scanHint')}
          </AppText>
        )}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  panel: { alignItems: 'center', justifyContent: 'center', gap: spacing.lg },
  row: { flexDirection: 'row' },
  text: { flexShrink: 1, gap: spacing.sm },
});

export default QrPanel;
