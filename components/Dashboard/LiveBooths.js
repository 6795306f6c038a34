const LiveBooths = () => null;

export default LiveBooths;
