const Proposals = () => null;

export default Proposals;
