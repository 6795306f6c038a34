const DesignEditor = () => null;

export default DesignEditor;
