import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { CAPTURE_MODES } from '../../constants/captureModes';
import { spacing } from '../../constants/theme';
import { useAccount } from '../../tools/contexts/AccountContext';
import { useRecord, useRecordCount } from '../../tools/contexts/useLiveQuery';
import { formatDateTime } from '../../tools/dates';
import { formatCount, joinDetails } from '../../tools/formatting';
import { isApproved } from '../../tools/galleries/approval';
import { hasMedia } from '../../tools/galleries/captureMedia';
import { useScreenSize } from '../../tools/screenSize';
import CaptureMedia from '../Common/CaptureMedia';
import Card from '../Common/Card';
import EmptyState from '../Common/EmptyState';
import ListCard from '../Common/ListCard';
import ListRow from '../Common/ListRow';
import OfflineBanner from '../Common/OfflineBanner';
import QueryResult from '../Common/QueryResult';
import Screen from '../Common/Screen';
import { useRouteEvent } from '../Events/useRouteEvent';
import RenderStatus from '../Video/RenderStatus';
import CaptureActions from './CaptureActions';
import { describeVisibility } from './describeVisibility';

const MIN_MEDIA_HEIGHT_FRACTION = 0.45;

const listOmittedActions = (capture, event) =>
  capture.isPrivate ? ['approve', 'hide'] : [isApproved(capture, event) ? 'approve' : 'hide'];

/** Route params: `event` and `captureId`. */
const MediaCard = ({ capture }) => {
  const isFocused = useIsFocused();
  const minHeight = useScreenSize().height * MIN_MEDIA_HEIGHT_FRACTION;
  return (
    <Card style={[styles.mediaCard, { minHeight }]}>
      {hasMedia(capture) ? (
        isFocused && (
          <CaptureMedia
            key={capture.renderedAt}
            hasControls
            capture={capture}
            style={styles.media}
          />
        )
      ) : (
        <EmptyState
          icon="cloud-upload-outline"
          title="Not ready yet"
          message="It appears here once it has been uploaded and processed."
        />
      )}
    </Card>
  );
};

const CaptureDetail = ({ navigation, route }) => {
  const { captureId } = route.params;
  const event = useRouteEvent();
  const { timeZone } = useAccount();
  const isFocused = useIsFocused();
  const query = useRecord('capture', captureId);
  const capture = query.data;
  const { data: shareCount = 0 } = useRecordCount('share', { where: { captureId } });

  useEffect(() => {
    if (capture === null && isFocused) {
      navigation.goBack();
    }
  }, [capture, isFocused, navigation]);

  return (
    <Screen
      title="Capture"
      onBack={navigation.goBack}
      footer={
        capture && (
          <CaptureActions
            event={event}
            captureIds={[captureId]}
            omittedActions={listOmittedActions(capture, event)}
          />
        )
      }
    >
      <OfflineBanner message="Changes reach the other screens when you reconnect." />
      <QueryResult query={query}>
        {() =>
          capture && (
            <>
              {(hasMedia(capture) || capture.renderStatus !== 'failed') && (
                <MediaCard capture={capture} />
              )}
              <ListCard>
                <ListRow {...describeVisibility(capture, event)} />
                <ListRow
                  icon={`${CAPTURE_MODES[capture.mode].icon}-outline`}
                  title={CAPTURE_MODES[capture.mode].label}
                  subtitle={joinDetails(
                    formatDateTime(capture.createdAt, timeZone),
                    formatCount(shareCount, 'share'),
                  )}
                />
              </ListCard>
              <RenderStatus capture={capture} />
            </>
          )
        }
      </QueryResult>
    </Screen>
  );
};

const styles = StyleSheet.create({
  mediaCard: { flexGrow: 1, justifyContent: 'center' },
  media: { position: 'absolute', inset: spacing.md },
});

export default CaptureDetail;
