export const createPrinter = () => ({
  selectPrinter: async () => ({ name: 'Test printer', url: 'test:printer' }),
  printDocument: jest.fn(async () => 'done'),
});
