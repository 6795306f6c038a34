import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { colors } from '../../constants/theme';

const QrCode = ({ url, size, label = 'QR code' }) => (
  <View
    accessible
    role="img"
    aria-label={label}
    style={[styles.frame, { padding: size / 14, borderRadius: size / 14 }]}
  >
    <QRCode value={url} size={(size * 6) / 7} />
  </View>
);

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', backgroundColor: colors.white },
});

export default QrCode;
