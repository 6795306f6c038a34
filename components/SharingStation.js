const SharingStation = () => null;

export default SharingStation;
