export const createRecordVideo = () => jest.fn();
