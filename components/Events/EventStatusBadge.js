import { EVENT_STATUSES } from '../../constants/events';
import Badge from '../Common/Badge';

const EventStatusBadge = ({ event }) => <Badge {...EVENT_STATUSES[event.status]} />;

export default EventStatusBadge;
