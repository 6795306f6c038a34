const RenderStatus = () => null;

export default RenderStatus;
