export const createRecordVideo = (fileSystem) =>
  jest.fn(async ({ durationS }) => {
    await new Promise((resolve) => setTimeout(resolve, durationS * 1000));
    const uri = await fileSystem.writeTemporaryFile('recording.mp4', 'recording');
    return { uri, extension: 'mp4', frameRate: 60 };
  });
