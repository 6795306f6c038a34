const EventAudience = () => null;

export default EventAudience;
