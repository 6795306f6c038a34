const Designs = () => null;

export default Designs;
