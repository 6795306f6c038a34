import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../constants/theme';
import { getCapturePageUrl } from '../../../tools/booth/sharing';
import { useSession } from '../../../tools/contexts/SessionContext';
import AppText from '../../Common/AppText';
import QrCode from '../../Common/QrCode';
import { useGuest } from '../GuestContext';
import PanelMessage from './PanelMessage';

/** The QR code of the guest's own page. With `isRow` it is smaller, and beside its title. */
const QrPanel = ({ capture, isRow }) => {
  const { isTestMode, translate } = useGuest();
  const url = `${getCapturePageUrl(useSession().profile.publicBaseUrl, capture)}?via=qr`;

  if (isTestMode) {
    return <PanelMessage icon="qr-code-outline" message={translate('share.testModeCode')} />;
  }
  return (
    <View style={[styles.panel, isRow && styles.row]}>
      <QrCode url={url} size={isRow ? 154 : 252} label={translate('share.qrCode')} />
      <View style={styles.text}>
        <AppText variant="subtitle" isCentered={!isRow}>
          {translate('share.scanTitle')}
        </AppText>
        {!isRow && (
          <AppText variant="guestBody" tone="textMuted" isCentered>
            {translate('share.scanHint')}
          </AppText>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  panel: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.lg },
  row: { flexDirection: 'row' },
  text: { flexShrink: 1, gap: spacing.sm },
});

export default QrPanel;
