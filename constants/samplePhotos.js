export const SAMPLE_PHOTOS = [
  require('../assets/sample-photos/guests-1.jpg'),
  require('../assets/sample-photos/guests-2.jpg'),
  require('../assets/sample-photos/guests-3.jpg'),
  require('../assets/sample-photos/guests-4.jpg'),
  require('../assets/sample-photos/guests-5.jpg'),
  require('../assets/sample-photos/guests-6.jpg'),
  require('../assets/sample-photos/guests-7.jpg'),
  require('../assets/sample-photos/guests-8.jpg'),
];
