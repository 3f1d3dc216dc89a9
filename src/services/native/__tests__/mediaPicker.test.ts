import {launchImageLibrary} from 'react-native-image-picker';

import {mediaPicker} from '../mediaPicker';

jest.mock('react-native-image-picker', () => ({launchImageLibrary: jest.fn()}));

it('opens the picker again only after it has delivered the previous result', async () => {
  const launchTimes = [];
  jest.mocked(launchImageLibrary).mockImplementation(() => {
    launchTimes.push(Date.now());
    return new Promise(resolve => setTimeout(resolve, 1000, {}));
  });

  mediaPicker.pickVideo();
  mediaPicker.pickPhotos(1);
  await jest.runAllTimersAsync();

  expect(launchTimes[1] - launchTimes[0]).toBe(1000);
});
