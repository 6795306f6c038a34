export const recordVideo = async () => null;
